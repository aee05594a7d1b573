import {Dialog} from 'common/dialogs/Dialog';
import {SearchField} from 'common/forms';
import {QueryList} from 'common/QueryList';
import {useLocalization} from 'localization';
import {StyleSheet} from 'react-native';
import {RecordEmptyState} from './RecordEmptyState';

/** A searchable list over `query`. `textKey` is the prefix of its texts. */
export function PickerDialog({
  textKey,
  icon,
  query,
  search,
  onSearch,
  renderItem,
  title,
  ...dialogProps
}) {
  const {t} = useLocalization();
  return (
    <Dialog
      hasList
      width={520}
      title={title ?? t(`${textKey}.pickerTitle`)}
      {...dialogProps}>
      <SearchField
        label={t(`${textKey}.search`)}
        value={search}
        onChange={onSearch}
        style={styles.search}
      />
      <QueryList
        query={query}
        renderItem={renderItem}
        emptyState={<RecordEmptyState {...{textKey, icon, search}} />}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({search: {marginHorizontal: 24}});
