import {useDialogs} from 'common/dialogs/context';
import {ListDetail, useSelection} from 'common/ListDetail';
import {ScreenHeader} from 'common/Screen';
import {EmptyState} from 'common/States';
import {useLocalization} from 'localization';
import {NewRecordButton, RecordList} from './RecordList';

export function RecordPlaceholder({textKey, icon}) {
  const {t} = useLocalization();
  return (
    <EmptyState
      icon={icon}
      title={t(`${textKey}.placeholderTitle`)}
      message={t(`${textKey}.placeholderMessage`)}
    />
  );
}

/**
 * A screen of records: a RecordList of `RecordRow`s beside the selected one's `Detail`.
 * `AddDialog` closes with the new record. `children` stand under the title.
 */
export function RecordListDetail({
  title,
  RecordRow,
  Detail,
  AddDialog,
  onBack,
  children,
  ...listProps
}) {
  const {openDialog} = useDialogs();
  const {selectedId, select} = useSelection();

  async function addRecord() {
    const record = await openDialog(AddDialog);
    if (record) {
      select(record.id);
    }
  }

  return (
    <ListDetail
      list={
        <>
          <ScreenHeader title={title} onBack={onBack}>
            <NewRecordButton textKey={listProps.textKey} onPress={addRecord} />
          </ScreenHeader>
          {children}
          <RecordList
            key={listProps.textKey}
            {...listProps}
            onAdd={addRecord}
            renderRow={record => (
              <RecordRow
                record={record}
                isSelected={record.id === selectedId}
                onPress={() => select(record.id)}
              />
            )}
          />
        </>
      }
      detail={selectedId && <Detail key={selectedId} id={selectedId} />}
      placeholder={<RecordPlaceholder {...listProps} />}
    />
  );
}
