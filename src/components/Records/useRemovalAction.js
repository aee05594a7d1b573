import {useDialogs} from 'common/dialogs/context';
import {showToast} from 'common/toasts';
import {useErrorToast} from 'hooks/useErrorToast';
import {useServiceMutation} from 'hooks/useService';
import {useLocalization} from 'localization';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash-2';

/**
 * Returns the Button props that delete or archive `record` after a confirmation,
 * or restore it if it is archived; null without a record.
 */
export function useRemovalAction({table, record, onRemoved, onRestored}) {
  const {t} = useLocalization();
  const {confirm} = useDialogs();
  const showError = useErrorToast();
  const preview = useServiceMutation('records', 'previewRemoval');
  const removal = useServiceMutation('records', 'removeRecord');
  const restoration = useServiceMutation('records', 'restoreRecord');
  if (!record) {
    return null;
  }
  const request = {table, id: record.id};
  const name = record.name ?? record.code;

  async function removeRecord() {
    const outcome = await preview.mutateAsync(request);
    const isConfirmed = await confirm({
      title: t(`records.${outcome}Title`, {name}),
      message: t(`records.${outcome}Message`),
      confirmTitle: t(
        outcome === 'archive' ? 'records.archive' : 'common.delete',
      ),
      isDestructive: true,
    });
    if (isConfirmed) {
      const {archived} = await removal.mutateAsync(request);
      showToast(
        t(archived ? 'records.archivedToast' : 'records.deletedToast', {name}),
      );
      onRemoved?.();
    }
  }

  async function restoreRecord() {
    await restoration.mutateAsync(request);
    showToast(t('records.restoredToast', {name}));
    onRestored?.();
  }

  return record.archived
    ? {
        title: t('common.restore'),
        icon: ArchiveRestore,
        isLoading: restoration.isPending,
        onPress: () => restoreRecord().catch(showError),
      }
    : {
        title: t('common.delete'),
        icon: Trash,
        variant: 'dangerOutline',
        isLoading: preview.isPending || removal.isPending,
        onPress: () => removeRecord().catch(showError),
      };
}
