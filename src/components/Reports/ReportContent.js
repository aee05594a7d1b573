import {Card} from 'common/Card';
import {DataTable} from 'common/DataTable';
import {EmptyState} from 'common/States';
import {Text} from 'common/Text';
import {useToday} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {getPresetRanges} from 'localization/dateRanges';
import ChartLine from 'lucide-react-native/icons/chart-line';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {sortSectionRows} from 'services/reports/sorting';
import {FigureCards} from './FigureCards';
import {ReportChart} from './ReportChart';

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

export function ReportContent({
  reportId,
  report,
  filters,
  getTableProps,
  onFiltersChange,
}) {
  const {t} = useLocalization();
  const {figures, chart, note, sections} = report;
  if (sections.every(section => section.rows.length === 0)) {
    return <EmptyReport filters={filters} onFiltersChange={onFiltersChange} />;
  }
  return (
    <>
      <FigureCards figures={figures} />
      {note ? <Text color="textSecondary">{note}</Text> : null}
      {chart && <ReportChart chart={chart} />}
      {sections.map(section => (
        <SectionCard
          key={section.key}
          section={section}
          label={section.title ?? t(`reports.titles.${reportId}`)}
          {...getTableProps(section)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tableCard: {padding: 0, overflow: 'hidden'},
  title: {paddingHorizontal: 20, paddingTop: 16},
  noRows: {padding: 20, paddingTop: 8},
});
