import {useNavigation} from '@react-navigation/native';
import {Button} from 'common/Button';
import {Card} from 'common/Card';
import {Icon} from 'common/Icon';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {ROUTES} from 'navigation/routes';
import {View} from 'react-native';
import {getPaymentRows, getRefundLineLabel} from 'services/orders/amountRows';
import {createStyles, RADIUS} from 'theme';
import {AmountRows} from './OrderItemsCard';

/** `notes` are lines of text, and `links` are Button props. */
function HistoryEntry({icon, title, event, notes = [], links = []}) {
  const localizer = useLocalization();
  const styles = useStyles();
  const origin = [
    localizer.formatMoment(event),
    event.userName,
    event.location?.name,
  ];
  return (
    <Row gap={12} align="flex-start">
      <View style={styles.marker}>
        <Icon icon={icon} size={18} />
      </View>
      <Column isFlexible gap={4}>
        <Column>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {origin.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {notes.filter(Boolean).map((note, index) => (
          <Text key={index}>{note}</Text>
        ))}
        <AmountRows rows={getPaymentRows(localizer, event.payments ?? [])} />
        <Row isWrapping gap={0} style={styles.links}>
          {links.filter(Boolean).map(link => (
            <Button key={link.title} variant="link" {...link} />
          ))}
        </Row>
      </Column>
    </Row>
  );
}

function describeReason({t}, {reason}) {
  return reason && t('orders.reasonNote', {reason});
}

/** The order's payments and refunds, in the order in which they happened. */
export function OrderHistoryCard({order, onSelect}) {
  const localizer = useLocalization();
  const {t, formatMoney} = localizer;
  const {navigate} = useNavigation();
  const {settlements, refunds, trashRecord} = order;
  const createOrderLink = otherOrder =>
    otherOrder && {
      title: t('orders.openOrder', {number: otherOrder.printedNumber}),
      onPress: () => onSelect(otherOrder.id),
    };

  return (
    <Card title={t('orders.history')} gap={16}>
      {order.dueDate && (
        <HistoryEntry
          icon={FileText}
          title={t('orders.events.invoice')}
          event={order}
        />
      )}
      {settlements.map((settlement, index) => (
        <HistoryEntry
          key={settlement.id}
          icon={Check}
          title={t(
            index === 0 ? 'orders.events.paid' : 'orders.events.paidAgain',
          )}
          event={settlement}
          links={[createOrderLink(order.exchangeSource)]}
        />
      ))}
      {refunds.map(refund => (
        <HistoryEntry
          key={refund.id}
          icon={refund.exchangeOrderId ? ArrowLeftRight : Undo2}
          title={t(
            refund.exchangeOrderId
              ? 'orders.events.exchange'
              : 'orders.events.refund',
            {amount: formatMoney(refund.total)},
          )}
          event={refund}
          notes={[
            ...refund.lines.map(line => getRefundLineLabel(localizer, line)),
            describeReason(localizer, refund),
          ]}
          links={[
            {
              title: t('orders.showReceipt'),
              onPress: () =>
                navigate(ROUTES.Receipt, {
                  orderId: order.id,
                  refundId: refund.id,
                }),
            },
            createOrderLink(refund.exchangeOrder),
          ]}
        />
      ))}
      {trashRecord && (
        <HistoryEntry
          icon={Trash2}
          title={t('orders.events.trash')}
          event={trashRecord}
          notes={[describeReason(localizer, trashRecord)]}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.background,
  },
  links: {marginLeft: -8},
}));
