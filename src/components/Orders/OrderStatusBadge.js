import {Badge} from 'common/Badge';
import {useToday} from 'hooks/useShop';
import {useLocalization} from 'localization';

const TONES_BY_STATUS = {
  invoice: 'info',
  paid: 'success',
  partially_refunded: 'warning',
  refunded: 'neutral',
  trashed: 'danger',
};

export function OrderStatusBadge({order: {status, dueDate}}) {
  const {t} = useLocalization();
  const today = useToday();
  return status === 'invoice' && dueDate < today ? (
    <Badge tone="danger" label={t('orders.overdue')} />
  ) : (
    <Badge
      tone={TONES_BY_STATUS[status]}
      label={t(`common.statuses.${status}`)}
    />
  );
}
