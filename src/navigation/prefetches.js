import {prefetchProducts} from 'components/Inventory/ProductList';
import {prefetchOrders} from 'components/Orders/OrderList';
import {prefetchShifts} from 'components/Shifts/ShiftsScreen';

/** Loads a section's first data while its tab is pressed, so that its screen renders once. Each takes useServicePrefetch's result. */
export const SECTION_PREFETCHES = {
  Orders: prefetchOrders,
  Inventory: prefetchProducts,
  Shifts: prefetchShifts,
};
