import {SelectField} from 'common/forms';
import {Screen, ScreenBody, ScreenHeader} from 'common/Screen';
import {Column, Row} from 'common/Stack';
import {QueryState} from 'common/States';
import {DocumentActions} from 'components/Documents/DocumentActions';
import {useLocalization} from 'localization';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {REPORTS} from 'services/reports/definitions';
import {useLayout, useTheme} from 'theme';
import {ReportContent} from './ReportContent';
import {ReportFilters} from './ReportFilters';
import {useReport} from './useReport';

const LABELLED_ACTIONS_MIN_WIDTH = 1200;

/** Measures its width while the report loads, so the chart and the tables need no layout pass of their own. */
function ReportBody({query, ...contentProps}) {
  const [width, setWidth] = useState(0);
  return (
    <Column
      gap={16}
      style={styles.body}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <QueryState query={query}>
        {report => <ReportContent {...{report, width}} {...contentProps} />}
      </QueryState>
    </Column>
  );
}

export function ReportPane({
  reportId,
  filters,
  onFiltersChange,
  onSelectReport,
}) {
  const {t} = useLocalization();
  const {colors, fontScale} = useTheme();
  const {width, isWide, isPhone} = useLayout();
  const isToolbarCrowded =
    REPORTS[reportId].hasProduct ||
    width < LABELLED_ACTIONS_MIN_WIDTH * fontScale;
  const {query, getTableProps, resetPages, getDocument} = useReport(
    reportId,
    filters,
  );
  const actions = (
    <DocumentActions
      getDocument={getDocument}
      isCompact={isPhone || (isWide && isToolbarCrowded)}
      isDisabled={!query.data?.sections.length}
    />
  );

  function changeFilters(changes) {
    resetPages();
    onFiltersChange(changes);
  }

  return (
    <Screen style={isWide && styles.wideScreen}>
      {!isWide && (
        <ScreenHeader title={t('navigation.Reports')}>{actions}</ScreenHeader>
      )}
      <ScreenBody>
        <Row isWrapping>
          {!isWide && (
            <SelectField
              isLabelHidden
              label={t('reports.report')}
              options={Object.keys(REPORTS).map(value => ({
                value,
                label: t(`reports.titles.${value}`),
              }))}
              value={reportId}
              onChange={onSelectReport}
              style={isPhone && styles.fullWidth}
            />
          )}
          <ReportFilters
            reportId={reportId}
            filters={filters}
            productName={query.data?.productName}
            onChange={changeFilters}
          />
          {isWide && <View style={styles.actions}>{actions}</View>}
        </Row>
        <ReportBody
          {...{query, reportId, filters, getTableProps}}
          onFiltersChange={changeFilters}
        />
      </ScreenBody>
      {query.isPlaceholderData && (
        <View style={styles.progress}>
          <ActivityIndicator
            size="large"
            color={colors.accent}
            aria-label={t('common.loading')}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideScreen: {paddingTop: 20},
  body: {flexGrow: 1},
  fullWidth: {width: '100%'},
  actions: {marginLeft: 'auto'},
  progress: {
    position: 'absolute',
    top: '45%',
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
