import {RECORD_INPUT_SCHEMAS} from '@tillwell/core';
import {FormDialog, useSchemaForm} from 'common/forms';
import {useServiceMutation} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {pickChangedValues} from './pickChangedValues';

/**
 * Creates a record of `table`, or edits `record`, and closes with the saved one.
 * `newValues` names the fields and holds a new record's values. `textKey` is the
 * prefix of `newTitle` and `editTitle`. `children(form)` returns the fields.
 */
export function RecordFormDialog({
  table,
  textKey,
  record,
  newValues,
  schema = RECORD_INPUT_SCHEMAS[table],
  actorId,
  onClose,
  children,
  ...dialogProps
}) {
  const {t} = useLocalization();
  const {user} = useShop();
  const {mutateAsync: saveRecord} = useServiceMutation('records', 'saveRecord');
  const form = useSchemaForm({
    schema,
    defaultValues: {...newValues, ...record},
    onSubmit: async values =>
      onClose(
        await saveRecord({
          actorId: actorId ?? user.id,
          table,
          id: record?.id,
          values: record ? pickChangedValues(values, record) : values,
        }),
      ),
  });
  return (
    <FormDialog
      form={form}
      title={t(`${textKey}.${record ? 'editTitle' : 'newTitle'}`)}
      onClose={onClose}
      {...dialogProps}>
      {children(form)}
    </FormDialog>
  );
}
