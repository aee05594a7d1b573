import {useRef, useState} from 'react';

/** Returns a function that ignores calls until the async `callback` has settled, so a double tap acts once. */
export function useCallGuard(callback) {
  const isRunningRef = useRef(false);
  return async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await callback(...args);
    } finally {
      isRunningRef.current = false;
    }
  };
}

/** Returns `[run, isRunning]`: useCallGuard's function, with a state that renders the component. */
export function useExclusiveCallback(callback) {
  const [isRunning, setIsRunning] = useState(false);
  const run = useCallGuard(async (...args) => {
    setIsRunning(true);
    try {
      await callback(...args);
    } finally {
      setIsRunning(false);
    }
  });
  return [run, isRunning];
}
