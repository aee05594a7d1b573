import {Text as NativeText} from 'react-native';
import {useTheme} from 'theme';

/** Caps the system's text scaling, which multiplies the shop's own font size. */
export const MAX_SYSTEM_FONT_SCALE = 1.3;

/** `variant` and `color` are theme names; `weight` is Regular, Medium, SemiBold or Bold. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...props
}) {
  const {colors, getTextStyle} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      style={[
        getTextStyle(variant, weight),
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
}
