import {useRef, useState} from 'react';

/** Returns `[run, isRunning]`. `run` ignores calls until the async `callback` has settled, so a double tap acts once. */
export function useExclusiveCallback(callback) {
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await callback(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [run, isRunning];
}
