import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'theme';

/** Draws a Lucide `icon`, which screen readers skip. `color` is a theme name or a value from the theme's swatches. */
function IconView({icon: Glyph, size = 20, color = 'text', strokeWidth = 1.9}) {
  const {colors} = useTheme();
  return (
    <Glyph
      size={size}
      color={colors[color] ?? color}
      strokeWidth={strokeWidth}
      style={styles.icon}
    />
  );
}

export const Icon = memo(IconView);

const styles = StyleSheet.create({icon: {flexShrink: 0}});
