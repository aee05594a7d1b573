import {useDialogs} from 'common/dialogs/context';
import {showToast} from 'common/toasts';
import {useExclusiveCallback} from 'hooks/useExclusiveCallback';
import {useServiceMutation} from 'hooks/useService';
import {useLocalization} from 'localization';

/**
 * Returns `{run, isRunning}` for a button. `run({params, confirmation})` first asks with
 * the props of a ConfirmDialog, if given, and shows a failure as a toast.
 */
export function useSyncAction(service, method, {onSuccess} = {}) {
  const {formatError} = useLocalization();
  const {confirm} = useDialogs();
  const {mutateAsync, isPending} = useServiceMutation(service, method);
  const [run] = useExclusiveCallback(async ({params, confirmation} = {}) => {
    if (confirmation && !(await confirm(confirmation))) {
      return;
    }
    try {
      const result = await mutateAsync(params);
      onSuccess?.(result);
    } catch (error) {
      showToast(formatError(error), {isError: true});
    }
  });
  return {run, isRunning: isPending};
}
