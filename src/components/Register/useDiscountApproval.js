import {useApproval} from 'components/Login/useApproval';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useStore} from 'react-redux';
import {
  createDiscountApproval,
  needsDiscountApproval,
} from 'store/cart/checkout';
import {cartSlice, discountsApproved, selectSale} from 'store/cart/slice';

/**
 * Returns `approveDiscounts(action)`. It resolves with true once the cart's
 * discounts, as the optional cart `action` would leave them, are within the
 * limit or approved. Only then is `action` dispatched.
 */
export function useDiscountApproval() {
  const {t, formatPercent} = useLocalization();
  const {store} = useShop();
  const reduxStore = useStore();
  const requestApproval = useApproval();

  return async function approveDiscounts(action) {
    const state = reduxStore.getState();
    const sale = action
      ? cartSlice.reducer(cartSlice.selectSlice(state), action).sale
      : selectSale(state);
    if (needsDiscountApproval(sale, store)) {
      const approverId = await requestApproval(
        'approveDiscount',
        t('register.discountReason', {
          limit: formatPercent(store.discountLimit),
        }),
      );
      if (!approverId) {
        return false;
      }
      reduxStore.dispatch(
        discountsApproved(createDiscountApproval(sale, approverId)),
      );
    }
    if (action) {
      reduxStore.dispatch(action);
    }
    return true;
  };
}
