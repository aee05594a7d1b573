import {ListRow} from 'common/ListRow';
import {Column} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import {OrderStatusBadge} from './OrderStatusBadge';

function describeItems({t, formatNumber}, {firstItemName, lineCount}) {
  return lineCount > 1
    ? t('orders.itemAndMore', {
        name: firstItemName,
        count: formatNumber(lineCount - 1),
      })
    : firstItemName;
}

/** One result of listOrders, named by `customerName` or else its items. `momentFormat` formats its time. */
export function OrderRow({order, customerName, momentFormat, ...rowProps}) {
  const localizer = useLocalization();
  const {formatMoment, formatMoney} = localizer;
  const description = customerName ?? describeItems(localizer, order);
  return (
    <ListRow
      testID={`order-${order.printedNumber}`}
      title={`${order.printedNumber} · ${description}`}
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
