import {useNavigation} from '@react-navigation/native';
import {Button} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {Row} from 'common/Stack';
import {usePermission} from 'hooks/useShop';
import {useLocalization} from 'localization';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {ROUTES} from 'navigation/routes';
import {StyleSheet} from 'react-native';
import {TrashDialog} from './TrashDialog';

const REFUNDABLE_STATUSES = ['paid', 'partially_refunded'];

/** Shows only what the order's status and the user's role allow. */
export function OrderActions({order, onTrashed}) {
  const {t} = useLocalization();
  const {navigate} = useNavigation();
  const {openDialog} = useDialogs();
  const {id: orderId, status} = order;
  const canRefund =
    usePermission('refund') && REFUNDABLE_STATUSES.includes(status);
  const canTrash = usePermission('trashOrder') && status !== 'trashed';

  async function trashOrder() {
    if (await openDialog(TrashDialog, {order})) {
      onTrashed();
    }
  }

  const buttons = [
    status === 'invoice' && {
      title: t('orders.takePayment'),
      icon: Banknote,
      variant: 'primary',
      onPress: () => navigate(ROUTES.Payment, {orderId}),
    },
    canRefund && {
      title: t('orders.refund'),
      icon: Undo2,
      variant: 'primary',
      onPress: () => navigate(ROUTES.Refund, {orderId}),
    },
    canRefund && {
      title: t('orders.exchange'),
      icon: ArrowLeftRight,
      onPress: () => navigate(ROUTES.Refund, {orderId, isExchange: true}),
    },
    order.settlements.length > 0 && {
      title: t('orders.resendReceipt'),
      icon: ReceiptText,
      onPress: () => navigate(ROUTES.Receipt, {orderId}),
    },
    canTrash && {
      title: t('common.delete'),
      icon: Trash2,
      variant: 'dangerOutline',
      onPress: trashOrder,
    },
  ].filter(Boolean);

  return (
    <Row isWrapping>
      {buttons.map(button => (
        <Button key={button.title} style={styles.button} {...button} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
