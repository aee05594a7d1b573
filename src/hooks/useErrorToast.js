import {showToast} from 'common/toasts';
import {useLocalization} from 'localization';

/** Returns an `onError` handler for a write that has no form to show its error in. */
export function useErrorToast() {
  const {formatError} = useLocalization();
  return error => showToast(formatError(error), {isError: true});
}
