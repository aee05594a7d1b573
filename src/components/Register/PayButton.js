import {useNavigation} from '@react-navigation/native';
import {Button} from 'common/Button';
import {useLocalization} from 'localization';
import {ROUTES} from 'navigation/routes';
import {useSelector} from 'react-redux';
import {selectSale} from 'store/cart/slice';
import {useDiscountApproval} from './useDiscountApproval';
import {useSaleTotals} from './useSaleTotals';

export function PayButton({style}) {
  const {t, formatMoney} = useLocalization();
  const navigation = useNavigation();
  const approveDiscounts = useDiscountApproval();
  const {lines, exchange} = useSelector(selectSale);
  const balance = useSaleTotals().total - (exchange?.credit ?? 0);

  async function openPayment() {
    if (await approveDiscounts()) {
      navigation.navigate(ROUTES.Payment);
    }
  }

  return (
    <Button
      isLarge
      variant="primary"
      testID="pay"
      title={t(balance < 0 ? 'register.payOut' : 'register.pay')}
      trailingText={formatMoney(Math.abs(balance))}
      isDisabled={lines.length === 0}
      onPress={openPayment}
      style={style}
    />
  );
}
