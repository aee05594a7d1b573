import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectLastAddition} from 'store/cart/slice';

/** Returns the cart's latest `{lineId, qty}` addition since the component mounted, or null. */
export function useNewAddition() {
  const addition = useSelector(selectLastAddition);
  const [initialAddition] = useState(addition);
  return addition === initialAddition ? null : addition;
}
