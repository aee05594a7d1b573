import {Screen, ScreenHeader} from 'common/Screen';
import {QueryState} from 'common/States';
import {useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {paymentClosed, paymentOpened} from 'store/cart/slice';
import {PaymentLayout} from './PaymentLayout';
import {useCartBill, useInvoiceBill} from './useBill';

function CartPayment({navigation}) {
  const bill = useCartBill();
  const isEmpty = bill.itemCount === 0;
  // A restore or a join can empty the cart underneath this screen.
  useEffect(() => {
    if (isEmpty && navigation.isFocused()) {
      navigation.popToTop();
    }
  }, [isEmpty, navigation]);
  return isEmpty ? <Screen /> : <PaymentLayout bill={bill} />;
}

function OpenInvoicePayment({invoice}) {
  return <PaymentLayout bill={useInvoiceBill(invoice)} />;
}

function InvoicePayment({navigation, orderId}) {
  const {t} = useLocalization();
  const query = useServiceQuery(
    'sales',
    'getOpenInvoice',
    {orderId},
    {gcTime: 0},
  );
  if (query.data && !query.error) {
    return <OpenInvoicePayment invoice={query.data} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('payment.title')} onBack={navigation.goBack} />
      <QueryState query={query} />
    </Screen>
  );
}

/** Takes the payment of the invoice `orderId`, or else of the cart. */
export function PaymentScreen({navigation, route}) {
  const dispatch = useDispatch();
  const orderId = route.params?.orderId;

  useEffect(() => {
    dispatch(paymentOpened());
    return () => {
      dispatch(paymentClosed());
    };
  }, [dispatch]);

  return orderId ? (
    <InvoicePayment navigation={navigation} orderId={orderId} />
  ) : (
    <CartPayment navigation={navigation} />
  );
}
