import {Badge} from 'common/Badge';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';

/** Plain text above the reorder level, and a pill at or below it. */
export function StockBadge({product: {stock, reorderLevel}}) {
  const {t, formatNumber} = useLocalization();
  const values = {count: formatNumber(stock)};
  if (stock > reorderLevel) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('inventory.inStock', values)}
      </Text>
    );
  }
  return stock > 0 ? (
    <Badge tone="warning" label={t('inventory.fewLeft', values)} />
  ) : (
    <Badge
      tone="danger"
      label={t(stock === 0 ? 'inventory.soldOut' : 'inventory.inStock', values)}
    />
  );
}
