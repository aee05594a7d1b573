import {Button} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import {ParkedSalesDialog} from './ParkedSalesDialog';

/** Shows only while a sale is parked. */
export function ParkedSalesButton() {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const count = useServiceQuery('parkedSales', 'listParkedSales').data?.length;
  return count > 0 ? (
    <Button
      icon={CirclePause}
      title={t('register.parkedCount', {count})}
      onPress={() => openDialog(ParkedSalesDialog)}
    />
  ) : null;
}
