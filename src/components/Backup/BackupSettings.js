import {Banner} from 'common/Badge';
import {Button} from 'common/Button';
import {Card, Divider} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {ProgressBar} from 'common/ProgressBar';
import {Row} from 'common/Stack';
import {QueryState} from 'common/States';
import {Text} from 'common/Text';
import {SendButtons} from 'components/Export/SendButtons';
import {useFileSending} from 'components/Export/useFileSending';
import {useServiceQuery} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import {Fragment} from 'react';
import {BackupNotice} from './BackupNotice';
import {BackupRow} from './BackupRow';
import {RestoreDialog} from './RestoreDialog';
import {useManualBackup} from './useManualBackup';

function CopyCard({lastCopy, sending}) {
  const {t, formatMoment} = useLocalization();
  return (
    <Card title={t('backup.copyTitle')}>
      <Banner
        tone={lastCopy ? 'success' : 'warning'}
        message={
          lastCopy
            ? t('backup.lastCopy', {time: formatMoment(lastCopy)})
            : t('backup.noCopy')
        }
      />
      <Text color="textSecondary">{t('backup.copyHint')}</Text>
      {sending.isPending && (
        <ProgressBar
          label={t('backup.writingFile')}
          progress={sending.progress}
        />
      )}
      <SendButtons
        isDisabled={sending.isPending}
        onSend={destination => sending.run({destination})}
      />
    </Card>
  );
}

function BackupListCard({backups, sending, canRestore}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const manualBackup = useManualBackup();
  const restoreFile = path => openDialog(RestoreDialog, {path});
  return (
    <Card title={t('backup.listTitle')}>
      <Text color="textSecondary">{t('backup.listHint')}</Text>
      {manualBackup.isPending && (
        <ProgressBar
          label={t('backup.backingUp')}
          progress={manualBackup.progress}
        />
      )}
      <Row isWrapping>
        <Button
          variant="primary"
          icon={DatabaseBackup}
          title={t('backup.backUpNow')}
          isLoading={manualBackup.isPending}
          onPress={() => manualBackup.run()}
        />
        {canRestore && (
          <Button
            icon={ArchiveRestore}
            title={t('backup.restoreFromFile')}
            onPress={() => restoreFile()}
          />
        )}
      </Row>
      {!canRestore && <Banner message={t('errors.restoreOnClient')} />}
      {backups.length === 0 && (
        <Banner tone="neutral" message={t('backup.noBackups')} />
      )}
      {backups.map(backup => (
        <Fragment key={backup.path}>
          <Divider />
          <BackupRow
            backup={backup}
            isDisabled={sending.isPending}
            onSend={destination => sending.run({backup, destination})}
            onRestore={canRestore ? () => restoreFile(backup.path) : undefined}
          />
        </Fragment>
      ))}
    </Card>
  );
}

export function BackupSettings() {
  const {device} = useShop();
  const query = useServiceQuery('backup', 'getBackupStatus');
  const sending = useFileSending('backup', 'sendBackup');
  return (
    <QueryState query={query}>
      {({backups, lastCopy}) => (
        <>
          <BackupNotice />
          <CopyCard lastCopy={lastCopy} sending={sending} />
          <BackupListCard
            backups={backups}
            sending={sending}
            canRestore={device.mode !== 'client'}
          />
        </>
      )}
    </QueryState>
  );
}
