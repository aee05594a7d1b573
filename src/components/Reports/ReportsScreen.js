import {useNavigation, useRoute} from '@react-navigation/native';
import {ListDetail} from 'common/ListDetail';
import {ListRow} from 'common/ListRow';
import {ScreenHeader} from 'common/Screen';
import {useToday} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {getPresetRanges} from 'localization/dateRanges';
import {memo, useCallback, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {REPORTS} from 'services/reports/definitions';
import {useTheme} from 'theme';
import {ReportPane} from './ReportPane';

const MENU_WIDTH = 212;

const MenuItem = memo(function ReportMenuItem({
  reportId,
  isSelected,
  onSelect,
}) {
  const {t} = useLocalization();
  return (
    <ListRow
      title={t(`reports.titles.${reportId}`)}
      isSelected={isSelected}
      onPress={() => onSelect(reportId)}
    />
  );
});

function ReportMenu({selectedId, onSelect}) {
  const {t} = useLocalization();
  return (
    <>
      <ScreenHeader title={t('navigation.Reports')} />
      <ScrollView contentContainerStyle={styles.menu}>
        {Object.keys(REPORTS).map(reportId => (
          <MenuItem
            key={reportId}
            reportId={reportId}
            isSelected={reportId === selectedId}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
    </>
  );
}

/** The filters stay as they are from report to report. A narrow window picks the report in the toolbar. */
export function ReportsScreen() {
  const navigation = useNavigation();
  const reportId = useRoute().params?.selectedId ?? 'overview';
  const today = useToday();
  const {fontScale} = useTheme();
  const [filters, setFilters] = useState(() => ({
    ...getPresetRanges(today).thisMonth,
    locationId: null,
    grouping: 'day',
    productId: null,
  }));
  const selectReport = useCallback(
    selectedId => navigation.setParams({selectedId}),
    [navigation],
  );

  return (
    <ListDetail
      listWidth={MENU_WIDTH * Math.max(1, fontScale)}
      list={<ReportMenu selectedId={reportId} onSelect={selectReport} />}
      detail={
        <ReportPane
          key={reportId}
          reportId={reportId}
          filters={filters}
          onFiltersChange={changes =>
            setFilters(current => ({...current, ...changes}))
          }
          onSelectReport={selectReport}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  menu: {paddingHorizontal: 12, paddingBottom: 12},
});
