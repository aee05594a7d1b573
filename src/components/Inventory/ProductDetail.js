import {useNavigation} from '@react-navigation/native';
import {Button} from 'common/Button';
import {Card, Divider, ValueRow} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {LedgerRow} from 'components/Records/LedgerRow';
import {ListCardBody} from 'components/Records/ListCardBody';
import {RecordDetail} from 'components/Records/RecordDetail';
import {usePagedServiceQuery, useServiceQuery} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import Tag from 'lucide-react-native/icons/tag';
import {ROUTES} from 'navigation/routes';
import {formatPrice} from './formatPrice';
import {getTaxMode} from './productForm';
import {ProductFormDialog} from './ProductFormDialog';
import {ProductImage} from './ProductImage';
import {StockBadge} from './StockBadge';
import {useCategory} from './useCategory';

function SummaryCard({product}) {
  const localizer = useLocalization();
  const {t, formatMoney, formatNumber, formatPercent} = localizer;
  const navigation = useNavigation();
  const {store} = useShop();
  const category = useCategory(product.categoryId);
  const {data: supplier} = useServiceQuery(
    'records',
    'getRecord',
    {table: 'suppliers', id: product.supplierId},
    {enabled: product.supplierId !== null},
  );
  const taxMode = getTaxMode(product);
  const rate = formatPercent(product.taxRate ?? store.taxRate);
  const rows = [
    [t('inventory.category'), category?.name],
    [t('inventory.supplier'), supplier?.name],
    [t('inventory.sku'), product.sku],
    [t('inventory.barcode'), product.barcode],
    [t('inventory.cost'), formatMoney(product.cost)],
    [
      t('common.tax'),
      taxMode === 'own' ? rate : t(`inventory.taxModes.${taxMode}`, {rate}),
    ],
    [t('inventory.reorderLevel'), formatNumber(product.reorderLevel)],
  ];

  return (
    <Card gap={10}>
      <Row gap={16} isWrapping justify="space-between">
        <Row gap={16}>
          <ProductImage product={product} color={category?.color} size={72} />
          <Column align="flex-start">
            <Text variant="title">{formatPrice(product.price, localizer)}</Text>
            <StockBadge product={product} />
          </Column>
        </Row>
        {!product.archived && (
          <Button
            title={t('inventory.printLabel')}
            icon={Tag}
            onPress={() =>
              navigation.navigate(ROUTES.Labels, {productId: product.id})
            }
          />
        )}
      </Row>
      <Divider />
      {rows
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
    </Card>
  );
}

function ProductBody({product, levels, movesQuery}) {
  const {t, formatNumber} = useLocalization();
  const hasSeveralLocations = levels.length > 1;

  function renderMove(move) {
    return (
      <LedgerRow
        entry={move}
        reasonText={t(`inventory.moveReasons.${move.reason}`, {
          count: formatNumber(move.countedQuantity),
        })}
        note={hasSeveralLocations && move.locationName}
        formatDelta={formatNumber}
      />
    );
  }

  return (
    <ListCardBody
      title={t('inventory.history')}
      emptyText={t('inventory.noHistory')}
      query={movesQuery}
      renderRow={renderMove}>
      <SummaryCard product={product} />
      {hasSeveralLocations && (
        <Card title={t('inventory.stockByLocation')} gap={10}>
          {levels.map(({id, name, quantity}) => (
            <ValueRow key={id} label={name} value={formatNumber(quantity)} />
          ))}
        </Card>
      )}
    </ListCardBody>
  );
}

export function ProductDetail({id}) {
  const {openDialog} = useDialogs();
  // Asked first, these arrive first, so the body is drawn once.
  const {data: levels = []} = useServiceQuery(
    'inventory',
    'listStockByLocation',
    {productId: id},
  );
  const movesQuery = usePagedServiceQuery('inventory', 'listStockMoves', {
    productId: id,
  });
  const query = useServiceQuery('products', 'getProduct', {id});
  return (
    <RecordDetail
      table="products"
      query={query}
      onEdit={() => openDialog(ProductFormDialog, {productId: id})}>
      {product => <ProductBody {...{product, levels, movesQuery}} />}
    </RecordDetail>
  );
}
