import {showToast} from 'common/toasts';
import {useProgressMutation} from 'hooks/useProgressMutation';
import {useLocalization} from 'localization';

/** For a service method that saves or shares a file, and resolves with false when the user cancels. */
export function useFileSending(service, method) {
  const {t, formatError} = useLocalization();
  return useProgressMutation(service, method, {
    onSuccess: (isSent, {destination}) =>
      isSent && destination !== 'share' && showToast(t('backup.fileSaved')),
    onError: error =>
      showToast(formatError(error, 'fileUnwritable'), {isError: true}),
  });
}
