import {useLocalization} from 'localization';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {createStyles, RADIUS} from 'theme';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

const HIT_SLOP = 4;

/** `name` says what is counted, for screen readers. `onPressValue` lets the user type the number. */
export function Stepper({
  name,
  value,
  min = 0,
  max = Infinity,
  onChange,
  onPressValue,
}) {
  const {t, formatNumber} = useLocalization();
  const styles = useStyles();
  const valueText = <Text weight="SemiBold">{formatNumber(value)}</Text>;
  return (
    <Row gap={0}>
      <Touchable
        label={t('common.decrease', {name})}
        isDisabled={value <= min}
        hitSlop={HIT_SLOP}
        onPress={() => onChange(value - 1)}
        style={styles.step}>
        <Icon icon={Minus} size={16} />
      </Touchable>
      {onPressValue ? (
        <Touchable
          label={t('common.quantityOf', {name, value: formatNumber(value)})}
          hitSlop={HIT_SLOP}
          onPress={onPressValue}
          style={styles.value}>
          {valueText}
        </Touchable>
      ) : (
        <View style={styles.value}>{valueText}</View>
      )}
      <Touchable
        label={t('common.increase', {name})}
        isDisabled={value >= max}
        hitSlop={HIT_SLOP}
        onPress={() => onChange(value + 1)}
        style={styles.step}>
        <Icon icon={Plus} size={16} />
      </Touchable>
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  step: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
    backgroundColor: colors.background,
  },
  value: {
    minWidth: 36,
    height: 36,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
