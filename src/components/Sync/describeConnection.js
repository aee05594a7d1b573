import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** The Badge props of each state. Its texts are `sync.states.*` and `sync.stateHints.*`. */
const STATES = {
  serving: {tone: 'success', icon: Server},
  notServing: {tone: 'danger', icon: TriangleAlert},
  synced: {tone: 'success', icon: Check},
  syncing: {tone: 'info', icon: RefreshCw},
  blocked: {tone: 'neutral', icon: Check},
  offline: {tone: 'warning', icon: CloudOff},
  revoked: {tone: 'danger', icon: Ban},
  failed: {tone: 'danger', icon: TriangleAlert},
  managerNeeded: {tone: 'warning', icon: TriangleAlert},
};

function getStateName({mode, hasListenerFailed, status}) {
  const {connection, queuedCount, progress, unsentHistoryCount} = status;
  if (mode === 'server') {
    return hasListenerFailed ? 'notServing' : 'serving';
  }
  if (progress || connection === 'connecting') {
    return 'syncing';
  }
  if (connection !== 'online') {
    return connection;
  }
  if (unsentHistoryCount > 0) {
    return 'managerNeeded';
  }
  if (queuedCount > status.blockedCount) {
    return 'syncing';
  }
  return queuedCount > 0 ? 'blocked' : 'synced';
}

/** Returns `{name, tone, icon, label, hint}` for a device in server or client mode. */
export function describeConnection(t, device) {
  const name = getStateName(device);
  const count = device.status.queuedCount;
  const state = t(`sync.states.${name}`);
  const isWaiting = count > 0 && STATES[name].tone !== 'info';
  return {
    ...STATES[name],
    name,
    label: isWaiting ? t('sync.stateWithCount', {state, count}) : state,
    hint: t(`sync.stateHints.${name}`),
  };
}
