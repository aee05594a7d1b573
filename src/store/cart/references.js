/* A cart copies values from records. These functions keep the copies current. */

export function getProductFields({name, price, taxable, taxRate, stock}) {
  return {name, taxable, taxRate, stock, isPriceAsked: price === null};
}

/** Returns the argument of `sales.getCartReferences` for `sale`. */
export function createReferenceRequest(sale) {
  const discounts = [
    sale.orderDiscount,
    ...sale.lines.map(line => line.discount),
  ];
  return {
    orderId: sale.orderId,
    productIds: sale.lines.map(line => line.productId),
    discountIds: discounts.flatMap(discount => discount?.discountId ?? []),
    promoCodeId: sale.promoCode?.id,
    customerId: sale.customer?.id,
    exchange: sale.exchange,
  };
}

/*
 * In the maps below, null marks a record that is gone or no longer valid, and a
 * missing key one that entered the cart after the request. Values are assigned
 * field by field, so an unchanged line keeps its identity and does not render.
 */

function refreshDiscount(owner, key, discountsById) {
  const savedDiscount = discountsById[owner[key]?.discountId];
  if (savedDiscount) {
    Object.assign(owner[key], savedDiscount);
  } else if (savedDiscount === null) {
    owner[key] = null;
  }
}

function refreshLines(sale, {productsById, discountsById}) {
  const isUnknown = line => productsById[line.productId] === null;
  if (sale.lines.some(isUnknown)) {
    sale.lines = sale.lines.filter(line => !isUnknown(line));
  }
  for (const line of sale.lines) {
    const product = productsById[line.productId];
    if (product) {
      Object.assign(line, getProductFields(product), {
        unitPrice: product.price ?? line.unitPrice,
      });
    }
    refreshDiscount(line, 'discount', discountsById);
  }
}

function refreshOrderFields(sale, references) {
  refreshDiscount(sale, 'orderDiscount', references.discountsById);

  const promoDiscount = references.promoDiscountsById[sale.promoCode?.id];
  if (promoDiscount) {
    Object.assign(sale.promoCode.discount, promoDiscount);
  } else if (promoDiscount === null) {
    sale.promoCode = null;
  }

  const customerName = references.customerNamesById[sale.customer?.id];
  if (customerName) {
    sale.customer.name = customerName;
  } else if (customerName === null) {
    sale.customer = null;
  }

  const exchange = references.exchangesByOrderId[sale.exchange?.orderId];
  if (exchange) {
    Object.assign(sale.exchange, exchange);
  } else if (exchange === null) {
    sale.exchange = null;
  }
}

/**
 * Updates the Immer draft `sale`. Returns false for a sale that must be dropped:
 * it is an order already, or all its products belong to another store.
 */
export function applyCartReferences(sale, references) {
  const hadLines = sale.lines.length > 0;
  refreshLines(sale, references);
  refreshOrderFields(sale, references);
  return !references.isOrdered && (!hadLines || sale.lines.length > 0);
}
