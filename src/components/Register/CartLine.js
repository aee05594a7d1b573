import {calculateDiscount, MAX_QUANTITY} from '@tillwell/core';
import {useDialogs} from 'common/dialogs/context';
import {Icon} from 'common/Icon';
import {Row} from 'common/Stack';
import {Stepper} from 'common/Stepper';
import {SwipeToRemove} from 'common/SwipeToRemove';
import {Text} from 'common/Text';
import {showToast} from 'common/toasts';
import {Touchable} from 'common/Touchable';
import {formatDiscountValue} from 'components/Promotions/formatDiscountValue';
import {useLocalization} from 'localization';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {View} from 'react-native';
import {useSelector, useStore} from 'react-redux';
import {
  lineChanged,
  lineRemoved,
  lineRestored,
  selectLine,
  selectProductQuantity,
  selectSale,
} from 'store/cart/slice';
import {createStyles} from 'theme';
import {LineDialog} from './LineDialog';

function useLineActions(lineId) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const {dispatch, getState} = useStore();

  function removeLine() {
    const {orderId, lines} = selectSale(getState());
    const index = lines.findIndex(line => line.id === lineId);
    if (index === -1) {
      return;
    }
    const line = lines[index];
    dispatch(lineRemoved(lineId));
    showToast(t('register.lineRemoved', {name: line.name}), {
      action: {
        title: t('common.undo'),
        onPress: () => dispatch(lineRestored({orderId, line, index})),
      },
    });
  }

  return {
    removeLine,
    changeQuantity: qty =>
      qty === 0
        ? removeLine()
        : dispatch(lineChanged({lineId, changes: {qty}})),
    editLine: ({isQuantityFocused}) =>
      openDialog(LineDialog, {
        line: selectLine(getState(), lineId),
        isQuantityFocused,
        onRemove: removeLine,
      }),
  };
}

function StockWarning({line: {productId, stock}}) {
  const {t, formatNumber} = useLocalization();
  const styles = useStyles();
  const isShort = useSelector(
    state => selectProductQuantity(state, productId) > stock,
  );
  if (!isShort) {
    return null;
  }
  return (
    <Row gap={4}>
      <Icon icon={TriangleAlert} size={14} color="warning" />
      <Text variant="caption" color="warning" style={styles.shrinking}>
        {stock > 0
          ? t('register.stockShort', {stock: formatNumber(stock)})
          : t('register.stockEmpty')}
      </Text>
    </Row>
  );
}

/** Selects its own line, so a change renders neither another line nor the swipe gesture. */
function LineContent({lineId, changeQuantity, editLine}) {
  const localizer = useLocalization();
  const {t, formatMoney} = localizer;
  const styles = useStyles();
  const line = useSelector(state => selectLine(state, lineId));
  if (!line) {
    return null;
  }
  const {name, qty, unitPrice, discount} = line;
  const amount = unitPrice * qty;
  return (
    <View testID="cart-line" style={styles.line}>
      <Row>
        <Touchable onPress={() => editLine({})} style={styles.description}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('register.each', {price: formatMoney(unitPrice)})}
            {discount && (
              <Text variant="caption" color="success">
                {` · ${t('register.off', {
                  discount: formatDiscountValue(discount, localizer),
                })}`}
              </Text>
            )}
          </Text>
        </Touchable>
        <Stepper
          name={name}
          value={qty}
          max={MAX_QUANTITY}
          onChange={changeQuantity}
          onPressValue={() => editLine({isQuantityFocused: true})}
        />
        <Text weight="SemiBold" align="right" style={styles.amount}>
          {formatMoney(amount - calculateDiscount(amount, discount))}
        </Text>
      </Row>
      <StockWarning line={line} />
    </View>
  );
}

function SwipeableLine({lineId}) {
  const {removeLine, ...actions} = useLineActions(lineId);
  return (
    <SwipeToRemove onRemove={removeLine}>
      <LineContent lineId={lineId} {...actions} />
    </SwipeToRemove>
  );
}

export const CartLine = memo(SwipeableLine);

const useStyles = createStyles(({colors}) => ({
  line: {
    paddingVertical: 9,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  description: {flex: 1, minHeight: 44, justifyContent: 'center'},
  amount: {minWidth: 60},
  shrinking: {flexShrink: 1},
}));
