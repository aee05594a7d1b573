import {useNavigation} from '@react-navigation/native';
import {Button, IconButton} from 'common/Button';
import {Chip} from 'common/Chips';
import {SearchField} from 'common/forms';
import {QueryList} from 'common/QueryList';
import {Column, Row} from 'common/Stack';
import {usePagedServiceQuery} from 'hooks/useService';
import {usePermission} from 'hooks/useShop';
import {useLocalization} from 'localization';
import Plus from 'lucide-react-native/icons/plus';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useLayout} from 'theme';
import {RecordEmptyState} from './RecordEmptyState';

export function NewRecordButton({textKey, onPress}) {
  const {t} = useLocalization();
  const {isPhone} = useLayout();
  const props = {
    icon: Plus,
    variant: 'primary',
    label: t(`${textKey}.newLabel`),
    onPress,
  };
  return isPhone ? (
    <IconButton {...props} />
  ) : (
    <Button title={t('records.new')} {...props} />
  );
}

/** Leads an owner to the CSV import, and renders nothing for other roles. */
function ImportButton() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  return (
    usePermission('transferData') && (
      <Button
        variant="link"
        title={t('records.importFile')}
        onPress={() =>
          navigation.navigate(ROUTES.Settings, {selectedId: 'import'})
        }
      />
    )
  );
}

/**
 * Search, the Archived filter and a paged list over `source` (`{service, method, params}`).
 * `filters` are further controls, and `filteredState` is shown when they leave no rows.
 */
export function RecordList({
  textKey,
  icon,
  source,
  hasArchive = true,
  filters,
  filteredState,
  isImportable,
  renderRow,
  onAdd,
}) {
  const {t} = useLocalization();
  const {gutter} = useLayout();
  const [search, setSearch] = useState('');
  const [isArchived, setIsArchived] = useState(false);
  const params = {...source.params, search, isArchived};
  const query = usePagedServiceQuery(source.service, source.method, params);
  const isBrowsing = !search.trim() && !isArchived;

  return (
    <Column isFlexible gap={12}>
      <Column gap={8} style={{paddingHorizontal: gutter}}>
        <Row align="stretch">
          <SearchField
            label={t(`${textKey}.search`)}
            value={search}
            onChange={setSearch}
            style={styles.search}
          />
          {hasArchive && (
            <Chip
              label={t('common.archived')}
              isSelected={isArchived}
              onPress={() => setIsArchived(!isArchived)}
            />
          )}
        </Row>
        {filters}
      </Column>
      <QueryList
        query={query}
        renderItem={({item}) => renderRow(item)}
        emptyState={
          (isBrowsing && filteredState) || (
            <RecordEmptyState {...{textKey, icon, search, isArchived, onAdd}}>
              {isImportable && <ImportButton />}
            </RecordEmptyState>
          )
        }
      />
    </Column>
  );
}

export function createRecordSource(table) {
  return {service: 'records', method: 'listRecords', params: {table}};
}

const styles = StyleSheet.create({search: {flex: 1}});
