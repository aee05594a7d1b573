import {Button} from 'common/Button';
import {useFieldStyles} from 'common/forms/FieldFrame';
import {useLocalization} from 'localization';
import {useState} from 'react';

/** The browser's date input reports a value after each digit, so a button confirms it. */
function Calendar({label, value, onChange}) {
  const {t} = useLocalization();
  const {box, input} = useFieldStyles();
  const [date, setDate] = useState(value ?? '');
  const inputStyle = {
    minHeight: box.minHeight,
    paddingInline: box.paddingHorizontal,
    border: `1px solid ${box.borderColor}`,
    borderRadius: box.borderRadius,
    font: `${input.fontSize}px ${input.fontFamily}`,
  };
  return (
    <>
      <input
        type="date"
        aria-label={label}
        max="9999-12-31"
        value={date}
        onChange={event => setDate(event.target.value)}
        style={inputStyle}
      />
      <Button
        title={t('common.done')}
        variant="primary"
        isDisabled={!date}
        onPress={() => onChange(date)}
      />
    </>
  );
}

export const datePickerStandIn = {Calendar};
