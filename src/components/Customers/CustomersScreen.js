import {useDialogs} from 'common/dialogs/context';
import {ScreenBody} from 'common/Screen';
import {CustomerOrders} from 'components/Orders/CustomerOrders';
import {ContactCard} from 'components/Records/ContactCard';
import {ContactRow} from 'components/Records/ContactRow';
import {RecordDetail} from 'components/Records/RecordDetail';
import {createRecordSource} from 'components/Records/RecordList';
import {RecordListDetail} from 'components/Records/RecordListDetail';
import {useServiceQuery} from 'hooks/useService';
import {usePermission} from 'hooks/useShop';
import {useLocalization} from 'localization';
import Users from 'lucide-react-native/icons/users';
import {CustomerFormDialog} from './CustomerFormDialog';

function CustomerDetail({id}) {
  const {openDialog} = useDialogs();
  const canEdit = usePermission('editCustomers');
  const query = useServiceQuery('records', 'getRecord', {
    table: 'customers',
    id,
  });
  return (
    <RecordDetail
      table="customers"
      query={query}
      onEdit={
        canEdit ? record => openDialog(CustomerFormDialog, {record}) : null
      }>
      {customer => (
        <ScreenBody>
          <ContactCard record={customer} />
          <CustomerOrders customerId={id} />
        </ScreenBody>
      )}
    </RecordDetail>
  );
}

export function CustomersScreen() {
  const {t} = useLocalization();
  return (
    <RecordListDetail
      title={t('customers.title')}
      isImportable
      textKey="customers"
      icon={Users}
      source={createRecordSource('customers')}
      hasArchive={usePermission('editCustomers')}
      RecordRow={ContactRow}
      Detail={CustomerDetail}
      AddDialog={CustomerFormDialog}
    />
  );
}
