import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {Platform} from 'react-native';
import {useTheme} from 'theme';
import {createCalendar} from './createCalendar';

/* The pickers show a Date in the device's time zone, and moment converts in that zone too. */
const parseDate = date => moment(date || undefined).toDate();
const formatDate = date => moment(date).locale('en').format('YYYY-MM-DD');

function pickDate(value) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseDate(value),
      onValueChange: (event, date) => resolve(formatDate(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function InlineDatePicker({label, value, locale, onChange}) {
  const {colors} = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="inline"
      themeVariant="light"
      accentColor={colors.accentFill}
      locale={locale}
      value={parseDate(value)}
      onValueChange={(event, date) => onChange(formatDate(date))}
    />
  );
}

export const androidDatePicker = {pickDate};

export const datePicker =
  Platform.OS === 'android'
    ? androidDatePicker
    : {Calendar: createCalendar(InlineDatePicker)};
