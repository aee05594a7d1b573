import {useNavigation} from '@react-navigation/native';
import {openOverRegister} from 'components/Register/openOverRegister';
import {useServicePrefetch} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {ROUTES} from 'navigation/routes';
import {useRef, useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {createPaymentDraft, settlePaymentDraft} from 'store/cart/paymentDraft';
import {
  cartRefreshRequested,
  paymentDraftChanged,
  selectPaymentDraft,
} from 'store/cart/slice';
import {paymentCompleted} from 'store/printing/slice';

/** Tenders that were drafted for the other direction of an exchange do not apply. */
function resolveDraft(storedDraft, {balance, exchange}) {
  const isRefund = balance < 0;
  return storedDraft?.isRefund === isRefund
    ? storedDraft
    : createPaymentDraft({
        isRefund,
        method: isRefund ? exchange.refundMethod : 'cash',
      });
}

/** Holds the draft tenders of `bill` (see useBill) and completes it. */
export function usePayment(bill) {
  const {invoiceId, balance} = bill;
  const {store} = useShop();
  const {dispatch, getState} = useStore();
  const navigation = useNavigation();
  const {prefetchQuery} = useServicePrefetch();
  // No state: rendering the whole screen would delay the write.
  const isSavingRef = useRef(false);
  const [error, setError] = useState(null);
  const [initialBalance] = useState(balance);
  const storedDraft = useSelector(state =>
    selectPaymentDraft(state, invoiceId),
  );
  const draft = resolveDraft(storedDraft, bill);
  const settlement = settlePaymentDraft(draft, {
    amountDue: Math.abs(balance),
    cashIncrement: store.cashIncrement,
  });

  function finishPayment(orderId) {
    const hasCash = settlement.tenders.some(({method}) => method === 'cash');
    prefetchQuery('receipts', 'getReceipt', {orderId});
    dispatch(bill.clearAction);
    dispatch(paymentCompleted({orderId, hasCash}));
    openOverRegister(navigation, ROUTES.Receipt, {orderId, isNewSale: true});
  }

  function reportFailure(failure) {
    setError(failure);
    dispatch(cartRefreshRequested());
  }

  async function complete() {
    setError(null);
    isSavingRef.current = true;
    const orderId = await bill.save(settlement.tenders).catch(reportFailure);
    isSavingRef.current = false;
    if (orderId) {
      finishPayment(orderId);
    }
  }

  return {
    draft,
    settlement,
    error,
    hasBalanceChanged: balance !== initialBalance,
    complete,
    /** Stores `reduceDraft(draft, ...args)`, for a function of store/cart/paymentDraft. */
    updateDraft(reduceDraft, ...args) {
      if (!isSavingRef.current) {
        setError(null);
        // A gift card arrives after a lookup, when `draft` may be outdated.
        const latestDraft = resolveDraft(
          selectPaymentDraft(getState(), invoiceId),
          bill,
        );
        dispatch(
          paymentDraftChanged({
            invoiceId,
            draft: reduceDraft(latestDraft, ...args),
          }),
        );
      }
    },
  };
}
