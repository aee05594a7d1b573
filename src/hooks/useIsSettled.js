import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

const QUIET_PERIOD_MS = 200;

/** Turns true once no query has changed for a moment after mounting. Content outside the viewport waits for it. */
export function useIsSettled() {
  const queryCache = useQueryClient().getQueryCache();
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    if (isSettled) {
      return;
    }
    let timeoutId;
    function restartTimeout() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => setIsSettled(true), QUIET_PERIOD_MS);
    }
    restartTimeout();
    const unsubscribe = queryCache.subscribe(restartTimeout);
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [isSettled, queryCache]);

  return isSettled;
}
