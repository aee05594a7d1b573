import {
  calculateTotals,
  DomainError,
  exceedsDiscountLimit,
  formatSequenceNumber,
  getProductTaxRate,
  hasPermission,
  indexById,
  isActiveRecord,
  MAX_AMOUNT,
} from '@tillwell/core';
import {getNextOrderNumber} from 'database/repositories/orderLedgers';
import {findRowById, findRows} from 'database/rows';
import {requireValidPromoCode} from './promoCodes';

/** Adds each line's product and tax rate. Only a product without a price takes the cart's. */
async function resolveLines({transaction, store}, cartLines) {
  const productsById = indexById(
    await findRows(
      transaction,
      'products',
      'id',
      cartLines.map(line => line.productId),
    ),
  );
  return cartLines.map(line => {
    const product = productsById.get(line.productId);
    if (!product) {
      throw new DomainError('notFound', `Unknown productId ${line.productId}`);
    }
    if (product.price !== null && product.price !== line.unitPrice) {
      throw new DomainError(
        'priceChanged',
        `unitPrice ${line.unitPrice} differs from price ${product.price}`,
        {name: product.name},
      );
    }
    return {...line, product, taxRate: getProductTaxRate(product, store)};
  });
}

async function assertSavedDiscountsCurrent({transaction}, cart) {
  const discounts = [
    cart.orderDiscount,
    ...cart.lines.map(line => line.discount),
  ].filter(discount => discount?.discountId);
  const savedById = indexById(
    await findRows(
      transaction,
      'discounts',
      'id',
      discounts.map(discount => discount.discountId),
    ),
  );
  for (const {discountId, kind, value} of discounts) {
    const saved = savedById.get(discountId);
    if (
      !isActiveRecord(saved) ||
      !saved.active ||
      saved.kind !== kind ||
      saved.value !== value
    ) {
      throw new DomainError(
        'discountChanged',
        `Saved discount ${discountId} changed or is inactive`,
      );
    }
  }
}

async function assertDiscountsApproved({transaction, store, actor}, cart) {
  if (!exceedsDiscountLimit(cart, store.discountLimit)) {
    return;
  }
  const approver = await findRowById(
    transaction,
    'users',
    cart.discountApproverId,
  );
  if (
    ![actor, approver].some(
      user =>
        isActiveRecord(user) && hasPermission(user.role, 'approveDiscount'),
    )
  ) {
    throw new DomainError(
      'discountNeedsApproval',
      `Typed discounts exceed discountLimit ${store.discountLimit}`,
      {limit: store.discountLimit},
    );
  }
}

async function getNumberFields({transaction, device}) {
  const number = await getNextOrderNumber(transaction, device);
  return {
    registerNumber: device.registerNumber,
    number,
    printedNumber: formatSequenceNumber(number, device),
  };
}

function createLineRow(action, {product, discount, qty, unitPrice, taxRate}) {
  return {
    id: action.createId(),
    productId: product.id,
    nameSnapshot: product.name,
    unitCost: product.cost,
    qty,
    unitPrice,
    taxRate,
    discountKind: discount?.kind,
    discountValue: discount?.value,
  };
}

/** Checks a parsed `cart` against the books and returns its `orders` and `orderLines` rows. */
export async function createOrderRows(action, {cart, expectedTotal, dueDate}) {
  const {orderId, orderDiscount, promoCodeId} = cart;
  const {isTaxInclusive} = action.store;
  const lines = await resolveLines(action, cart.lines);
  const promoCode =
    promoCodeId &&
    (await requireValidPromoCode(action.transaction, promoCodeId, action));
  const promoDiscount = promoCode?.discount;
  const {lines: lineTotals, ...totals} = calculateTotals({
    lines,
    orderDiscount,
    promoDiscount,
    isTaxInclusive,
  });
  if (Math.max(totals.subtotal, totals.total) > MAX_AMOUNT) {
    throw new DomainError(
      'amountTooLarge',
      `subtotal ${totals.subtotal} exceeds ${MAX_AMOUNT}`,
    );
  }
  if (expectedTotal !== undefined && totals.total !== expectedTotal) {
    throw new DomainError(
      'totalChanged',
      `total ${totals.total} differs from expectedTotal ${expectedTotal}`,
    );
  }
  await assertSavedDiscountsCurrent(action, cart);
  await assertDiscountsApproved(action, cart);

  const order = action.createEvent({
    id: orderId,
    ...(await getNumberFields(action)),
    ...totals,
    customerId: cart.customerId,
    discountApproverId: cart.discountApproverId,
    promoCodeId,
    dueDate,
    isTaxInclusive,
    orderDiscountKind: orderDiscount?.kind,
    orderDiscountValue: orderDiscount?.value,
    promoDiscountKind: promoDiscount?.kind,
    promoDiscountValue: promoDiscount?.value,
  });
  return {
    orders: [order],
    orderLines: lines.map((line, lineIndex) => ({
      ...createLineRow(action, line),
      ...lineTotals[lineIndex],
      orderId,
      lineIndex,
    })),
  };
}
