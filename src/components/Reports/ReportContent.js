import {Card} from 'common/Card';
import {DataTable, MIN_ROW_HEIGHT} from 'common/DataTable';
import {EmptyState} from 'common/States';
import {Text} from 'common/Text';
import {useIsSettled} from 'hooks/useIsSettled';
import {useToday} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {getPresetRanges} from 'localization/dateRanges';
import ChartLine from 'lucide-react-native/icons/chart-line';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {sortSectionRows} from 'services/reports/sorting';
import {useLayout} from 'theme';
import {FigureCards} from './FigureCards';
import {CHART_HEIGHT, ReportChart} from './ReportChart';

// Lower bounds, in any font size.
const FIGURES_BOTTOM = 180;
const CHART_CARD_HEIGHT = CHART_HEIGHT + 60;

function SectionCard({section, label, sort, ...tableProps}) {
  const {t} = useLocalization();
  const {title, columns, rowCount, totals} = section;
  const rows = useMemo(() => sortSectionRows(section, sort), [section, sort]);
  return (
    <Card gap={0} style={styles.tableCard}>
      {title ? (
        <Text variant="subheading" role="heading" style={styles.title}>
          {title}
        </Text>
      ) : null}
      {rows.length > 0 ? (
        <DataTable
          {...{label, columns, rows, rowCount, totals, sort}}
          {...tableProps}
        />
      ) : (
        <Text color="textSecondary" style={styles.noRows}>
          {t('reports.noRows')}
        </Text>
      )}
    </Card>
  );
}

function EmptyReport({filters, onFiltersChange}) {
  const {t} = useLocalization();
  const {thisYear} = getPresetRanges(useToday());
  const hasThisYear =
    filters.startDate <= thisYear.startDate &&
    filters.endDate >= thisYear.endDate;
  return (
    <EmptyState
      icon={ChartLine}
      title={t('reports.emptyTitle')}
      message={t('reports.emptyMessage')}
      action={
        !hasThisYear && {
          title: t('reports.showThisYear'),
          onPress: () => onFiltersChange(thisYear),
        }
      }
    />
  );
}

/** Until the screen has settled, it draws only the rows that can lie inside the window. */
function Sections({reportId, report, width, getTableProps}) {
  const {t} = useLocalization();
  const {height} = useLayout();
  const tablesTop = FIGURES_BOTTOM + (report.chart ? CHART_CARD_HEIGHT : 0);
  let freeRowCount = useIsSettled()
    ? Infinity
    : Math.ceil((height - tablesTop) / MIN_ROW_HEIGHT);

  return report.sections.map(section => {
    const {key, title, rows, totals} = section;
    if (freeRowCount <= 0) {
      return null;
    }
    // The column headers take one row, and a title with the card's margin another.
    const drawnRowCount = Math.max(0, freeRowCount - (title ? 2 : 1));
    freeRowCount = drawnRowCount - rows.length - (totals ? 1 : 0);
    return (
      <SectionCard
        key={key}
        {...{section, width, drawnRowCount}}
        label={title ?? t(`reports.titles.${reportId}`)}
        {...getTableProps(section)}
      />
    );
  });
}

export function ReportContent({filters, onFiltersChange, ...sectionProps}) {
  const {report, width} = sectionProps;
  const {figures, chart, note, sections} = report;
  if (sections.every(section => section.rows.length === 0)) {
    return <EmptyReport filters={filters} onFiltersChange={onFiltersChange} />;
  }
  return (
    <>
      <FigureCards figures={figures} />
      {note ? <Text color="textSecondary">{note}</Text> : null}
      {width > 0 && chart && <ReportChart chart={chart} width={width} />}
      {width > 0 && <Sections {...sectionProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  tableCard: {padding: 0, overflow: 'hidden'},
  title: {paddingHorizontal: 20, paddingTop: 16},
  noRows: {padding: 20, paddingTop: 8},
});
