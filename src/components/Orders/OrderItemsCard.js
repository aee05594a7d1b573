import {Button} from 'common/Button';
import {Card, Divider, ValueRow} from 'common/Card';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import {useState} from 'react';
import {
  getLineAmount,
  getLineDiscountLabel,
  getTotalRows,
} from 'services/orders/amountRows';

const LINE_PAGE_SIZE = 50;

/** Draws the `{label, amount}` rows of services/orders/amountRows. */
export function AmountRows({rows}) {
  const {formatMoney} = useLocalization();
  return rows.map(({label, amount}, index) => (
    <ValueRow key={index} label={label} value={formatMoney(amount)} />
  ));
}

function OrderLine({line}) {
  const localizer = useLocalization();
  const {t, formatMoney, formatNumber} = localizer;
  const {qty, unitPrice, lineDiscount, refundedQty} = line;
  return (
    <Row gap={16} align="flex-start">
      <Column isFlexible>
        <Text variant="label">{line.nameSnapshot}</Text>
        <Text variant="caption" color="textSecondary">
          {formatNumber(qty)} × {formatMoney(unitPrice)}
          {lineDiscount > 0 && (
            <Text variant="caption" color="success">
              {' · '}
              {getLineDiscountLabel(localizer, line)} (
              {formatMoney(-lineDiscount)})
            </Text>
          )}
          {refundedQty > 0 && (
            <Text variant="caption" weight="Medium" color="warning">
              {' · '}
              {t('orders.refundedQty', {qty: formatNumber(refundedQty)})}
            </Text>
          )}
        </Text>
      </Column>
      <Text weight="SemiBold">{formatMoney(getLineAmount(line))}</Text>
    </Row>
  );
}

export function OrderItemsCard({order}) {
  const localizer = useLocalization();
  const {t, formatMoney} = localizer;
  const [visibleCount, setVisibleCount] = useState(LINE_PAGE_SIZE);
  const {beforeTotal, afterTotal} = getTotalRows(localizer, order);
  return (
    <Card title={t('orders.items')}>
      {order.lines.slice(0, visibleCount).map(line => (
        <OrderLine key={line.id} line={line} />
      ))}
      {order.lines.length > visibleCount && (
        <Button
          variant="subtle"
          title={t('orders.showMore')}
          onPress={() => setVisibleCount(visibleCount + LINE_PAGE_SIZE)}
        />
      )}
      <Divider />
      <Column gap={6}>
        <AmountRows rows={beforeTotal} />
        <ValueRow
          isStrong
          label={t('common.total')}
          value={formatMoney(order.total)}
        />
        <AmountRows rows={afterTotal} />
      </Column>
    </Card>
  );
}
