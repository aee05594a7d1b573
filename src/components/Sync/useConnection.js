import {useServiceQuery} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useSelector} from 'react-redux';
import {selectSyncStatus} from 'store/sync/slice';
import {describeConnection} from './describeConnection';

/** Returns describeConnection's result with the sync `status` and the stored `details`. */
export function useConnection() {
  const {t} = useLocalization();
  const {mode} = useShop().device;
  const status = useSelector(selectSyncStatus);
  const {data: details = {}} = useServiceQuery('sync', 'getConnectionDetails');
  const {hasListenerFailed} = details;
  return {
    ...describeConnection(t, {mode, hasListenerFailed, status}),
    status,
    details,
  };
}
