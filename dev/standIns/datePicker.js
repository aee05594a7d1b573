import {useFieldStyles} from 'common/forms/FieldFrame';
import {createCalendar} from 'platform/createCalendar';

function BrowserDateInput({label, value, onChange}) {
  const {box, input} = useFieldStyles();
  const style = {
    minHeight: box.minHeight,
    paddingInline: box.paddingHorizontal,
    border: `1px solid ${box.borderColor}`,
    borderRadius: box.borderRadius,
    font: `${input.fontSize}px ${input.fontFamily}`,
  };
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={value}
      onChange={event => onChange(event.target.value)}
      style={style}
    />
  );
}

export const datePickerStandIn = {Calendar: createCalendar(BrowserDateInput)};
