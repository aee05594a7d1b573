import {Button, IconButton} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {StyleSheet} from 'react-native';
import {useSelector, useStore} from 'react-redux';
import {
  cartCleared,
  selectItemCount,
  selectIsDeferrable,
  selectSale,
} from 'store/cart/slice';
import {ParkDialog} from './ParkDialog';

function selectIsClearable(state) {
  const {lines, customer, orderDiscount, promoCode} = selectSale(state);
  return Boolean(lines.length > 0 || customer || orderDiscount || promoCode);
}

function ItemCount() {
  const {t} = useLocalization();
  const count = useSelector(selectItemCount);
  return (
    <Text color="textSecondary" testID="item-count">
      {t('common.itemCount', {count})}
    </Text>
  );
}

export function CartHeader({onBack}) {
  const {t} = useLocalization();
  const {confirm, openDialog} = useDialogs();
  const {dispatch, getState} = useStore();
  const isClearable = useSelector(selectIsClearable);
  const canPark = useSelector(selectIsDeferrable);

  async function clearCart() {
    const hasTenders = selectSale(getState()).paymentDraft?.tenders.length > 0;
    const isConfirmed = await confirm({
      title: t('register.clearTitle'),
      message: t(
        hasTenders ? 'register.clearTendersMessage' : 'register.clearMessage',
      ),
      confirmTitle: t('register.clearConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(cartCleared());
    }
  }

  return (
    <Row gap={0} style={styles.header}>
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <Row align="baseline" isWrapping style={styles.title}>
        <Text variant="heading" role="heading">
          {t('register.cartTitle')}
        </Text>
        <ItemCount />
      </Row>
      {canPark && (
        <Button
          variant="link"
          title={t('register.park')}
          onPress={() => openDialog(ParkDialog)}
        />
      )}
      {isClearable && (
        <Button
          variant="link"
          title={t('register.clear')}
          onPress={clearCart}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 48, marginRight: -8},
  back: {marginRight: 12},
  title: {flex: 1, rowGap: 0},
});
