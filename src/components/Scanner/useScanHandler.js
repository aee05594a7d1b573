import {useNavigation} from '@react-navigation/native';
import {useDialogs} from 'common/dialogs/context';
import {MenuDialog} from 'common/dialogs/MenuDialog';
import {ProductFormDialog} from 'components/Inventory/ProductFormDialog';
import {useApproval} from 'components/Login/useApproval';
import {openOverRegister} from 'components/Register/openOverRegister';
import {useAddProduct} from 'components/Register/useAddProduct';
import {useErrorToast} from 'hooks/useErrorToast';
import {useServices} from 'hooks/useServices';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {ROUTES} from 'navigation/routes';

/** EAN-8, UPC-A, EAN-13 and ITF-14. */
const RETAIL_BARCODE_PATTERN = /^(\d{8}|\d{12,14})$/;

function useProductDialogs() {
  const {t, formatMoney} = useLocalization();
  const {openDialog} = useDialogs();
  const {products} = useServices();
  const {user} = useShop();
  const requestApproval = useApproval();

  const chooseProduct = matches =>
    openDialog(MenuDialog, {
      title: t('scanner.chooseProduct'),
      options: matches.map(({id, name, price, sku}) => ({
        value: id,
        label: name,
        description: [price !== null && formatMoney(price), sku]
          .filter(Boolean)
          .join(' · '),
      })),
    }).then(id => matches.find(product => product.id === id));

  async function createProduct(barcode) {
    const actorId = await requestApproval(
      'manageProducts',
      t('scanner.unknownCode', {code: barcode}),
    );
    const id =
      actorId &&
      (await openDialog(ProductFormDialog, {
        actorId,
        defaultValues: {barcode},
      }));
    return (
      id && (await products.getProductsByIds({actorId: user.id, ids: [id]}))[0]
    );
  }

  return {chooseProduct, createProduct};
}

/**
 * Returns `handleScan(code, {isSearch})`, which adds the code's product, opens
 * its receipt's order, or creates a product. It resolves with false for search
 * text that is no code.
 */
export function useScanHandler() {
  const {orders, products} = useServices();
  const {user} = useShop();
  const navigation = useNavigation();
  const addProduct = useAddProduct();
  const showError = useErrorToast();
  const {chooseProduct, createProduct} = useProductDialogs();

  async function addIfChosen(product) {
    if (product) {
      await addProduct(product);
    }
  }

  async function handleCode(code, isSearch) {
    const request = {actorId: user.id, code};
    const matches = await products.findProductsByCode(request);
    if (matches.length > 0) {
      await addIfChosen(
        matches.length === 1 ? matches[0] : await chooseProduct(matches),
      );
      return true;
    }
    const orderId = await orders.findOrderByReceiptCode(request);
    if (orderId) {
      openOverRegister(navigation, ROUTES.Orders, {selectedId: orderId});
      return true;
    }
    if (isSearch && !RETAIL_BARCODE_PATTERN.test(code)) {
      return false;
    }
    await addIfChosen(await createProduct(code));
    return true;
  }

  return async (text, {isSearch = false} = {}) =>
    text.trim() !== '' && handleCode(text.trim(), isSearch).catch(showError);
}
