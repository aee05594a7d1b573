import {ListRow} from 'common/ListRow';
import {Column} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import {formatPrice} from './formatPrice';
import {ProductImage} from './ProductImage';
import {StockBadge} from './StockBadge';
import {useCategory} from './useCategory';

export function ProductRow({product, ...rowProps}) {
  const localizer = useLocalization();
  const category = useCategory(product.categoryId);
  return (
    <ListRow
      title={product.name}
      subtitle={[category?.name, product.sku].filter(Boolean).join(' · ')}
      leading={
        <ProductImage product={product} color={category?.color} size={44} />
      }
      trailing={
        <Column gap={2} align="flex-end">
          <Text weight="SemiBold">{formatPrice(product.price, localizer)}</Text>
          <StockBadge product={product} />
        </Column>
      }
      {...rowProps}
    />
  );
}
