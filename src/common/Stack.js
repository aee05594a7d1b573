import {StyleSheet, View} from 'react-native';

const stylesByKey = {};

/** Builds each combination's style once, since a screen draws hundreds of stacks. */
function getStackStyle({
  direction,
  gap,
  align,
  justify,
  isFlexible,
  isWrapping,
}) {
  const key = `${direction} ${gap} ${align} ${justify} ${isFlexible} ${isWrapping}`;
  stylesByKey[key] ??= StyleSheet.create({
    stack: {
      flexDirection: direction,
      gap,
      alignItems: align,
      justifyContent: justify,
      ...(isFlexible && {flex: 1}),
      ...(isWrapping && {flexWrap: 'wrap'}),
    },
  }).stack;
  return stylesByKey[key];
}

/** Children from top to bottom. `isFlexible` takes the free space of the parent. */
export function Column({gap = 0, align, isFlexible, style, ...props}) {
  const stackStyle = getStackStyle({
    direction: 'column',
    gap,
    align,
    isFlexible,
  });
  return <View style={[stackStyle, style]} {...props} />;
}

/** Children from left to right. */
export function Row({
  gap = 8,
  align = 'center',
  justify,
  isFlexible,
  isWrapping,
  style,
  ...props
}) {
  const stackStyle = getStackStyle({
    direction: 'row',
    gap,
    align,
    justify,
    isFlexible,
    isWrapping,
  });
  return <View style={[stackStyle, style]} {...props} />;
}
