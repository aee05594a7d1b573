import {View} from 'react-native';
import {createStyles, RADIUS} from 'theme';
import {Column} from './Stack';
import {Text} from './Text';

/** `progress` runs from 0 to 1. */
export function ProgressBar({label, progress}) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, progress) * 100);
  return (
    <Column gap={8}>
      <Text color="textSecondary">{label}</Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
    </Column>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.round,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: {height: 8, backgroundColor: colors.accent},
}));
