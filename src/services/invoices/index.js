import {getStore} from 'database/repositories/device';
import {PDF_MIME_TYPE} from '../documents/pdf';
import {createReceiptLocalizer, getFileName} from '../receipts/createReceipt';
import {renderInvoicePdf} from './invoicePdf';

export function createInvoicesService({database, platform}, services) {
  return {
    /** Returns the PDF of any order, open or paid, as a file in the receipt language. */
    async createInvoiceFile({actorId, orderId}) {
      const order = await services.orders.getOrder({actorId, orderId});
      const store = await getStore(database);
      const localizer = createReceiptLocalizer(store);
      const title = localizer.t('receipt.titles.invoice', {
        number: order.printedNumber,
      });
      return services.documents.saveCacheFile({
        name: `${getFileName(title)}.pdf`,
        mimeType: PDF_MIME_TYPE,
        content: await renderInvoicePdf(platform, {
          title,
          localizer,
          store,
          order,
        }),
      });
    },
  };
}
