import {useIsFocused} from '@react-navigation/native';
import {Avatar} from 'common/Avatar';
import {Banner} from 'common/Badge';
import {Card, ValueRow} from 'common/Card';
import {Screen, ScreenBody, ScreenHeader} from 'common/Screen';
import {Column, Row} from 'common/Stack';
import {QueryState} from 'common/States';
import {Text} from 'common/Text';
import {InvoiceActions} from 'components/Receipt/InvoiceActions';
import {useServiceQuery} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useMemo} from 'react';
import {createInvoiceEmailDraft} from 'services/receipts/createReceipt';
import {OrderActions} from './OrderActions';
import {OrderHistoryCard} from './OrderHistoryCard';
import {OrderItemsCard} from './OrderItemsCard';
import {OrderStatusBadge} from './OrderStatusBadge';

function SummaryCard({order, onTrashed}) {
  const {t, formatMoney} = useLocalization();
  const {customer} = order;
  return (
    <Card gap={16}>
      <Row isWrapping justify="space-between">
        <Text variant="display">{formatMoney(order.total)}</Text>
        <Row testID="order-status">
          <OrderStatusBadge order={order} />
        </Row>
      </Row>
      {customer && (
        <Row gap={12}>
          <Avatar name={customer.name} />
          <Column isFlexible>
            <Text variant="label">{customer.name}</Text>
            <Text variant="caption" color="textSecondary">
              {customer.email || customer.phone || t('orders.customer')}
            </Text>
          </Column>
        </Row>
      )}
      {order.status === 'trashed' && (
        <Banner tone="warning" message={t('orders.trashedNotice')} />
      )}
      <OrderActions order={order} onTrashed={onTrashed} />
    </Card>
  );
}

function InvoiceCard({order}) {
  const {t, formatDate} = useLocalization();
  const {store} = useShop();
  const email = useMemo(
    () => createInvoiceEmailDraft(store, order),
    [store, order],
  );
  return (
    <Card title={t('orders.invoicePdf')}>
      {order.status === 'invoice' && (
        <ValueRow
          label={t('receipt.dueDate')}
          value={formatDate(order.dueDate)}
        />
      )}
      <InvoiceActions orderId={order.id} email={email} />
    </Card>
  );
}

export function OrderDetail({orderId, onSelect, onTrashed, onBack}) {
  const {t, formatMoment} = useLocalization();
  const query = useServiceQuery(
    'orders',
    'getOrder',
    {orderId},
    {enabled: useIsFocused()},
  );
  const {data} = query;
  return (
    <Screen>
      <ScreenHeader
        title={t('orders.orderTitle', {number: data?.printedNumber ?? ''})}
        subtitle={data && formatMoment(data)}
        onBack={onBack}
      />
      <QueryState query={query}>
        {order => (
          <ScreenBody>
            <SummaryCard order={order} onTrashed={onTrashed} />
            {order.status === 'invoice' && <InvoiceCard order={order} />}
            <OrderItemsCard order={order} />
            <OrderHistoryCard order={order} onSelect={onSelect} />
            {order.status !== 'invoice' && <InvoiceCard order={order} />}
          </ScreenBody>
        )}
      </QueryState>
    </Screen>
  );
}
