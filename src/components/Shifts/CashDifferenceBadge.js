import {Badge} from 'common/Badge';
import {useLocalization} from 'localization';
import Check from 'lucide-react-native/icons/check';

/** `difference` is counted less expected cash. */
export function CashDifferenceBadge({difference}) {
  const {t, formatMoney} = useLocalization();
  if (difference === 0) {
    return <Badge tone="success" icon={Check} label={t('shifts.balanced')} />;
  }
  const amount = formatMoney(Math.abs(difference));
  return difference < 0 ? (
    <Badge tone="danger" label={t('shifts.short', {amount})} />
  ) : (
    <Badge tone="warning" label={t('shifts.over', {amount})} />
  );
}
