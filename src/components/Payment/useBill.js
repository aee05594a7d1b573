import {sumBy} from '@tillwell/core';
import {useApproval} from 'components/Login/useApproval';
import {useDiscountApproval} from 'components/Register/useDiscountApproval';
import {useSaleTotals} from 'components/Register/useSaleTotals';
import {useServiceWrite} from 'hooks/useService';
import {useLocalization} from 'localization';
import {useSelector, useStore} from 'react-redux';
import {createCheckoutCart, listTaxRates} from 'store/cart/checkout';
import {
  cartCleared,
  paymentDraftChanged,
  selectItemCount,
  selectSale,
} from 'store/cart/slice';

/*
 * A bill is what Payment settles: its `totals`, `itemCount` and `balance`, which
 * is negative when the shop pays out. `save(tenders)` resolves with the order id,
 * or with undefined if an approval was declined. `clearAction` then ends the bill.
 */

export function useCartBill() {
  const {t} = useLocalization();
  const {getState} = useStore();
  const requestApproval = useApproval();
  const approveDiscounts = useDiscountApproval();
  const totals = useSaleTotals();
  const itemCount = useSelector(selectItemCount);
  const exchange = useSelector(state => selectSale(state).exchange);
  const completeSale = useServiceWrite('sales', 'completeSale');
  const exchangeItems = useServiceWrite('returns', 'exchangeItems');

  async function saveExchange(request) {
    const {orderId, items} = exchange;
    const actorId = await requestApproval(
      'refund',
      t('payment.exchangeReason'),
    );
    return actorId && exchangeItems({...request, actorId, orderId, items});
  }

  async function save(tenders) {
    if (await approveDiscounts()) {
      const cart = createCheckoutCart(selectSale(getState()));
      const request = {cart, tenders, expectedTotal: totals.total};
      return exchange ? saveExchange(request) : completeSale(request);
    }
  }

  return {
    totals,
    itemCount,
    exchange,
    balance: totals.total - (exchange?.credit ?? 0),
    save,
    clearAction: cartCleared(),
  };
}

export function useInvoiceBill(invoice) {
  const {id, printedNumber, total, lines} = invoice;
  const payInvoice = useServiceWrite('sales', 'payInvoice');
  return {
    invoiceId: id,
    printedNumber,
    totals: {...invoice, taxRates: listTaxRates(lines)},
    itemCount: sumBy(lines, line => line.qty),
    balance: total,
    save: tenders => payInvoice({orderId: id, tenders}),
    clearAction: paymentDraftChanged({invoiceId: id, draft: null}),
  };
}
