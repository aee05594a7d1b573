import {useLocalization} from 'localization';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Row as CellRow, Table} from 'react-native-table-component';
import {formatCell, getTotalsRow} from 'services/documents/cells';
import {
  distributeWidth,
  getMinimumWidth,
} from 'services/documents/columnWidths';
import {createStyles, useTheme} from 'theme';
import {MAX_SYSTEM_FONT_SCALE} from '../Text';
import {BodyCell, getAlignment, HeaderCell} from './cells';
import {measureColumn} from './measureColumn';
import {Pager} from './Pager';

export const TABLE_PAGE_SIZE = 25;
export const MIN_ROW_HEIGHT = 48;

const ROW_INSET = 12;

/** Returns `columns` with the `texts` of `rows` and a `width` each. */
function useColumnLayout(columns, rows, tableWidth) {
  const localizer = useLocalization();
  const systemFontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_SYSTEM_FONT_SCALE,
  );
  const fontSize = useTheme().getTextStyle('body').fontSize * systemFontScale;
  const measuredColumns = columns.map(column => {
    const texts = rows.map(row => formatCell(row, column, localizer));
    return {...column, texts, ...measureColumn(column, texts, fontSize)};
  });
  const widths = distributeWidth(measuredColumns, tableWidth);
  const [first, ...others] = measuredColumns.map((column, index) => ({
    ...column,
    width: widths[index],
  }));

  // In a table that scrolls sideways, the main figure comes second, where it is in view.
  return getMinimumWidth(measuredColumns) > tableWidth
    ? [
        first,
        ...others.filter(column => column.isStrong),
        ...others.filter(column => !column.isStrong),
      ]
    : [first, ...others];
}

function HeaderRow({columns, sort, onSort}) {
  return (
    <View role="row" style={useStyles().row}>
      <CellRow
        data={columns.map(column => (
          <HeaderCell {...{column, sort, onSort}} />
        ))}
        widthArr={columns.map(column => column.width)}
      />
    </View>
  );
}

/** Its cells are bare texts. The library's row would wrap each in a view, which doubles a page's views. */
function BodyRow({columns, rowIndex, isTotals}) {
  const styles = useStyles();
  return (
    <View
      role="row"
      style={[styles.row, isTotals ? styles.totalsRow : styles.bodyRow]}>
      {columns.map(column => (
        <BodyCell
          key={column.key}
          text={column.texts[rowIndex]}
          width={column.width}
          align={getAlignment(column)}
          isStrong={isTotals || column.isStrong}
        />
      ))}
    </View>
  );
}

/**
 * One page of a table document's section. `rows` are already in the order of
 * `sort` (`key`, `isDescending`), and may be only the first of `rowCount`.
 * `drawnRowCount` leaves out the end of the page, and keeps the widths of the whole.
 */
export function DataTable({
  label,
  width,
  columns,
  rows,
  rowCount = rows.length,
  totals,
  sort,
  pageIndex = 0,
  drawnRowCount = Infinity,
  onSort,
  onPageChange,
}) {
  const localizer = useLocalization();
  const styles = useStyles();
  // While a further page loads, or after rows are gone, the last page at hand is shown.
  const shownPageIndex = Math.min(
    pageIndex,
    Math.max(0, Math.ceil(rows.length / TABLE_PAGE_SIZE) - 1),
  );
  const pageRows = rows.slice(
    shownPageIndex * TABLE_PAGE_SIZE,
    (shownPageIndex + 1) * TABLE_PAGE_SIZE,
  );
  const totalsRow = getTotalsRow({columns, totals}, localizer);
  const shownRows = totalsRow ? [...pageRows, totalsRow] : pageRows;
  const shownColumns = useColumnLayout(
    columns.map(column => ({...column, isSorted: column.key === sort?.key})),
    shownRows,
    width - 2 * ROW_INSET,
  );

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        horizontal
        persistentScrollbar
        tabIndex={0}>
        <View role="table" aria-label={label}>
          <Table>
            <HeaderRow columns={shownColumns} sort={sort} onSort={onSort} />
            {shownRows.slice(0, drawnRowCount).map((row, index) => (
              <BodyRow
                key={row === totalsRow ? 'totals' : row.id}
                columns={shownColumns}
                rowIndex={index}
                isTotals={row === totalsRow}
              />
            ))}
          </Table>
        </View>
      </ScrollView>
      {rowCount > TABLE_PAGE_SIZE && drawnRowCount >= shownRows.length && (
        <Pager
          pageIndex={shownPageIndex}
          pageSize={TABLE_PAGE_SIZE}
          rowCount={rowCount}
          onChange={onPageChange}
          style={styles.pager}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: ROW_INSET,
  },
  bodyRow: {borderTopWidth: 1, borderTopColor: colors.divider},
  totalsRow: {borderTopWidth: 2, borderTopColor: colors.border},
  pager: {
    padding: ROW_INSET,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
