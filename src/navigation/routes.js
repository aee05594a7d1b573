import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

/** Each route with the rail section that it belongs to and the permission that opens it. */
export const ROUTE_DEFINITIONS = {
  Register: {section: 'Register', permission: 'sell'},
  Cart: {section: 'Register', permission: 'sell'},
  Scanner: {section: 'Register', permission: 'sell'},
  Payment: {section: 'Register', permission: 'sell'},
  Receipt: {section: 'Register', permission: 'sell'},
  Review: {section: 'Register', permission: 'sell'},
  Orders: {section: 'Orders', permission: 'sell'},
  Refund: {section: 'Orders', permission: 'refund'},
  Inventory: {section: 'Inventory', permission: 'manageProducts'},
  Suppliers: {section: 'Inventory', permission: 'manageSuppliers'},
  Deliveries: {section: 'Inventory', permission: 'manageStock'},
  ReceiveGoods: {section: 'Inventory', permission: 'manageStock'},
  StockCount: {section: 'Inventory', permission: 'manageStock'},
  CountStock: {section: 'Inventory', permission: 'manageStock'},
  Labels: {section: 'Inventory', permission: 'manageProducts'},
  Customers: {section: 'Customers', permission: 'addCustomer'},
  Shifts: {section: 'Shifts', permission: 'runShift'},
  Promotions: {section: 'Promotions', permission: 'managePromotions'},
  Reports: {section: 'Reports', permission: 'viewReports'},
  Settings: {section: 'Settings', permission: 'manageSettings'},
};

/** Route names: `ROUTES.Orders` is `'Orders'`. */
export const ROUTES = Object.fromEntries(
  Object.keys(ROUTE_DEFINITIONS).map(name => [name, name]),
);

/** The rail's items, in order. */
export const SECTION_ICONS = {
  Register: LayoutGrid,
  Orders: ReceiptText,
  Inventory: Package,
  Customers: Users,
  Shifts: Wallet,
  Promotions: TicketPercent,
  Reports: ChartLine,
  Settings,
};
