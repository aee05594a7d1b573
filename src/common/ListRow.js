import {View} from 'react-native';
import {createStyles, RADIUS} from 'theme';
import {Column} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** `leading` and `trailing` are elements. Without `onPress` the row is static. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  isSelected,
  onPress,
  style,
  testID,
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      testID={testID}
      style={[styles.row, isSelected && styles.selected, style]}>
      {leading}
      <Column isFlexible>
        <Text
          variant="label"
          color={isSelected ? 'accentText' : 'text'}
          numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Container>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.medium,
  },
  selected: {backgroundColor: colors.accentTint},
}));
