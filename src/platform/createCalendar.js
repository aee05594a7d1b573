import {Button} from 'common/Button';
import {useToday} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useState} from 'react';

/**
 * Adds a Done button to `DateInput`, which reports each step towards a date,
 * such as a change of month, and no tap on the date that it already shows.
 */
export function createCalendar(DateInput) {
  return function Calendar({value, onChange, ...inputProps}) {
    const {t} = useLocalization();
    const today = useToday();
    const [date, setDate] = useState(value || today);
    return (
      <>
        <DateInput {...inputProps} value={date} onChange={setDate} />
        <Button
          title={t('common.done')}
          variant="primary"
          isDisabled={!date}
          onPress={() => onChange(date)}
        />
      </>
    );
  };
}
