import {Banner} from 'common/Badge';
import {Button} from 'common/Button';
import {TextField} from 'common/forms';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {usePlatform} from 'hooks/useServices';
import {useLocalization} from 'localization';
import {useEffect, useRef, useState} from 'react';
import {Linking, StyleSheet, View} from 'react-native';
import {createStyles, RADIUS} from 'theme';
import {createFrameFilter} from './createFrameFilter';

/** Returns null while asking. It asks again on foreground, after a visit to the system's settings. */
function useCameraAccess() {
  const {appState, camera} = usePlatform();
  const [access, setAccess] = useState(null);
  useEffect(() => {
    const requestAccess = () =>
      camera.requestAccess().then(setAccess, () => setAccess('unavailable'));
    requestAccess();
    return appState.subscribeToForeground(requestAccess);
  }, [appState, camera]);
  return access;
}

function Viewfinder({hasAccess, isActive, onCode, style}) {
  const {t} = useLocalization();
  const {camera, clock} = usePlatform();
  const styles = useStyles();
  const [frameFilter] = useState(() => createFrameFilter(clock.getTime));

  useEffect(() => {
    if (isActive) {
      frameFilter.resume();
      return frameFilter.pause;
    }
  }, [frameFilter, isActive]);

  return (
    <View style={[styles.viewfinder, style]}>
      {hasAccess && (
        <camera.CodeScanner
          isActive={isActive}
          onCode={code => frameFilter.isNewScan(code) && onCode(code)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.target} />
      <View style={styles.hint}>
        <Text color="textInverse" align="center">
          {t('scanner.hint')}
        </Text>
      </View>
    </View>
  );
}

/** Also receives a USB or Bluetooth scanner, so it keeps the focus after each code. */
function ManualEntry({hasCamera, isActive, onCode}) {
  const {t} = useLocalization();
  const styles = useStyles();
  const inputRef = useRef(null);
  const textRef = useRef('');

  useEffect(() => {
    if (isActive && !hasCamera) {
      inputRef.current.focus();
    }
  }, [hasCamera, isActive]);

  function submitCode() {
    const code = textRef.current.trim();
    textRef.current = '';
    inputRef.current.clear();
    if (code) {
      onCode(code);
    }
  }

  return (
    <Row align="flex-end">
      <TextField
        ref={inputRef}
        label={t('scanner.typeCode')}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        onChange={text => {
          textRef.current = text;
        }}
        onSubmitEditing={submitCode}
        style={styles.field}
      />
      <Button
        variant="primary"
        title={t('scanner.enter')}
        onPress={submitCode}
      />
    </Row>
  );
}

/** The camera with manual entry below it, or manual entry alone without a camera. Reports each scan once. */
export function CodeReader({isActive = true, onCode, viewfinderStyle, style}) {
  const {t} = useLocalization();
  const access = useCameraAccess();
  const hasCamera = access === null || access === 'granted';
  const settingsButton = access === 'denied' && (
    <Button
      title={t('scanner.openSettings')}
      onPress={() => Linking.openSettings()}
    />
  );
  return (
    <Column gap={16} style={style}>
      {hasCamera ? (
        <Viewfinder
          hasAccess={access === 'granted'}
          isActive={isActive}
          onCode={onCode}
          style={viewfinderStyle}
        />
      ) : (
        <Banner
          tone="warning"
          message={t(`scanner.${access}`)}
          action={settingsButton}
        />
      )}
      <ManualEntry hasCamera={hasCamera} isActive={isActive} onCode={onCode} />
    </Column>
  );
}

const useStyles = createStyles(({colors}) => ({
  viewfinder: {
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 16,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.rail,
    overflow: 'hidden',
  },
  target: {
    width: '70%',
    maxWidth: 400,
    height: '45%',
    maxHeight: 220,
    borderWidth: 3,
    borderColor: colors.textInverse,
    borderRadius: RADIUS.large,
  },
  hint: {
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.small,
    backgroundColor: colors.railRaised,
  },
  field: {flex: 1},
}));
