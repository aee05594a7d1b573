import {useRef, useState} from 'react';
import {useServiceMutation} from './useService';

/**
 * For a long service method that takes `onProgress`. `run(params)` resolves with
 * the result, or with undefined after a failure or while a run is pending.
 */
export function useProgressMutation(service, method, options) {
  const {mutateAsync, ...mutation} = useServiceMutation(service, method, {
    gcTime: 0,
    ...options,
  });
  const [progress, setProgress] = useState(0);
  const isRunningRef = useRef(false);

  async function run(params) {
    if (isRunningRef.current) {
      return undefined;
    }
    isRunningRef.current = true;
    setProgress(0);
    try {
      return await mutateAsync({
        ...params,
        // Whole percents keep a run to 100 renders.
        onProgress: value => setProgress(Math.floor(value * 100) / 100),
      });
    } catch {
      // The failure is in `mutation.error`.
      return undefined;
    } finally {
      isRunningRef.current = false;
    }
  }

  return {...mutation, progress, run};
}
