import {useState} from 'react';
import {useExclusiveCallback} from './useExclusiveCallback';
import {useServiceMutation} from './useService';

/** For a long service method that takes `onProgress`. Adds `progress`, and `run(params)`, which acts once on a double tap. */
export function useProgressMutation(service, method, options) {
  const {mutateAsync, ...mutation} = useServiceMutation(service, method, {
    gcTime: 0,
    ...options,
  });
  const [progress, setProgress] = useState(0);
  // Whole percents keep a run to 100 renders.
  const onProgress = value => setProgress(Math.floor(value * 100) / 100);

  const [run] = useExclusiveCallback(params => {
    setProgress(0);
    // A failure reaches the screen as `mutation.error`.
    return Promise.allSettled([mutateAsync({...params, onProgress})]);
  });

  return {...mutation, progress, run};
}
