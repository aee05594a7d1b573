import {dateField} from '@tillwell/core';
import {useToday} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {formatDateRange, getPresetRanges} from 'localization/dateRanges';
import Calendar from 'lucide-react-native/icons/calendar';
import {useFormState, useWatch} from 'react-hook-form';
import {z} from 'zod';
import {Button} from './Button';
import {ChipGroup} from './Chips';
import {useDialogs} from './dialogs/context';
import {
  DateField,
  FieldRow,
  FormDialog,
  FormField,
  useSchemaForm,
} from './forms';

const ALL_DATES = 'allDates';

const dateRangeSchema = z
  .object({startDate: dateField, endDate: dateField})
  .refine(({startDate, endDate}) => startDate <= endDate, {
    path: ['endDate'],
    error: 'invalidDateRange',
  });

/** Closes with a range, or with null for all dates. */
function DateRangeDialog({value, isOptional, onClose}) {
  const {t} = useLocalization();
  const presetRanges = getPresetRanges(useToday());
  const ranges = isOptional
    ? {[ALL_DATES]: null, ...presetRanges}
    : presetRanges;
  const names = Object.keys(ranges);
  const form = useSchemaForm({
    schema: dateRangeSchema,
    defaultValues: value ?? presetRanges.today,
    onSubmit: onClose,
  });
  const enteredRange = useWatch({control: form.control});
  const {isDirty} = useFormState({control: form.control});
  const shownRange = isDirty ? enteredRange : value;

  return (
    <FormDialog
      form={form}
      title={t('reports.dateRange')}
      submitTitle={t('common.apply')}
      onClose={onClose}>
      <ChipGroup
        label={t('reports.dateRange')}
        options={names.map(name => ({
          value: name,
          label: t(`reports.presets.${name}`),
        }))}
        value={names.find(
          name =>
            ranges[name]?.startDate === shownRange?.startDate &&
            ranges[name]?.endDate === shownRange?.endDate,
        )}
        onChange={name => onClose(ranges[name])}
      />
      <FieldRow>
        <FormField
          form={form}
          name="startDate"
          component={DateField}
          label={t('reports.firstDay')}
        />
        <FormField
          form={form}
          name="endDate"
          component={DateField}
          label={t('reports.lastDay')}
        />
      </FieldRow>
    </FormDialog>
  );
}

/** A toolbar control. `value` is `{startDate, endDate}`, or null for all dates with `isOptional`. */
export function DateRangeField({value, isOptional, onChange, style}) {
  const localizer = useLocalization();
  const today = useToday();
  const {openDialog} = useDialogs();
  const title = value
    ? formatDateRange(value, localizer, today)
    : localizer.t('reports.presets.allDates');

  async function chooseRange() {
    const range = await openDialog(DateRangeDialog, {value, isOptional});
    if (range !== undefined) {
      onChange(range);
    }
  }

  return (
    <Button
      icon={Calendar}
      title={title}
      label={`${localizer.t('reports.dateRange')}: ${title}`}
      onPress={chooseRange}
      style={style}
    />
  );
}
