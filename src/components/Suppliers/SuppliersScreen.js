import {useDialogs} from 'common/dialogs/context';
import {ProductFormDialog} from 'components/Inventory/ProductFormDialog';
import {ProductRow} from 'components/Inventory/ProductRow';
import {ContactCard} from 'components/Records/ContactCard';
import {ContactRow} from 'components/Records/ContactRow';
import {ListCardBody} from 'components/Records/ListCardBody';
import {RecordDetail} from 'components/Records/RecordDetail';
import {createRecordSource} from 'components/Records/RecordList';
import {RecordListDetail} from 'components/Records/RecordListDetail';
import {usePagedServiceQuery, useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import Factory from 'lucide-react-native/icons/factory';
import {SupplierFormDialog} from './SupplierFormDialog';

function SupplierDetail({id}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const query = useServiceQuery('records', 'getRecord', {
    table: 'suppliers',
    id,
  });
  const productsQuery = usePagedServiceQuery('products', 'searchProducts', {
    supplierId: id,
  });
  return (
    <RecordDetail
      table="suppliers"
      query={query}
      onEdit={record => openDialog(SupplierFormDialog, {record})}>
      {supplier => (
        <ListCardBody
          title={t('suppliers.products')}
          emptyText={t('suppliers.noProducts')}
          query={productsQuery}
          renderRow={product => (
            <ProductRow
              product={product}
              onPress={() =>
                openDialog(ProductFormDialog, {productId: product.id})
              }
            />
          )}>
          <ContactCard record={supplier} />
        </ListCardBody>
      )}
    </RecordDetail>
  );
}

export function SuppliersScreen({navigation}) {
  const {t} = useLocalization();
  return (
    <RecordListDetail
      title={t('suppliers.title')}
      isImportable
      textKey="suppliers"
      icon={Factory}
      source={createRecordSource('suppliers')}
      RecordRow={ContactRow}
      Detail={SupplierDetail}
      AddDialog={SupplierFormDialog}
      onBack={navigation.goBack}
    />
  );
}
