import {Banner} from 'common/Badge';
import {Button, IconButton} from 'common/Button';
import {useSelection} from 'common/ListDetail';
import {Screen, ScreenHeader} from 'common/Screen';
import {EmptyState, QueryState} from 'common/States';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import {StyleSheet} from 'react-native';
import {useLayout} from 'theme';
import {useRemovalAction} from './useRemovalAction';

const MAX_HEADER_NAME_LENGTH = 32;

function HeaderButton({title, isLoading, ...props}) {
  return useLayout().isPhone ? (
    <IconButton label={title} isDisabled={isLoading} {...props} />
  ) : (
    <Button title={title} isLoading={isLoading} {...props} />
  );
}

/**
 * The detail pane of the record that `query` loads; `children(record)` is its body.
 * With `onEdit`, it offers Edit, and Delete or Restore.
 */
export function RecordDetail({table, query, onEdit, children}) {
  const {t} = useLocalization();
  const {gutter, isPhone} = useLayout();
  const {clearSelection, onBack} = useSelection();
  const record = query.data;
  const removalAction = useRemovalAction({
    table,
    record,
    onRemoved: clearSelection,
  });
  const blockStyle = [styles.block, {marginHorizontal: gutter}];
  const name = record?.name ?? record?.code ?? t('common.loading');
  // The header's buttons would truncate these names.
  const isNameBelowHeader =
    Boolean(onEdit) && (isPhone || name.length > MAX_HEADER_NAME_LENGTH);

  return (
    <Screen>
      <ScreenHeader
        title={isNameBelowHeader ? t(`records.kinds.${table}`) : name}
        onBack={onBack}>
        {onEdit && record?.deletedAt === null && (
          <>
            <HeaderButton
              title={t('common.edit')}
              icon={Pencil}
              onPress={() => onEdit(record)}
            />
            <HeaderButton {...removalAction} />
          </>
        )}
      </ScreenHeader>
      {isNameBelowHeader && (
        <Text
          variant="heading"
          role="heading"
          numberOfLines={4}
          style={blockStyle}>
          {name}
        </Text>
      )}
      {record?.archived && (
        <Banner
          tone="warning"
          message={t('records.archivedNotice')}
          style={blockStyle}
        />
      )}
      <QueryState query={query}>
        {() =>
          record.deletedAt === null ? (
            children(record)
          ) : (
            <EmptyState icon={Trash} title={t('records.missingTitle')} />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({block: {marginBottom: 16}});
