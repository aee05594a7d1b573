import {EmptyState, NoResultsState} from 'common/States';
import {useLocalization} from 'localization';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';

/** Says why a list is empty. `textKey` is the prefix of `emptyTitle`, `emptyMessage` and `add`. `children` follow the Add button. */
export function RecordEmptyState({
  textKey,
  icon,
  search = '',
  isArchived,
  onAdd,
  children,
}) {
  const {t} = useLocalization();
  if (search.trim()) {
    return <NoResultsState />;
  }
  return isArchived ? (
    <EmptyState
      icon={Archive}
      title={t('records.emptyArchiveTitle')}
      message={t('records.emptyArchiveMessage')}
    />
  ) : (
    <EmptyState
      icon={icon}
      title={t(`${textKey}.emptyTitle`)}
      message={t(`${textKey}.emptyMessage`)}
      action={
        onAdd && {title: t(`${textKey}.add`), icon: Plus, onPress: onAdd}
      }>
      {children}
    </EmptyState>
  );
}
