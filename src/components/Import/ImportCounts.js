import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import {createStyles, RADIUS, useLayout} from 'theme';

/** `summary` is undefined while it loads. */
export function ImportCounts({summary}) {
  const {t, formatNumber} = useLocalization();
  const {isPhone} = useLayout();
  const styles = useStyles();
  const counts = {
    newRows: summary?.newCount,
    updatedRows: summary?.updatedCount,
    unchangedRows: summary?.unchangedCount,
    skippedRows: summary?.errors.length,
  };
  return (
    <Row isWrapping align="stretch">
      {Object.entries(counts).map(([name, count]) => {
        const isWarning = name === 'skippedRows' && count > 0;
        return (
          <Column
            key={name}
            style={[
              styles.tile,
              isPhone && styles.phoneTile,
              isWarning && styles.warningTile,
            ]}>
            <Text
              variant="caption"
              color={isWarning ? 'warning' : 'textSecondary'}>
              {t(`importing.${name}`)}
            </Text>
            <Text
              variant={isPhone ? 'subheading' : 'title'}
              color={isWarning ? 'warning' : 'text'}
              testID={`import-${name}`}>
              {count === undefined ? '–' : formatNumber(count)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 130,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.background,
  },
  phoneTile: {paddingHorizontal: 12, paddingVertical: 4},
  warningTile: {backgroundColor: colors.warningTint},
}));
