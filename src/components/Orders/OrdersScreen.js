import {ListDetail, useSelection} from 'common/ListDetail';
import {EmptyState} from 'common/States';
import {useLocalization} from 'localization';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {OrderDetail} from './OrderDetail';
import {OrderList} from './OrderList';

export function OrdersScreen({route}) {
  const {t} = useLocalization();
  const {selectedId, select, clearSelection, onBack} = useSelection();
  return (
    <ListDetail
      list={
        <OrderList
          customerId={route.params?.customerId}
          selectedId={selectedId}
          onSelect={select}
        />
      }
      detail={
        selectedId && (
          <OrderDetail
            key={selectedId}
            orderId={selectedId}
            onSelect={select}
            onTrashed={clearSelection}
            onBack={onBack}
          />
        )
      }
      placeholder={
        <EmptyState
          icon={ReceiptText}
          title={t('orders.placeholderTitle')}
          message={t('orders.placeholderMessage')}
        />
      }
    />
  );
}
