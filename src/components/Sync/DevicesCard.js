import {Badge, Banner} from 'common/Badge';
import {Button} from 'common/Button';
import {Card} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {Icon} from 'common/Icon';
import {ListRow} from 'common/ListRow';
import {Row} from 'common/Stack';
import {LoadingState} from 'common/States';
import {Text} from 'common/Text';
import {useServiceQuery} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import Plus from 'lucide-react-native/icons/plus';
import Tablet from 'lucide-react-native/icons/tablet';
import {StyleSheet} from 'react-native';
import {JoinCodeDialog} from './JoinCodeDialog';
import {useFormatTime} from './useFormatTime';
import {useSyncAction} from './useSyncAction';

function DeviceAction({device}) {
  const {t} = useLocalization();
  const {deviceId} = useShop().device;
  const revocation = useSyncAction('sync', 'revokeDevice');
  if (device.revokedAt !== null) {
    return <Badge label={t('sync.removed')} />;
  }
  if (device.id === deviceId) {
    return <Badge tone="info" label={t('sync.thisDevice')} />;
  }
  const confirmation = {
    title: t('sync.revokeTitle', {name: device.name}),
    message: t('sync.revokeMessage'),
    confirmTitle: t('common.remove'),
    isDestructive: true,
  };
  return (
    <Button
      variant="dangerOutline"
      title={t('common.remove')}
      label={`${t('common.remove')}: ${device.name}`}
      isLoading={revocation.isRunning}
      onPress={() =>
        revocation.run({params: {deviceId: device.id}, confirmation})
      }
    />
  );
}

function DeviceList({query}) {
  const {t, formatError} = useLocalization();
  const formatTime = useFormatTime();
  if (query.error) {
    return <Banner tone="warning" message={formatError(query.error)} />;
  }
  if (!query.data) {
    return <LoadingState />;
  }
  if (query.data.length === 0) {
    return <Text color="textSecondary">{t('sync.noDevices')}</Text>;
  }
  return query.data.map(device => (
    <ListRow
      key={device.id}
      title={device.name}
      subtitle={t('sync.deviceSubtitle', {
        number: device.registerNumber,
        date: formatTime(device.joinedAt, 'date'),
      })}
      leading={<Icon icon={Tablet} color="textSecondary" size={24} />}
      trailing={<DeviceAction device={device} />}
      style={styles.row}
    />
  ));
}

/** `isOffline` is part of the query's key, so the list reloads when the host comes back. */
export function DevicesCard({isOffline}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const query = useServiceQuery('sync', 'listDevices', {isOffline});
  const joinCode = useSyncAction('sync', 'createJoinCode', {
    async onSuccess(code) {
      await openDialog(JoinCodeDialog, {code});
      query.refetch();
    },
  });
  return (
    <Card title={t('sync.devices')}>
      <DeviceList query={query} />
      <Row>
        <Button
          variant="primary"
          icon={Plus}
          title={t('sync.addDevice')}
          isLoading={joinCode.isRunning}
          onPress={() => joinCode.run()}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0, paddingVertical: 4},
});
