import {Keypad} from 'common/Keypad';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useExclusiveCallback} from 'hooks/useExclusiveCallback';
import {useServices} from 'hooks/useServices';
import {useLocalization} from 'localization';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useEffect, useState} from 'react';
import {Animated, View} from 'react-native';
import {createStyles, RADIUS} from 'theme';

const MIN_PIN_LENGTH = 4;
const MAX_PIN_LENGTH = 6;
const SHAKE_OFFSETS = [-12, 12, -8, 8, -4, 0];
const SHAKE_STEP_MS = 50;

function useShake() {
  const [offset] = useState(() => new Animated.Value(0));
  const createStep = toValue =>
    Animated.timing(offset, {
      toValue,
      duration: SHAKE_STEP_MS,
      useNativeDriver: false,
    });
  return {
    style: {transform: [{translateX: offset}]},
    start: () => Animated.sequence(SHAKE_OFFSETS.map(createStep)).start(),
  };
}

function PinDots({digitCount}) {
  const {t} = useLocalization();
  const styles = useStyles();
  const dotCount = Math.max(MIN_PIN_LENGTH, digitCount);
  return (
    <Row
      gap={16}
      justify="center"
      accessible
      role="img"
      aria-label={t('login.digitCount', {count: digitCount})}>
      {Array.from({length: dotCount}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount && styles.filledDot]}
        />
      ))}
    </Row>
  );
}

/** Checks the PIN of `user` (from useLoginUsers). Give it the user's id as its key. */
export function PinPad({user, keypadHeight, onLock, onVerified}) {
  const {t, formatError} = useLocalization();
  const {auth, sync} = useServices();
  const styles = useStyles();
  const shake = useShake();
  const [pin, setPin] = useState('');
  const [error, setError] = useState(null);
  const isLocked = user.lockSeconds > 0;

  useEffect(() => {
    if (pin.length >= MIN_PIN_LENGTH) {
      // A failure recurs, and is shown, when the PIN is confirmed.
      auth.prepareVerification({userId: user.id, pin}).catch(() => {});
    }
  }, [auth, user.id, pin]);

  function refusePin(refusal) {
    setPin('');
    shake.start();
    if (refusal.code === 'pinLocked') {
      onLock(user.id, refusal.details.lockedUntil);
    } else {
      setError(refusal);
    }
  }

  const [submitPin, isVerifying] = useExclusiveCallback(async () => {
    if (pin.length < MIN_PIN_LENGTH) {
      setError({code: 'invalidPin'});
      return;
    }
    await sync
      .logIn({userId: user.id, pin})
      .then(() => onVerified(user.id), refusePin);
  });

  function appendDigit(digit) {
    setError(null);
    setPin(digits => (digits + digit).slice(0, MAX_PIN_LENGTH));
  }

  return (
    <Animated.View style={[styles.pad, shake.style]}>
      <PinDots digitCount={pin.length} />
      <Column style={styles.message}>
        {isLocked && (
          <Text color="danger" align="center">
            {t('login.lockedMessage', {seconds: user.lockSeconds})}
          </Text>
        )}
        {error && !isLocked && (
          <Text color="danger" align="center" role="alert">
            {formatError(error)}
          </Text>
        )}
      </Column>
      <Keypad
        isDisabled={isLocked || isVerifying}
        onDigits={appendDigit}
        onBackspace={() => setPin(digits => digits.slice(0, -1))}
        submitKey={{
          label: t('login.submit'),
          icon: ArrowRight,
          onPress: submitPin,
        }}
        style={{height: keypadHeight}}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({colors}) => ({
  pad: {width: '100%', maxWidth: 330, alignSelf: 'center'},
  message: {minHeight: 36, paddingVertical: 6, justifyContent: 'center'},
  dot: {
    width: 16,
    height: 16,
    borderRadius: RADIUS.round,
    backgroundColor: colors.divider,
  },
  filledDot: {backgroundColor: colors.accentFill},
}));
