import {ProgressBar} from 'common/ProgressBar';
import {useLocalization} from 'localization';

/** `progress` comes from the sync status. */
export function SyncProgress({progress: {direction, doneCount, totalCount}}) {
  const {t, formatNumber} = useLocalization();
  return (
    <ProgressBar
      label={t(`sync.progress.${direction}`, {
        done: formatNumber(doneCount),
        total: formatNumber(totalCount),
      })}
      progress={doneCount / totalCount}
    />
  );
}
