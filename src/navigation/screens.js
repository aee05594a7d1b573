import {RegisterScreen} from 'components/Register/RegisterScreen';
import {CartScreen} from 'components/Register/CartScreen';
import {ScannerScreen} from 'components/Scanner/ScannerScreen';
import {PaymentScreen} from 'components/Payment/PaymentScreen';
import {ReceiptScreen} from 'components/Receipt/ReceiptScreen';
import {ReviewScreen} from 'components/Review/ReviewScreen';
import {OrdersScreen} from 'components/Orders/OrdersScreen';
import {RefundScreen} from 'components/Refund/RefundScreen';
import {InventoryScreen} from 'components/Inventory/InventoryScreen';
import {SuppliersScreen} from 'components/Suppliers/SuppliersScreen';
import {DeliveriesScreen} from 'components/Deliveries/DeliveriesScreen';
import {ReceiveGoodsScreen} from 'components/Deliveries/ReceiveGoodsScreen';
import {StockCountScreen} from 'components/StockCount/StockCountScreen';
import {CountStockScreen} from 'components/StockCount/CountStockScreen';
import {LabelsScreen} from 'components/Labels/LabelsScreen';
import {CustomersScreen} from 'components/Customers/CustomersScreen';
import {ShiftsScreen} from 'components/Shifts/ShiftsScreen';
import {PromotionsScreen} from 'components/Promotions/PromotionsScreen';
import {ReportsScreen} from 'components/Reports/ReportsScreen';
import {SettingsScreen} from 'components/Settings/SettingsScreen';

/** The component of each route. */
export const SCREENS = {
  Register: RegisterScreen,
  Cart: CartScreen,
  Scanner: ScannerScreen,
  Payment: PaymentScreen,
  Receipt: ReceiptScreen,
  Review: ReviewScreen,
  Orders: OrdersScreen,
  Refund: RefundScreen,
  Inventory: InventoryScreen,
  Suppliers: SuppliersScreen,
  Deliveries: DeliveriesScreen,
  ReceiveGoods: ReceiveGoodsScreen,
  StockCount: StockCountScreen,
  CountStock: CountStockScreen,
  Labels: LabelsScreen,
  Customers: CustomersScreen,
  Shifts: ShiftsScreen,
  Promotions: PromotionsScreen,
  Reports: ReportsScreen,
  Settings: SettingsScreen,
};
