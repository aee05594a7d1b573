import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {ServicesContext} from 'hooks/useServices';
import {LocalizationContext} from 'localization';
import {createLocalizer} from 'localization/createLocalizer';
import {createFakeClock} from 'test/fakes/clock';
import {androidDatePicker, datePicker} from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: {open: jest.fn()},
}));

function renderCalendar(value) {
  const onChange = jest.fn();
  const clock = createFakeClock(Date.UTC(2026, 2, 10, 12));
  render(
    <ServicesContext value={{platform: {clock}}}>
      <LocalizationContext value={createLocalizer({language: 'en'})}>
        <datePicker.Calendar value={value} onChange={onChange} />
      </LocalizationContext>
    </ServicesContext>,
  );
  return onChange;
}

test('Android returns the local date that it was opened with', async () => {
  DateTimePickerAndroid.open.mockImplementation(({value, onValueChange}) =>
    onValueChange({}, value),
  );

  expect(await androidDatePicker.pickDate('2026-03-29')).toBe('2026-03-29');
});

test('Android returns null when the dialog is dismissed', async () => {
  DateTimePickerAndroid.open.mockImplementation(({onDismiss}) => onDismiss());

  expect(await androidDatePicker.pickDate(null)).toBeNull();
});

test('iOS reports only the date that is confirmed', () => {
  const onChange = renderCalendar('2026-03-01');
  const {onValueChange} = screen.UNSAFE_getByType(DateTimePicker).props;

  act(() => onValueChange({}, new Date(2026, 4, 1)));
  act(() => onValueChange({}, new Date(2026, 4, 7, 23, 59)));
  fireEvent.press(screen.getByText('Done'));

  expect(onChange.mock.calls).toEqual([['2026-05-07']]);
});

test('iOS confirms today for an empty field', () => {
  const onChange = renderCalendar(null);

  fireEvent.press(screen.getByText('Done'));

  expect(onChange).toHaveBeenCalledWith('2026-03-10');
});
