import {Card} from 'common/Card';
import {Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import {StyleSheet} from 'react-native';
import {formatValue} from 'services/documents/cells';
import {useLayout} from 'theme';

/** A longer value takes the smaller font. */
const MAX_LARGE_VALUE_LENGTH = 10;
/** On a phone, a longer value takes a whole row. */
const MAX_HALF_ROW_VALUE_LENGTH = 11;

function Change({change}) {
  const {formatPercent} = useLocalization();
  return (
    <Text
      variant="caption"
      weight="Medium"
      color={change < 0 ? 'danger' : 'success'}>
      {`${change < 0 ? '−' : '+'}${formatPercent(Math.abs(change))} `}
    </Text>
  );
}

/** A report's key figures, in one row or, in a narrow window, two by two. */
export function FigureCards({figures}) {
  const localizer = useLocalization();
  const {isWide, isPhone} = useLayout();
  const texts = figures.map(
    figure => formatValue(figure.value, figure, localizer) || '–',
  );
  const maxLength = Math.max(...texts.map(text => text.length));
  const isLarge = !isPhone && maxLength <= MAX_LARGE_VALUE_LENGTH;
  const narrowStyle =
    isPhone && maxLength > MAX_HALF_ROW_VALUE_LENGTH
      ? styles.fullWidth
      : styles.halfWidth;
  return (
    <Row isWrapping gap={isPhone ? 8 : 12} align="stretch">
      {figures.map(({key, label, change = null, note}, index) => (
        <Card key={key} gap={2} style={[styles.card, !isWide && narrowStyle]}>
          <Text color="textSecondary">{label}</Text>
          <Text
            variant={isLarge ? 'title' : 'heading'}
            weight="Bold"
            testID={`figure-${key}`}>
            {texts[index]}
          </Text>
          {note ? (
            <Text variant="caption" color="textSecondary">
              {change !== null && <Change change={change} />}
              {note}
            </Text>
          ) : null}
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexBasis: '20%', padding: 16},
  halfWidth: {flexBasis: '40%'},
  fullWidth: {flexBasis: '100%'},
});
