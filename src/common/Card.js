import {memo} from 'react';
import {View} from 'react-native';
import {createStyles, RADIUS} from 'theme';
import {Column, Row} from './Stack';
import {Text} from './Text';

/** A white surface, with an optional `title` and an `action` beside it. */
export function Card({title, action, gap = 12, style, children}) {
  const styles = useStyles();
  return (
    <Column gap={gap} style={[styles.card, style]}>
      {title ? (
        <Row justify="space-between">
          <Text variant="subheading" role="heading" style={styles.shrinking}>
            {title}
          </Text>
          {action}
        </Row>
      ) : null}
      {children}
    </Column>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A label on the left and its right-aligned value. */
function LabelledValue({label, value, color, isStrong, testID}) {
  const styles = useStyles();
  return (
    <Row gap={16} justify="space-between" align="baseline">
      <Text
        variant={isStrong ? 'subheading' : 'body'}
        color={isStrong ? 'text' : 'textSecondary'}
        style={styles.shrinking}>
        {label}
      </Text>
      <Text
        variant={isStrong ? 'heading' : 'body'}
        color={color}
        align="right"
        style={styles.value}
        testID={testID}>
        {value}
      </Text>
    </Row>
  );
}

export const ValueRow = memo(LabelledValue);

const useStyles = createStyles(({colors}) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.medium,
    padding: 20,
  },
  divider: {height: 1, backgroundColor: colors.divider},
  shrinking: {flexShrink: 1, minWidth: 0},
  value: {maxWidth: '70%'},
}));
