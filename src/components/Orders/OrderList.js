import {useIsFocused, useNavigation} from '@react-navigation/native';
import {addDays, getLocalDate} from '@tillwell/core';
import {IconButton} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {SearchField} from 'common/forms';
import {QueryList} from 'common/QueryList';
import {ScreenHeader} from 'common/Screen';
import {Column} from 'common/Stack';
import {EmptyState} from 'common/States';
import {Text} from 'common/Text';
import {showToast} from 'common/toasts';
import {ScanDialog} from 'components/Scanner/ScanDialog';
import {useDebouncedValue} from 'hooks/useDebouncedValue';
import {useErrorToast} from 'hooks/useErrorToast';
import {usePagedServiceQuery} from 'hooks/useService';
import {useServices} from 'hooks/useServices';
import {useToday} from 'hooks/useShop';
import {useLocalization} from 'localization';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useLayout} from 'theme';
import {NO_FILTERS, OrderFilters} from './OrderFilters';
import {OrderRow} from './OrderRow';

/** A search may pass over every order, so a scanner's burst of keys must not queue one each. */
const SEARCH_DELAY_MS = 150;

function DayHeading({date}) {
  const {t, formatDate} = useLocalization();
  const today = useToday();
  const relativeNames = {
    [today]: t('orders.today'),
    [addDays(today, -1)]: t('orders.yesterday'),
  };
  return (
    <Text variant="label" color="textSecondary" style={styles.dayHeading}>
      {relativeNames[date] ?? formatDate(date)}
    </Text>
  );
}

function ScanReceiptButton({onSelect}) {
  const {t} = useLocalization();
  const showError = useErrorToast();
  const {orders} = useServices();
  const {openDialog} = useDialogs();

  async function scanReceipt() {
    const code = await openDialog(ScanDialog, {title: t('orders.scanReceipt')});
    const orderId = code && (await orders.findOrderByReceiptCode({code}));
    if (orderId) {
      onSelect(orderId);
    } else if (code) {
      showToast(t('orders.unknownReceipt'), {isError: true});
    }
  }

  return (
    <IconButton
      icon={ScanBarcode}
      label={t('orders.scanReceipt')}
      onPress={() => scanReceipt().catch(showError)}
    />
  );
}

function EmptyOrderList({isFiltered, onClear}) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  return isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('common.noResultsTitle')}
      message={t('orders.noResultsMessage')}
      action={{title: t('orders.showAll'), onPress: onClear}}
    />
  ) : (
    <EmptyState
      icon={ReceiptText}
      title={t('orders.emptyTitle')}
      message={t('orders.emptyMessage')}
      action={{
        title: t('orders.openRegister'),
        onPress: () => navigation.popToTop(),
      }}
    />
  );
}

export function prefetchOrders({prefetchPagedQuery, prefetchQuery}) {
  prefetchPagedQuery('orders', 'listOrders', {search: '', ...NO_FILTERS});
  for (const table of ['locations', 'users']) {
    prefetchQuery('records', 'listRecords', {table});
    prefetchQuery('records', 'listRecords', {table, isArchived: true});
  }
}

/** With `customerId` it lists that customer's orders only. */
export function OrderList({customerId, selectedId, onSelect}) {
  const {t} = useLocalization();
  const {goBack} = useNavigation();
  const {gutter, isPhone} = useLayout();
  const [typedSearch, setTypedSearch] = useState('');
  const search = useDebouncedValue(typedSearch, SEARCH_DELAY_MS);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  const query = usePagedServiceQuery(
    'orders',
    'listOrders',
    {search, customerId, ...filters},
    {enabled: useIsFocused()},
  );
  const hasFilters = Object.values(filters).some(Boolean);

  function clearFilters() {
    setTypedSearch('');
    setFilters(NO_FILTERS);
  }

  function renderOrder({item: order, index}) {
    const date = getLocalDate(order);
    const previousOrder = query.data[index - 1];
    const isFirstOfDay = !previousOrder || getLocalDate(previousOrder) !== date;
    return (
      <>
        {isFirstOfDay && <DayHeading date={date} />}
        <OrderRow
          order={order}
          customerName={order.customerName}
          momentFormat="time"
          isSelected={order.id === selectedId}
          onPress={() => onSelect(order.id)}
        />
      </>
    );
  }

  return (
    <>
      <ScreenHeader
        title={t('navigation.Orders')}
        subtitle={customerId && query.data?.[0]?.customerName}
        onBack={customerId && goBack}>
        {isPhone && (
          <IconButton
            icon={ListFilter}
            label={t('orders.filters')}
            aria-expanded={areFiltersOpen}
            variant={hasFilters ? 'primary' : 'secondary'}
            onPress={() => setAreFiltersOpen(!areFiltersOpen)}
          />
        )}
        <ScanReceiptButton onSelect={onSelect} />
      </ScreenHeader>
      <Column gap={8} style={[styles.toolbar, {paddingHorizontal: gutter}]}>
        <SearchField
          label={t('orders.search')}
          value={typedSearch}
          onChange={setTypedSearch}
        />
        {(!isPhone || areFiltersOpen) && (
          <OrderFilters filters={filters} onChange={setFilters} />
        )}
      </Column>
      <QueryList
        key={JSON.stringify([search, filters])}
        query={query}
        extraData={selectedId}
        renderItem={renderOrder}
        emptyState={
          <EmptyOrderList
            isFiltered={hasFilters || search !== ''}
            onClear={clearFilters}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingBottom: 4},
  dayHeading: {paddingHorizontal: 12, paddingTop: 12, paddingBottom: 4},
});
