import {useIsFocused, useNavigation} from '@react-navigation/native';
import {Button} from 'common/Button';
import {Card, Divider, ValueRow} from 'common/Card';
import {Column} from 'common/Stack';
import {QueryState} from 'common/States';
import {Text} from 'common/Text';
import {useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import {ROUTES} from 'navigation/routes';
import {StyleSheet} from 'react-native';
import {OrderRow} from './OrderRow';

function OrderTotals({summary: {orderCount, spentAmount, openAmount}}) {
  const {t, formatMoney, formatNumber} = useLocalization();
  return (
    <Column gap={6}>
      <ValueRow
        label={t('orders.orderCount')}
        value={formatNumber(orderCount)}
      />
      <ValueRow label={t('orders.spent')} value={formatMoney(spentAmount)} />
      {openAmount > 0 && (
        <ValueRow
          label={t('orders.openInvoices')}
          value={formatMoney(openAmount)}
          color="warning"
        />
      )}
    </Column>
  );
}

/** A card with a customer's totals and latest orders; the Orders screen pages through the rest. */
export function CustomerOrders({customerId}) {
  const {t} = useLocalization();
  const {navigate} = useNavigation();
  const query = useServiceQuery(
    'orders',
    'getCustomerSummary',
    {customerId},
    {enabled: useIsFocused()},
  );

  const renderSummary = summary => (
    <>
      <OrderTotals summary={summary} />
      <Divider />
      <Column style={styles.rows}>
        {summary.latestOrders.map(order => (
          <OrderRow
            key={order.id}
            order={order}
            momentFormat="dateTime"
            onPress={() =>
              navigate(ROUTES.Orders, {customerId, selectedId: order.id})
            }
          />
        ))}
      </Column>
      {summary.orderCount > summary.latestOrders.length && (
        <Button
          variant="subtle"
          title={t('orders.showAll')}
          onPress={() => navigate(ROUTES.Orders, {customerId})}
        />
      )}
    </>
  );

  return (
    <Card title={t('navigation.Orders')}>
      <QueryState query={query}>
        {summary =>
          summary.orderCount > 0 ? (
            renderSummary(summary)
          ) : (
            <Text color="textSecondary">{t('orders.noCustomerOrders')}</Text>
          )
        }
      </QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({rows: {marginHorizontal: -12}});
