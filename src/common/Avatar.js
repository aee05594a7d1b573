import {CATEGORY_COLORS} from '@tillwell/core';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SWATCHES} from 'theme';
import {Text} from './Text';

export function getInitials(name) {
  const words = name
    .split(/[\s&+/-]+/)
    .filter(Boolean)
    .slice(0, 2);
  return words.map(word => Array.from(word)[0].toUpperCase()).join('');
}

function getNameColor(name) {
  const codeSum = Array.from(name).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return SWATCHES[CATEGORY_COLORS[codeSum % CATEGORY_COLORS.length]].shade;
}

export function Avatar({name, size = 40}) {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: getNameColor(name)},
      ]}>
      <Text
        variant={size > 48 ? 'heading' : 'body'}
        weight="SemiBold"
        color="textInverse">
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
