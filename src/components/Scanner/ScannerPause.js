import {createContext, useCallback, useContext, useEffect} from 'react';
import {Keyboard, View} from 'react-native';

/** Holds HardwareScanner's `setIsPaused`; a screen without one has nothing to pause. */
export const ScannerPauseContext = createContext(() => {});

/** Wraps a field on a screen with a HardwareScanner, which then leaves the focus to that field. */
export function ScannerPause(props) {
  const setIsPaused = useContext(ScannerPauseContext);
  // A field that is removed while it has the focus reports no blur.
  useEffect(() => () => setIsPaused(false), [setIsPaused]);
  return (
    <View
      onFocus={() => setIsPaused(true)}
      onBlur={() => setIsPaused(false)}
      {...props}
    />
  );
}

/** Returns a function that takes the focus back from a field that is done. */
export function useResumeScanner() {
  const setIsPaused = useContext(ScannerPauseContext);
  return useCallback(() => {
    Keyboard.dismiss();
    setIsPaused(false);
  }, [setIsPaused]);
}
