import {Badge} from 'common/Badge';
import {Button} from 'common/Button';
import {Card} from 'common/Card';
import {Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {SyncProgress} from './SyncProgress';
import {useConnection} from './useConnection';
import {useSyncAction} from './useSyncAction';

/** The state of this register's link to the shop. `actions` are more buttons, `children` more rows. */
export function ConnectionCard({actions, children}) {
  const {t} = useLocalization();
  const {mode, registerNumber} = useShop().device;
  const {label, icon, tone, hint, status} = useConnection();
  const synchronize = useSyncAction('sync', 'synchronizeNow');
  return (
    <Card>
      <Row isWrapping justify="space-between">
        <Text variant="subheading" role="heading">
          {t('sync.registerNumber', {number: registerNumber})}
        </Text>
        <Badge {...{label, icon, tone}} />
      </Row>
      <Text color="textSecondary">{hint}</Text>
      {status.progress && <SyncProgress progress={status.progress} />}
      {children}
      {(mode === 'client' || actions) && (
        <Row isWrapping>
          {mode === 'client' && (
            <Button
              icon={RefreshCw}
              title={t('sync.syncNow')}
              isLoading={synchronize.isRunning}
              onPress={() => synchronize.run()}
            />
          )}
          {actions}
        </Row>
      )}
    </Card>
  );
}
