import {BackupSettings} from 'components/Backup/BackupSettings';
import {ExportSettings} from 'components/Export/ExportSettings';
import {ImportSettings} from 'components/Import/ImportSettings';
import {MailSettings} from 'components/Mail/MailSettings';
import {PrinterSettings} from 'components/Printers/PrinterSettings';
import {SyncSettings} from 'components/Sync/SyncSettings';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

/** The panes of Settings, in order. A pane is a fragment of Cards, unless it `hasList` and scrolls by itself. */
export const SECTIONS = [
  {id: 'printer', group: 'device', icon: Printer, Pane: PrinterSettings},
  {id: 'mail', group: 'device', icon: Mail, Pane: MailSettings},
  {id: 'sync', group: 'device', icon: RefreshCw, Pane: SyncSettings},
  {id: 'import', group: 'data', icon: FileDown, Pane: ImportSettings},
  {id: 'export', group: 'data', icon: FileUp, Pane: ExportSettings},
  {id: 'backup', group: 'data', icon: DatabaseBackup, Pane: BackupSettings},
];
