import {IconButton} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {FieldFrame, SelectField} from 'common/forms';
import {Column, Row} from 'common/Stack';
import {useServiceQuery} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import Plus from 'lucide-react-native/icons/plus';

/** Chooses a record of `table` or none. With `AddDialog`, a button creates and chooses one. */
export function RecordSelectField({
  table,
  actorId: approverId,
  noneLabel,
  addLabel,
  AddDialog,
  value,
  label,
  error,
  onChange,
}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const {user} = useShop();
  const actorId = approverId ?? user.id;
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
      onChange(record.id);
    }
  }

  return (
    <FieldFrame label={label}>
      <Row align="flex-start">
        <Column isFlexible>
          <SelectField
            isLabelHidden
            label={label}
            error={error}
            options={options}
            value={
              options.some(option => option.value === value) ? value : null
            }
            onChange={onChange}
          />
        </Column>
        {AddDialog && (
          <IconButton icon={Plus} label={addLabel} onPress={addRecord} />
        )}
      </Row>
    </FieldFrame>
  );
}
