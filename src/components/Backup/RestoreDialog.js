import {Banner} from 'common/Badge';
import {ValueRow} from 'common/Card';
import {Dialog} from 'common/dialogs/Dialog';
import {ProgressBar} from 'common/ProgressBar';
import {Column} from 'common/Stack';
import {Text} from 'common/Text';
import {showToast} from 'common/toasts';
import {useProgressMutation} from 'hooks/useProgressMutation';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useEffect, useRef} from 'react';
import {useDispatch} from 'react-redux';
import {cartCleared} from 'store/cart/slice';
import {locked} from 'store/session/slice';

function BackupFacts({backup}) {
  const {t, formatMoment, formatNumber} = useLocalization();
  const {store} = useShop();
  return (
    <>
      <Column gap={8}>
        <ValueRow label={t('backup.shop')} value={backup.storeName} />
        <ValueRow label={t('backup.madeAt')} value={formatMoment(backup)} />
        {Object.entries(backup.counts).map(([table, count]) => (
          <ValueRow
            key={table}
            label={t(`backup.tables.${table}`)}
            value={formatNumber(count)}
            testID={`restore-${table}`}
          />
        ))}
      </Column>
      {backup.isOtherStore && (
        <Banner tone="danger" message={t('backup.otherStore')} />
      )}
      {store && <Banner tone="warning" message={t('backup.restoreWarning')} />}
    </>
  );
}

/** Checks the backup at `path`, or one that the user chooses, then confirms and restores it. Closes with true after a restore. */
export function RestoreDialog({path, onClose}) {
  const {t, formatError} = useLocalization();
  const {store} = useShop();
  const dispatch = useDispatch();
  const inspection = useProgressMutation('backup', 'inspectBackup');
  const restoring = useProgressMutation('backup', 'restoreBackup', {
    onSuccess() {
      // The cart's products and the user's role may differ in the backup.
      dispatch(cartCleared());
      dispatch(locked());
      showToast(t('backup.restored'));
      onClose(true);
    },
  });
  const inspectRef = useRef(inspection.run);
  useEffect(() => {
    if (path) {
      inspectRef.current({path});
    }
  }, [path]);

  const backup = inspection.data;
  const error = inspection.error ?? restoring.error;
  const mainAction = backup
    ? {
        title: t(store ? 'backup.replaceAll' : 'common.restore'),
        variant: store ? 'danger' : 'primary',
        isLoading: restoring.isPending,
        onPress: () => restoring.run({path: backup.path}),
      }
    : !path && {
        title: t('importing.chooseFile'),
        variant: 'primary',
        isLoading: inspection.isPending,
        onPress: () => inspection.run(),
      };

  return (
    <Dialog
      title={t('backup.restoreTitle')}
      width={520}
      onClose={restoring.isPending ? () => {} : onClose}
      notice={
        restoring.isPending ? (
          <ProgressBar
            label={t('backup.restoring')}
            progress={restoring.progress}
          />
        ) : (
          error && (
            <Banner
              tone="danger"
              message={formatError(
                error,
                inspection.error ? 'fileUnreadable' : undefined,
              )}
            />
          )
        )
      }
      actions={[
        !restoring.isPending && {
          title: t('common.cancel'),
          onPress: () => onClose(),
        },
        mainAction,
      ]}>
      {backup ? (
        <BackupFacts backup={backup} />
      ) : (
        <Text color="textSecondary">
          {t(path ? 'backup.checkHint' : 'backup.chooseHint')}
        </Text>
      )}
      {inspection.isPending && inspection.progress > 0 && (
        <ProgressBar
          label={t('backup.checking')}
          progress={inspection.progress}
        />
      )}
    </Dialog>
  );
}
