import {INITIAL_FILTER} from 'components/Register/ProductGrid';
import {useServicePrefetch} from 'hooks/useService';
import {useDispatch} from 'react-redux';
import {signedIn} from 'store/session/slice';

/** Returns `signIn(actorId)` for a verified user. It first loads what the Register shows, which then renders once. */
export function useSignIn() {
  const dispatch = useDispatch();
  const {prefetchQuery, prefetchPagedQuery} = useServicePrefetch();
  return async function signIn(actorId) {
    await Promise.all([
      prefetchQuery('shop', 'getShop', {actorId}),
      prefetchQuery('records', 'listRecords', {actorId, table: 'categories'}),
      prefetchPagedQuery('products', 'searchProducts', {
        actorId,
        ...INITIAL_FILTER,
      }),
    ]);
    dispatch(signedIn(actorId));
  };
}
