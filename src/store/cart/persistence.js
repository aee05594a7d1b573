import {createReferenceRequest} from './references';
import {cartRefreshed, cartSlice, INITIAL_CART_STATE} from './slice';

const PREFERENCE_KEY = 'cart';

export function saveCartState({preferences}, {sale, invoiceDraftsById}) {
  return preferences.setPreference(
    PREFERENCE_KEY,
    {sale, invoiceDraftsById},
    {isSilent: true},
  );
}

/** Returns the stored cart, brought up to date, so one that became an order before a crash is dropped. */
export async function loadCartState({preferences, sales}) {
  const state = {
    ...INITIAL_CART_STATE,
    ...(await preferences.getPreference(PREFERENCE_KEY)),
  };
  const references = await sales.getCartReferences(
    createReferenceRequest(state.sale),
  );
  return cartSlice.reducer(state, cartRefreshed(references));
}
