import {Banner} from 'common/Badge';
import {Button} from 'common/Button';
import {usePermission} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useSelector} from 'react-redux';
import {selectHasBackupFailed} from 'store/backup/slice';
import {useManualBackup} from './useManualBackup';

/** Tells the owner of a failed backup; renders nothing otherwise. */
export function BackupNotice({style}) {
  const {t} = useLocalization();
  const isOwner = usePermission('transferData');
  const hasFailed = useSelector(selectHasBackupFailed);
  const backup = useManualBackup();
  if (!isOwner || !hasFailed) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={t('backup.failed')}
      style={style}
      action={
        <Button
          title={t('backup.retry')}
          isLoading={backup.isPending}
          onPress={() => backup.run()}
        />
      }
    />
  );
}
