import {Banner} from 'common/Badge';
import {Button} from 'common/Button';
import {Card} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {Icon} from 'common/Icon';
import {ListRow} from 'common/ListRow';
import {ProgressBar} from 'common/ProgressBar';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {Wordmark} from 'components/Login/Wordmark';
import {useRecords} from 'hooks/useRecords';
import {useLocalization} from 'localization';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {createStyles} from 'theme';
import {JoinShopDialog} from './JoinShopDialog';
import {SyncProgress} from './SyncProgress';
import {useConnection} from './useConnection';
import {useSyncAction} from './useSyncAction';

function Heading({title, message}) {
  return (
    <Column gap={4}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

function LocationChoice() {
  const {t} = useLocalization();
  const locations = useRecords('locations');
  const choice = useSyncAction('sync', 'chooseFirstLocation');
  const styles = useStyles();
  return (
    <>
      <Heading
        title={t('sync.locationTitle')}
        message={t('sync.locationMessage')}
      />
      <Column gap={8}>
        {locations.map(({id, name, address}) => (
          <ListRow
            key={id}
            title={name}
            subtitle={address}
            leading={<Icon icon={MapPin} color="accentText" />}
            trailing={<Icon icon={ChevronRight} color="textSecondary" />}
            style={styles.location}
            onPress={() => choice.run({params: {locationId: id}})}
          />
        ))}
      </Column>
    </>
  );
}

function DownloadState({connection: {name, status}}) {
  const {t} = useLocalization();
  if (status.progress) {
    return <SyncProgress progress={status.progress} />;
  }
  return ['offline', 'revoked', 'failed'].includes(name) ? (
    <Banner tone="warning" message={t(`sync.firstSyncErrors.${name}`)} />
  ) : (
    <ProgressBar label={t('sync.connecting')} progress={0} />
  );
}

function Download({connection}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const cancellation = useSyncAction('sync', 'cancelFirstSync');
  const confirmation = {
    title: t('sync.cancelJoinTitle'),
    message: t('sync.cancelJoinMessage'),
    confirmTitle: t('sync.cancelJoin'),
    cancelTitle: t('sync.keepLoading'),
    isDestructive: true,
  };
  return (
    <>
      <Heading
        title={t('sync.firstSyncTitle')}
        message={t('sync.firstSyncMessage')}
      />
      <DownloadState connection={connection} />
      <Row isWrapping>
        <Button
          title={t('sync.options.rejoin.action')}
          onPress={() => openDialog(JoinShopDialog)}
        />
        <Button
          variant="dangerOutline"
          title={t('sync.cancelJoin')}
          isLoading={cancellation.isRunning}
          onPress={() => cancellation.run({confirmation})}
        />
      </Row>
    </>
  );
}

/** Stands in for the whole app from a join until the shop is loaded and the location is chosen. */
export function FirstSyncScreen() {
  const connection = useConnection();
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Wordmark />
        <Card gap={24} style={styles.card}>
          {connection.details.isFirstPullComplete ? (
            <LocationChoice />
          ) : (
            <Download connection={connection} />
          )}
        </Card>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.rail},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 20,
  },
  card: {width: '100%', maxWidth: 520, padding: 28},
  location: {minHeight: 60, backgroundColor: colors.background},
}));
