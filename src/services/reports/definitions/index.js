import {loadNoSaleReport, loadOrdersReport, loadTrashReport} from './events';
import {loadGiftCardsReport} from './giftCards';
import {loadOverview} from './overview';
import {loadItemsReport, loadProductTrend, loadProfitReport} from './products';
import {loadSalesReport, loadStaffReport, loadTaxReport} from './sales';
import {loadInventoryReport, loadSuppliersReport} from './stock';

/**
 * By id, in the order of the menu. `load` returns `{figures, chart, note, sections}`,
 * from which the screen, the PDF and the CSV are all drawn. `pagedSectionKey` names
 * a section that `load` sorts and limits; all others hold every row.
 */
export const REPORTS = {
  overview: {load: loadOverview},
  sales: {load: loadSalesReport, hasGrouping: true},
  orders: {load: loadOrdersReport, pagedSectionKey: 'orders'},
  items: {load: loadItemsReport, pagedSectionKey: 'products'},
  productTrend: {load: loadProductTrend, hasGrouping: true, hasProduct: true},
  profit: {load: loadProfitReport, pagedSectionKey: 'products'},
  tax: {load: loadTaxReport},
  staff: {load: loadStaffReport},
  inventory: {load: loadInventoryReport, pagedSectionKey: 'products'},
  suppliers: {load: loadSuppliersReport},
  giftCards: {load: loadGiftCardsReport},
  noSale: {load: loadNoSaleReport},
  trash: {load: loadTrashReport},
};
