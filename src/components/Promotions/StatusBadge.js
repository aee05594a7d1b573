import {Badge} from 'common/Badge';
import {useLocalization} from 'localization';

const TONES_BY_STATUS = {
  active: 'success',
  scheduled: 'info',
  expired: 'neutral',
  usedUp: 'warning',
  inactive: 'neutral',
};

export function StatusBadge({status}) {
  const {t} = useLocalization();
  return (
    <Badge
      label={t(`promotions.statuses.${status}`)}
      tone={TONES_BY_STATUS[status]}
    />
  );
}
