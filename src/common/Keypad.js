import {useLocalization} from 'localization';
import Delete from 'lucide-react-native/icons/delete';
import {createStyles, RADIUS} from 'theme';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

/** With `submitKey` (`{label, icon, onPress}`) it is a PIN pad; without, it has a 00 key for amounts. */
export function Keypad({onDigits, onBackspace, submitKey, isDisabled, style}) {
  const {t} = useLocalization();
  const styles = useStyles();
  const createDigitKey = digits => ({
    label: digits,
    onPress: () => onDigits(digits),
  });
  const backspaceKey = {
    label: t('common.backspace'),
    icon: Delete,
    onPress: onBackspace,
  };
  const lastRow = submitKey
    ? [backspaceKey, createDigitKey('0'), {...submitKey, color: 'accentText'}]
    : [createDigitKey('00'), createDigitKey('0'), backspaceKey];

  return (
    <Column gap={10} style={style}>
      {[...DIGIT_ROWS.map(row => row.map(createDigitKey)), lastRow].map(
        keys => (
          <Row key={keys[0].label} gap={10} align="stretch" style={styles.row}>
            {keys.map(({label, icon, color, onPress}) => (
              <Touchable
                key={label}
                label={label}
                isDisabled={isDisabled}
                onPress={() => onPress()}
                style={styles.key}>
                {icon ? (
                  <Icon icon={icon} color={color} size={24} />
                ) : (
                  <Text variant="title" weight="Medium">
                    {label}
                  </Text>
                )}
              </Touchable>
            ))}
          </Row>
        ),
      )}
    </Column>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {flexGrow: 1, minHeight: 48},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
    backgroundColor: colors.background,
  },
}));
