import {showToast} from 'common/toasts';
import {useProgressMutation} from 'hooks/useProgressMutation';
import {useLocalization} from 'localization';
import {useDispatch} from 'react-redux';
import {backupFailed, backupSucceeded} from 'store/backup/slice';

export function useManualBackup() {
  const {t} = useLocalization();
  const dispatch = useDispatch();
  return useProgressMutation('backup', 'backUpNow', {
    onSuccess() {
      dispatch(backupSucceeded());
      showToast(t('backup.backupSaved'));
    },
    onError() {
      dispatch(backupFailed());
      // The notice may be out of view, or already shown after a retry.
      showToast(t('backup.failed'), {isError: true});
    },
  });
}
