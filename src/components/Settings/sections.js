import {BackupSettings} from 'components/Backup/BackupSettings';
import {ExportSettings} from 'components/Export/ExportSettings';
import {ImportSettings} from 'components/Import/ImportSettings';
import {MailSettings} from 'components/Mail/MailSettings';
import {PrinterSettings} from 'components/Printers/PrinterSettings';
import {SyncSettings} from 'components/Sync/SyncSettings';
import Coins from 'lucide-react-native/icons/coins';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import {AboutSettings} from './AboutSettings';
import {AppearanceSettings} from './AppearanceSettings';
import {DeviceSettings} from './DeviceSettings';
import {LocationSettings} from './LocationSettings';
import {MoneySettings} from './MoneySettings';
import {ReceiptSettings} from './ReceiptSettings';
import {ShopSettings} from './ShopSettings';
import {UserSettings} from './UserSettings';

/** The panes of Settings, in order. A pane is a fragment of Cards, unless it `hasList` and scrolls by itself. */
export const SECTIONS = [
  {id: 'shop', group: 'shop', icon: Store, Pane: ShopSettings},
  {id: 'money', group: 'shop', icon: Coins, Pane: MoneySettings},
  {id: 'receipts', group: 'shop', icon: ReceiptText, Pane: ReceiptSettings},
  {id: 'appearance', group: 'shop', icon: Palette, Pane: AppearanceSettings},
  {id: 'users', group: 'shop', icon: Users, Pane: UserSettings, hasList: true},
  {
    id: 'locations',
    group: 'shop',
    icon: MapPin,
    Pane: LocationSettings,
    hasList: true,
  },
  {id: 'device', group: 'device', icon: Languages, Pane: DeviceSettings},
  {id: 'printer', group: 'device', icon: Printer, Pane: PrinterSettings},
  {id: 'mail', group: 'device', icon: Mail, Pane: MailSettings},
  {id: 'sync', group: 'device', icon: RefreshCw, Pane: SyncSettings},
  {id: 'import', group: 'data', icon: FileDown, Pane: ImportSettings},
  {id: 'export', group: 'data', icon: FileUp, Pane: ExportSettings},
  {id: 'backup', group: 'data', icon: DatabaseBackup, Pane: BackupSettings},
  {id: 'about', group: 'data', icon: Info, Pane: AboutSettings},
];
