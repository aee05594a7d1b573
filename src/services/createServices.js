import {createAuthService} from './auth';
import {createBackupService} from './backup';
import {createDeliveriesService} from './deliveries';
import {createDocumentsService} from './documents';
import {createExportingService} from './exporting';
import {createGiftCardsService} from './giftCards';
import {createHostService} from './host';
import {createImportingService} from './importing';
import {createInventoryService} from './inventory';
import {createInvoicesService} from './invoices';
import {createLabelsService} from './labels';
import {createMailService} from './mail';
import {createOrdersService} from './orders';
import {createParkedSalesService} from './parkedSales';
import {createPrintingService} from './printing';
import {createProductsService} from './products';
import {createPromotionsService} from './promotions';
import {createReceiptsService} from './receipts';
import {createRecordsService} from './records';
import {createReportsService} from './reports';
import {createReturnsService} from './checkout/returns';
import {createReviewService} from './review';
import {createSalesService} from './checkout/sales';
import {createShiftsService} from './shifts';
import {createShopService} from './shop';
import {createStockCountsService} from './stockCounts';
import {createSyncService} from './sync';
import {createContext} from './createContext';

const SERVICE_FACTORIES = {
  auth: createAuthService,
  backup: createBackupService,
  deliveries: createDeliveriesService,
  documents: createDocumentsService,
  exporting: createExportingService,
  giftCards: createGiftCardsService,
  host: createHostService,
  importing: createImportingService,
  inventory: createInventoryService,
  invoices: createInvoicesService,
  labels: createLabelsService,
  mail: createMailService,
  orders: createOrdersService,
  parkedSales: createParkedSalesService,
  printing: createPrintingService,
  products: createProductsService,
  promotions: createPromotionsService,
  receipts: createReceiptsService,
  records: createRecordsService,
  reports: createReportsService,
  returns: createReturnsService,
  review: createReviewService,
  sales: createSalesService,
  shifts: createShiftsService,
  shop: createShopService,
  stockCounts: createStockCountsService,
  sync: createSyncService,
};

/** A factory receives the context and the other services, which it may call once all exist. */
export async function createServices(platform) {
  const context = await createContext(platform);
  const {changes, createId, preferences} = context;
  const services = {platform, changes, createId, preferences};
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService(context, services);
  }
  return services;
}
