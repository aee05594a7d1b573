import {Button} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {TextField} from 'common/forms';
import {Icon} from 'common/Icon';
import {Row} from 'common/Stack';
import {Text} from 'common/Text';
import {Touchable} from 'common/Touchable';
import {formatDiscountValue} from 'components/Promotions/formatDiscountValue';
import {ScannerPause, useResumeScanner} from 'components/Scanner/ScannerPause';
import {useServices} from 'hooks/useServices';
import {useLocalization} from 'localization';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Percent from 'lucide-react-native/icons/percent';
import Ticket from 'lucide-react-native/icons/ticket';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {promoCodeChanged, selectSale} from 'store/cart/slice';
import {CONTROL_HEIGHT, createStyles, RADIUS} from 'theme';
import {OrderDiscountDialog} from './OrderDiscountDialog';

const ICON_HIT_SLOP = 14;

function OrderDiscountButton() {
  const localizer = useLocalization();
  const {t} = localizer;
  const {openDialog} = useDialogs();
  const styles = useStyles();
  const discount = useSelector(state => selectSale(state).orderDiscount);
  return (
    <Button
      testID="order-discount"
      icon={Percent}
      title={
        discount
          ? t('register.off', {
              discount: formatDiscountValue(discount, localizer),
            })
          : t('common.discount')
      }
      onPress={() => openDialog(OrderDiscountDialog, {discount})}
      style={[styles.half, discount && styles.applied]}
    />
  );
}

function PromoCodeField() {
  const {t, formatError} = useLocalization();
  const {sales} = useServices();
  const dispatch = useDispatch();
  const resumeScanner = useResumeScanner();
  const styles = useStyles();
  const [{code, error}, setInput] = useState({code: ''});

  async function applyCode() {
    if (code.trim() === '') {
      return;
    }
    try {
      dispatch(promoCodeChanged(await sales.findPromoCode({code})));
      resumeScanner();
    } catch (refusal) {
      setInput({code, error: refusal});
    }
  }

  const applyButton = (
    <Touchable
      label={t('register.applyPromoCode')}
      hitSlop={ICON_HIT_SLOP}
      onPress={applyCode}>
      <Icon icon={ArrowRight} color="accentText" size={18} />
    </Touchable>
  );
  return (
    <ScannerPause style={styles.half}>
      <TextField
        isLabelHidden
        icon={Ticket}
        label={t('register.promoCode')}
        placeholder={t('register.promoCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        value={code}
        error={error && formatError(error)}
        trailing={code ? applyButton : null}
        onChange={text => setInput({code: text})}
        onSubmitEditing={applyCode}
      />
    </ScannerPause>
  );
}

function AppliedPromoCode({code}) {
  const {t} = useLocalization();
  const dispatch = useDispatch();
  const styles = useStyles();
  return (
    <Row style={[styles.half, styles.promoCode, styles.applied]}>
      <Icon icon={Ticket} color="success" size={18} />
      <Text variant="label" numberOfLines={1} style={styles.code}>
        {code}
      </Text>
      <Touchable
        label={t('register.removePromoCode', {code})}
        hitSlop={ICON_HIT_SLOP}
        onPress={() => dispatch(promoCodeChanged(null))}>
        <Icon icon={X} color="textSecondary" size={18} />
      </Touchable>
    </Row>
  );
}

export function DiscountControls() {
  const code = useSelector(state => selectSale(state).promoCode?.code);
  // The key drops a refused code when the next sale begins.
  const orderId = useSelector(state => selectSale(state).orderId);
  return (
    <Row align="flex-start">
      <OrderDiscountButton />
      {code ? (
        <AppliedPromoCode code={code} />
      ) : (
        <PromoCodeField key={orderId} />
      )}
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  half: {width: '50%', flexShrink: 1},
  applied: {
    borderColor: colors.successTint,
    backgroundColor: colors.successTint,
  },
  promoCode: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: RADIUS.medium,
  },
  code: {flex: 1},
}));
