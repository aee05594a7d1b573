import {useLocalization} from 'localization';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {isNumericColumn} from 'services/documents/cells';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {CELL_PADDING} from './measureColumn';

export function getAlignment(column) {
  return isNumericColumn(column) ? 'right' : 'left';
}

/** Text sorts from A on first, and everything else from the largest. Without `sort` the header is no button. */
export function HeaderCell({column, sort, onSort}) {
  const {t} = useLocalization();
  const {key, label, type, isSorted} = column;
  const sortedLabelKey = sort?.isDescending
    ? 'reports.sortedDescending'
    : 'reports.sortedAscending';
  const style = [styles.header, isNumericColumn(column) && styles.reversed];
  const title = (
    <Text
      weight="Medium"
      variant="caption"
      color={isSorted ? 'text' : 'textSecondary'}
      align={getAlignment(column)}
      style={styles.title}>
      {label}
    </Text>
  );

  return (
    <View role="columnheader">
      {sort ? (
        <Touchable
          label={t(isSorted ? sortedLabelKey : 'reports.sortBy', {label})}
          onPress={() =>
            onSort({
              key,
              isDescending: isSorted ? !sort.isDescending : type !== 'text',
            })
          }
          style={style}>
          {title}
          {isSorted && (
            <Icon icon={sort.isDescending ? ArrowDown : ArrowUp} size={14} />
          )}
        </Touchable>
      ) : (
        <View style={style}>{title}</View>
      )}
    </View>
  );
}

function BodyText({text, width, align, isStrong}) {
  return (
    <Text
      role="cell"
      style={[styles.body, {width}]}
      weight={isStrong ? 'SemiBold' : 'Regular'}
      align={align}>
      {text}
    </Text>
  );
}

export const BodyCell = memo(BodyText);

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: 6,
  },
  reversed: {flexDirection: 'row-reverse'},
  title: {flexShrink: 1},
  body: {
    paddingHorizontal: CELL_PADDING,
    paddingVertical: 4,
  },
});
