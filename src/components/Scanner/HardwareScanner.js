import {useIsFocused} from '@react-navigation/native';
import {useIsDialogOpen} from 'common/dialogs/context';
import {useLocalization} from 'localization';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {ScannerPauseContext} from './ScannerPause';
import {useScanHandler} from './useScanHandler';

// Long enough for the field that took the focus to pause the scanner.
const REFOCUS_DELAY_MS = 50;

/** The input is uncontrolled, as a scanner types faster than React renders. */
function ScannerInput() {
  const {t} = useLocalization();
  const handleScan = useScanHandler();
  const inputRef = useRef(null);
  const timeoutRef = useRef(null);
  const lastKeyRef = useRef(null);

  function scheduleFocus() {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(
      () => inputRef.current?.focus(),
      REFOCUS_DELAY_MS,
    );
  }

  useEffect(() => {
    scheduleFocus();
    return () => clearTimeout(timeoutRef.current);
  }, []);

  function submitCode({nativeEvent: {text}}) {
    inputRef.current.clear();
    handleScan(text);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('scanner.input')}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      onKeyPress={({nativeEvent}) => {
        lastKeyRef.current = nativeEvent.key;
      }}
      // Tab may move on, or a keyboard user could never leave this input.
      onBlur={() => lastKeyRef.current !== 'Tab' && scheduleFocus()}
      onSubmitEditing={submitCode}
      style={styles.input}
    />
  );
}

/** A USB or Bluetooth scanner is a keyboard. This keeps an invisible input focused for it beside `children`. */
export function HardwareScanner({children}) {
  const isFocused = useIsFocused();
  const isDialogOpen = useIsDialogOpen();
  const isUncovered = isFocused && !isDialogOpen;
  const [isPaused, setIsPaused] = useState(false);

  // A field that is covered while it has the focus may report no blur.
  useEffect(() => setIsPaused(false), [isUncovered]);

  return (
    <ScannerPauseContext value={setIsPaused}>
      {isUncovered && !isPaused && <ScannerInput />}
      {children}
    </ScannerPauseContext>
  );
}

const styles = StyleSheet.create({
  input: {position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0},
});
