import {StyleSheet, Text as NativeText} from 'react-native';
import {useTheme} from 'theme';

/** Caps the system's text scaling, which multiplies the shop's own font size. */
export const MAX_SYSTEM_FONT_SCALE = 1.3;

const styleCachesByTheme = new WeakMap();

/** Builds each combination's style once per theme, since a screen draws hundreds of texts. */
function useTextStyle({variant, weight, color, align}) {
  const theme = useTheme();
  if (!styleCachesByTheme.has(theme)) {
    styleCachesByTheme.set(theme, {});
  }
  const stylesByKey = styleCachesByTheme.get(theme);
  const key = `${variant} ${weight} ${color} ${align}`;
  stylesByKey[key] ??= StyleSheet.create({
    text: {
      ...theme.getTextStyle(variant, weight),
      color: theme.colors[color],
      textAlign: align,
    },
  }).text;
  return stylesByKey[key];
}

/** `variant` and `color` are theme names; `weight` is Regular, Medium, SemiBold or Bold. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...props
}) {
  const textStyle = useTextStyle({variant, weight, color, align});
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      style={[textStyle, style]}
      {...props}
    />
  );
}
