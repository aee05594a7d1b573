import {memo} from 'react';
import {View} from 'react-native';
import {useTheme} from 'theme';

/** Draws a Lucide `icon`. `color` is a theme name or a value from the theme's swatches. */
function IconView({icon: Glyph, size = 20, color = 'text', strokeWidth = 1.9}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color] ?? color}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}

export const Icon = memo(IconView);
