import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {Touchable} from 'common/Touchable';
import {ProductImage} from 'components/Inventory/ProductImage';
import {StockBadge} from 'components/Inventory/StockBadge';
import {useLocalization} from 'localization';
import {memo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectProductQuantity} from 'store/cart/slice';
import {createStyles, RADIUS} from 'theme';

export const TILE_GAP = 14;

/** The only part of a tile that reads the cart. */
function QuantityBadge({productId}) {
  const {t, formatNumber} = useLocalization();
  const styles = useStyles();
  const quantity = useSelector(state =>
    selectProductQuantity(state, productId),
  );
  if (quantity === 0) {
    return null;
  }
  return (
    <View
      role="img"
      aria-label={t('register.inCart', {quantity: formatNumber(quantity)})}
      style={styles.badge}>
      <Text weight="SemiBold" color="textInverse">
        {formatNumber(quantity)}
      </Text>
    </View>
  );
}

function Tile({product, color, onAdd}) {
  const {t, formatMoney} = useLocalization();
  const styles = useStyles();
  return (
    <Touchable
      testID="product-tile"
      onPress={() => onAdd(product)}
      style={styles.tile}>
      <ProductImage product={product} color={color} style={styles.image} />
      <Column gap={6} style={styles.details}>
        <Text variant="label" numberOfLines={2}>
          {product.name}
        </Text>
        <Row gap={4} justify="space-between" isWrapping style={styles.priceRow}>
          <Text
            variant={product.price === null ? 'label' : 'subheading'}
            color="accentText">
            {product.price === null
              ? t('inventory.openPrice')
              : formatMoney(product.price)}
          </Text>
          <StockBadge product={product} />
        </Row>
      </Column>
      <QuantityBadge productId={product.id} />
    </Touchable>
  );
}

export const ProductTile = memo(Tile);

const useStyles = createStyles(({colors}) => ({
  tile: {
    flexGrow: 1,
    marginHorizontal: TILE_GAP / 2,
    marginBottom: TILE_GAP,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.card,
  },
  image: {
    height: 92,
    borderTopLeftRadius: RADIUS.medium,
    borderTopRightRadius: RADIUS.medium,
  },
  details: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingTop: 10,
    paddingBottom: 14,
  },
  priceRow: {minHeight: 26},
  badge: {
    position: 'absolute',
    top: 8,
    left: 8,
    minWidth: 30,
    minHeight: 30,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.accentFill,
  },
}));
