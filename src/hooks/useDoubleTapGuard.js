import {useEffect, useState} from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * True just after mounting. It disables a button that appears where the button
 * that opened it was, so the second half of a double tap does not press it.
 */
export function useDoubleTapGuard() {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isGuarded;
}
