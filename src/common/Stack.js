import {StyleSheet, View} from 'react-native';

/** Children from top to bottom. `isFlexible` takes the free space of the parent. */
export function Column({gap = 0, align, isFlexible, style, ...props}) {
  return (
    <View
      style={[{gap, alignItems: align}, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

/** Children from left to right. */
export function Row({
  gap = 8,
  align = 'center',
  justify,
  isWrapping,
  style,
  ...props
}) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[
        styles.row,
        {justifyContent: justify},
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
});
