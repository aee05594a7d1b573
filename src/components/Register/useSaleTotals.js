import {useShop} from 'hooks/useShop';
import {useSelector} from 'react-redux';
import {selectSaleTotals} from 'store/cart/checkout';

export function useSaleTotals() {
  const {store} = useShop();
  return useSelector(state => selectSaleTotals(state, store));
}
