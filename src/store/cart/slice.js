import {createSelector, createSlice, original} from '@reduxjs/toolkit';
import {MAX_CART_LINES, MAX_QUANTITY, sumBy} from '@tillwell/core';
import {applyCartReferences, getProductFields} from './references';

/** One customer's sale. It is what a restart restores and what parking stores. */
export const EMPTY_SALE = {
  // Assigned by the saga with the first line, so a retry creates no second order.
  orderId: null,
  lines: [],
  nextLineId: 1,
  orderDiscount: null,
  promoCode: null,
  customer: null,
  discountApproval: null,
  exchange: null,
  paymentDraft: null,
};

export const INITIAL_CART_STATE = {
  sale: EMPTY_SALE,
  invoiceDraftsById: {},
  lastAddition: null,
  isPaying: false,
};

function findLine(sale, lineId) {
  return sale.lines.find(line => line.id === lineId);
}

/** Searches the plain lines, as Immer would create a proxy for each line that it visits. */
function findDraftLine(sale, predicate) {
  return sale.lines[original(sale.lines).findIndex(predicate)];
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState: INITIAL_CART_STATE,
  reducers: {
    orderIdAssigned({sale}, {payload: orderId}) {
      sale.orderId = orderId;
    },

    /** `unitPrice` is given only for a product whose price is asked. */
    productAdded(state, {payload: {product, unitPrice = product.price}}) {
      const {sale} = state;
      const line = findDraftLine(
        sale,
        candidate =>
          candidate.productId === product.id &&
          candidate.unitPrice === unitPrice &&
          candidate.discount === null,
      );
      if (line) {
        line.qty = Math.min(line.qty + 1, MAX_QUANTITY);
        state.lastAddition = {lineId: line.id, qty: line.qty};
      } else if (sale.lines.length < MAX_CART_LINES) {
        const id = sale.nextLineId++;
        sale.lines.push({
          id,
          productId: product.id,
          qty: 1,
          unitPrice,
          discount: null,
          ...getProductFields(product),
        });
        state.lastAddition = {lineId: id, qty: 1};
      }
    },

    lineChanged({sale}, {payload: {lineId, changes}}) {
      const line = findDraftLine(sale, ({id}) => id === lineId);
      if (line) {
        Object.assign(line, changes);
      }
    },

    lineRemoved({sale}, {payload: lineId}) {
      sale.lines = sale.lines.filter(line => line.id !== lineId);
      if (sale.lines.length === 0) {
        sale.paymentDraft = null;
      }
    },

    /** Undoes a removal, unless the sale of `orderId` has ended since. */
    lineRestored({sale}, {payload: {orderId, line, index}}) {
      if (sale.orderId === orderId && !findLine(sale, line.id)) {
        sale.lines.splice(index, 0, line);
      }
    },

    orderDiscountChanged({sale}, {payload: discount}) {
      sale.orderDiscount = discount;
    },

    discountsApproved({sale}, {payload: approval}) {
      sale.discountApproval = approval;
    },

    promoCodeChanged({sale}, {payload: promoCode}) {
      sale.promoCode = promoCode;
    },

    customerChanged({sale}, {payload: customer}) {
      sale.customer = customer && {id: customer.id, name: customer.name};
    },

    /** The payload is `{orderId, printedNumber, items, credit}`. */
    exchangeStarted({sale}, {payload: exchange}) {
      sale.exchange = exchange;
    },

    exchangeCancelled({sale}) {
      sale.exchange = null;
    },

    /** Without `invoiceId` the draft is the cart's. A null `draft` discards it. */
    paymentDraftChanged(state, {payload: {invoiceId, draft}}) {
      if (!invoiceId) {
        state.sale.paymentDraft = draft;
      } else if (draft) {
        state.invoiceDraftsById[invoiceId] = draft;
      } else {
        delete state.invoiceDraftsById[invoiceId];
      }
    },

    paymentOpened(state) {
      state.isPaying = true;
    },

    paymentClosed(state) {
      state.isPaying = false;
    },

    /** A new `orderId` keeps two registers that resume one parked sale apart. */
    saleResumed(state, {payload: sale}) {
      state.sale = {...EMPTY_SALE, ...sale, orderId: null};
    },

    cartCleared(state) {
      state.sale = EMPTY_SALE;
      state.lastAddition = null;
    },

    /** Asks the saga to compare the cart with the database. */
    cartRefreshRequested() {},

    cartRefreshed(state, {payload: references}) {
      if (state.sale.orderId === references.orderId) {
        const isObsolete = !applyCartReferences(state.sale, references);
        if (isObsolete) {
          state.sale = EMPTY_SALE;
        }
      }
    },
  },
  selectors: {
    selectSale: state => state.sale,
    selectLines: state => state.sale.lines,
    selectLine: (state, lineId) => findLine(state.sale, lineId),
    selectLastAddition: state => state.lastAddition,
    /** An exchange is settled at once; it is neither parked nor invoiced. */
    selectIsDeferrable: ({sale}) =>
      sale.lines.length > 0 && sale.exchange === null,
    selectIsPaying: state => state.isPaying,
    selectPaymentDraft: (state, invoiceId) =>
      invoiceId ? state.invoiceDraftsById[invoiceId] : state.sale.paymentDraft,
  },
});

export const {
  cartCleared,
  cartRefreshed,
  cartRefreshRequested,
  customerChanged,
  discountsApproved,
  exchangeCancelled,
  exchangeStarted,
  lineChanged,
  lineRemoved,
  lineRestored,
  orderDiscountChanged,
  orderIdAssigned,
  paymentClosed,
  paymentDraftChanged,
  paymentOpened,
  productAdded,
  promoCodeChanged,
  saleResumed,
} = cartSlice.actions;

export const {
  selectIsDeferrable,
  selectIsPaying,
  selectLastAddition,
  selectLine,
  selectLines,
  selectPaymentDraft,
  selectSale,
} = cartSlice.selectors;

const selectQuantitiesByProductId = createSelector(selectLines, lines => {
  const quantities = new Map();
  for (const {productId, qty} of lines) {
    quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  }
  return quantities;
});

export function selectProductQuantity(state, productId) {
  return selectQuantitiesByProductId(state).get(productId) ?? 0;
}

export const selectItemCount = createSelector(selectLines, lines =>
  sumBy(lines, line => line.qty),
);
