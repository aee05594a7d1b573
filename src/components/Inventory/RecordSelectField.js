import {IconButton} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {SelectField} from 'common/forms';
import {Column, Row} from 'common/Stack';
import {useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import Plus from 'lucide-react-native/icons/plus';

/** Chooses a record of `table` or none. With `AddDialog`, a button creates and chooses one. */
export function RecordSelectField({
  table,
  actorId,
  noneLabel,
  addLabel,
  AddDialog,
  value,
  ...fieldProps
}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const {data: records = []} = useServiceQuery('records', 'listRecords', {
    actorId,
    table,
  });
  const {data: selectedRecord} = useServiceQuery(
    'records',
    'getRecord',
    {actorId, table, id: value},
    {enabled: value !== null},
  );
  const options = [
    {value: null, label: noneLabel},
    ...records.map(({id, name}) => ({value: id, label: name})),
    selectedRecord?.archived && {
      value,
      label: `${selectedRecord.name} (${t('common.archived')})`,
    },
  ].filter(Boolean);

  async function addRecord() {
    const record = await openDialog(AddDialog, {actorId});
    if (record) {
      fieldProps.onChange(record.id);
    }
  }

  return (
    <Row align="flex-end">
      <Column isFlexible>
        <SelectField
          options={options}
          value={options.some(option => option.value === value) ? value : null}
          {...fieldProps}
        />
      </Column>
      {AddDialog && (
        <IconButton icon={Plus} label={addLabel} onPress={addRecord} />
      )}
    </Row>
  );
}
