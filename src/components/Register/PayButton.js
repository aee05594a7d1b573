import {useNavigation} from '@react-navigation/native';
import {Button} from 'common/Button';
import {useLocalization} from 'localization';
import {ROUTES} from 'navigation/routes';
import {useSelector} from 'react-redux';
import {selectSale} from 'store/cart/slice';
import {useDiscountApproval} from './useDiscountApproval';
import {useSaleTotals} from './useSaleTotals';

/** Above `maxLargeLength` characters, the text is set smaller to fit a narrow button. */
export function PayButton({maxLargeLength = Infinity, style}) {
  const {t, formatMoney} = useLocalization();
  const navigation = useNavigation();
  const approveDiscounts = useDiscountApproval();
  const {lines, exchange} = useSelector(selectSale);
  const balance = useSaleTotals().total - (exchange?.credit ?? 0);
  const title = t(balance < 0 ? 'register.payOut' : 'register.pay');
  const amountText = formatMoney(Math.abs(balance));

  async function openPayment() {
    if (await approveDiscounts()) {
      navigation.navigate(ROUTES.Payment);
    }
  }

  return (
    <Button
      isLarge={(title + amountText).length <= maxLargeLength}
      variant="primary"
      testID="pay"
      title={title}
      trailingText={amountText}
      isDisabled={lines.length === 0}
      onPress={openPayment}
      style={style}
    />
  );
}
