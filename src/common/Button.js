import {ActivityIndicator} from 'react-native';
import {CONTROL_HEIGHT, createStyles, RADIUS, useTheme} from 'theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const CONTENT_COLORS = {
  primary: 'textInverse',
  secondary: 'text',
  subtle: 'text',
  link: 'accentText',
  danger: 'textInverse',
  dangerOutline: 'danger',
};

/** `trailingText` sits at the far end, as the amount does on Pay. */
export function Button({
  title,
  icon,
  trailingText,
  variant = 'secondary',
  isLarge,
  isFlexible,
  isLoading,
  isDisabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = CONTENT_COLORS[variant];
  const textProps = {color, variant: isLarge ? 'heading' : 'label'};
  return (
    <Touchable
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isLarge && styles.large,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text
        {...textProps}
        align={trailingText ? 'left' : 'center'}
        style={trailingText ? styles.flexible : styles.title}>
        {title}
      </Text>
      {trailingText ? <Text {...textProps}>{trailingText}</Text> : null}
    </Touchable>
  );
}

/** `label` is what a screen reader says. */
export function IconButton({icon, variant = 'secondary', style, ...props}) {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, styles[variant], styles.square, style]}
      {...props}>
      <Icon
        icon={icon}
        color={variant === 'link' ? 'textSecondary' : CONTENT_COLORS[variant]}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS.medium,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  large: {minHeight: 60, paddingHorizontal: 20},
  square: {width: CONTROL_HEIGHT, paddingHorizontal: 0},
  flexible: {flex: 1},
  title: {flexShrink: 1},
  primary: {backgroundColor: colors.accentFill},
  secondary: {backgroundColor: colors.card, borderColor: colors.divider},
  subtle: {backgroundColor: colors.background},
  link: {paddingHorizontal: 8},
  danger: {backgroundColor: colors.danger},
  dangerOutline: {backgroundColor: colors.card, borderColor: colors.divider},
}));
