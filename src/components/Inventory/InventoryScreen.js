import {useDialogs} from 'common/dialogs/context';
import {ListDetail, useSelection} from 'common/ListDetail';
import {Screen} from 'common/Screen';
import {showToast} from 'common/toasts';
import {RecordPlaceholder} from 'components/Records/RecordListDetail';
import {useLocalization} from 'localization';
import Package from 'lucide-react-native/icons/package';
import {useCallback} from 'react';
import {useLayout} from 'theme';
import {InventoryHeader} from './InventoryHeader';
import {ProductDetail} from './ProductDetail';
import {ProductFormDialog} from './ProductFormDialog';
import {ProductList} from './ProductList';

export function InventoryScreen() {
  const {t} = useLocalization();
  const {isWide} = useLayout();
  const {openDialog} = useDialogs();
  const {selectedId, select} = useSelection();

  const addProduct = useCallback(
    async defaultValues => {
      const productId = await openDialog(ProductFormDialog, {defaultValues});
      // A narrow window stays on the list, ready for the next product.
      if (productId && isWide) {
        select(productId);
      } else if (productId) {
        showToast(t('common.saved'));
      }
    },
    [isWide, openDialog, select, t],
  );

  const header = <InventoryHeader onAdd={addProduct} />;
  return (
    <Screen>
      {isWide && header}
      <ListDetail
        listWidth={480}
        list={
          <>
            {!isWide && header}
            <ProductList
              selectedId={selectedId}
              onSelect={select}
              onAdd={addProduct}
            />
          </>
        }
        detail={
          selectedId && <ProductDetail key={selectedId} id={selectedId} />
        }
        placeholder={<RecordPlaceholder textKey="inventory" icon={Package} />}
      />
    </Screen>
  );
}
