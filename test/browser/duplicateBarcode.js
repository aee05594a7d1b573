/** Gives `productId` a `barcode` that another product has. No form accepts that; it arrives by import or sync. */
export function assignDuplicateBarcode(page, productId, barcode) {
  return page.evaluate(
    params =>
      window.tillwell.services.platform.database
        .open()
        .then(connection =>
          connection.execute(
            'UPDATE products SET barcode = ? WHERE id = ?',
            params,
          ),
        ),
    [barcode, productId],
  );
}
