import {useNavigation} from '@react-navigation/native';
import {Banner} from 'common/Badge';
import {Button} from 'common/Button';
import {ValueRow} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {useServiceQuery} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {ROUTES} from 'navigation/routes';
import {AddressDialog} from './AddressDialog';
import {ConnectionCard} from './ConnectionCard';
import {DevicesCard} from './DevicesCard';
import {ClientOptions, ServerOptions, StandaloneOptions} from './ModeOptions';
import {useConnection} from './useConnection';
import {useFormatTime} from './useFormatTime';

function ReviewNotice() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {data: count = 0} = useServiceQuery('review', 'countReviewItems');
  return (
    count > 0 && (
      <Banner
        tone="warning"
        message={t('sync.needsReview', {count})}
        action={
          <Button
            title={t('sync.show')}
            onPress={() => navigation.navigate(ROUTES.Review)}
          />
        }
      />
    )
  );
}

function ConnectedSettings({mode}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const formatTime = useFormatTime();
  const {name, details} = useConnection();
  const {address, lastSyncedAt} = details;
  const isOffline = name === 'offline';
  return (
    <>
      <ConnectionCard
        actions={
          <Button
            title={t('sync.changeAddress')}
            onPress={() => openDialog(AddressDialog, {address})}
          />
        }>
        <ValueRow
          label={t('sync.address')}
          value={address?.replace('http://', '') ?? t('common.none')}
        />
        {isOffline && lastSyncedAt ? (
          <ValueRow
            label={t('sync.lastSynced')}
            value={formatTime(lastSyncedAt)}
          />
        ) : null}
      </ConnectionCard>
      {name !== 'revoked' && <DevicesCard isOffline={isOffline} />}
      {mode === 'server' ? <ServerOptions /> : <ClientOptions />}
    </>
  );
}

export function SyncSettings() {
  const {mode} = useShop().device;
  return (
    <>
      <ReviewNotice />
      {mode === 'standalone' ? (
        <StandaloneOptions />
      ) : (
        <ConnectedSettings mode={mode} />
      )}
    </>
  );
}
