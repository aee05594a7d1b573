import {ScrollView, View} from 'react-native';
import {createStyles, RADIUS} from 'theme';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function Chip({
  label,
  icon,
  dotColor,
  isSelected,
  role = 'checkbox',
  style,
  onPress,
}) {
  const styles = useStyles();
  const color = isSelected ? 'textInverse' : 'text';
  const selectionProps =
    role === 'tab'
      ? {'aria-selected': isSelected}
      : {'aria-checked': isSelected};
  return (
    <Touchable
      role={role}
      {...selectionProps}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      {dotColor && !isSelected && (
        <View style={[styles.dot, {backgroundColor: dotColor}]} />
      )}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

function renderChips({options, value, onChange}, role) {
  return options.map(({value: optionValue, ...option}) => (
    <Chip
      key={String(optionValue)}
      {...option}
      role={role}
      isSelected={optionValue === value}
      onPress={() => onChange(optionValue)}
    />
  ));
}

/** A scrolling strip of tabs. `options` are `{value, label, icon, dotColor}`. */
export function Tabs({label, contentStyle, ...props}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={contentStyle}>
      <Row role="tablist" aria-label={label}>
        {renderChips(props, 'tab')}
      </Row>
    </ScrollView>
  );
}

/** One choice among a few, on wrapping lines. */
export function ChipGroup({label, ...props}) {
  return (
    <Row isWrapping role="radiogroup" aria-label={label}>
      {renderChips(props, 'radio')}
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  chip: {
    minHeight: 44,
    maxWidth: 320,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: RADIUS.medium,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: {
    backgroundColor: colors.accentFill,
    borderColor: colors.accentFill,
  },
  dot: {width: 8, height: 8, borderRadius: RADIUS.round},
  strip: {flexGrow: 0, flexShrink: 0},
}));
