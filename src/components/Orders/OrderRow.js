import {ListRow} from 'common/ListRow';
import {Column} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import {OrderStatusBadge} from './OrderStatusBadge';

/** One result of listOrders. `momentFormat` names the format of its time. */
export function OrderRow({order, title, momentFormat, ...rowProps}) {
  const {formatMoment, formatMoney} = useLocalization();
  return (
    <ListRow
      testID={`order-${order.printedNumber}`}
      title={title}
      subtitle={[formatMoment(order, momentFormat), order.userName]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Column align="flex-end" gap={2}>
          <Text weight="SemiBold">{formatMoney(order.total)}</Text>
          <OrderStatusBadge order={order} />
        </Column>
      }
      {...rowProps}
    />
  );
}
