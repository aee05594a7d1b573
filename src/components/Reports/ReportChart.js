import {Card} from 'common/Card';
import {useLocalization} from 'localization';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {formatAxisValue} from 'services/documents/cells';
import {useTheme} from 'theme';

export const CHART_HEIGHT = 200;
const CARD_PADDING = 20;
const AREA_OPACITY = 0.1;
/** Keeps the marks of a chart with tiny or no values on whole numbers. */
const MIN_AXIS_MAXIMUM = 4;

function useChartTheme() {
  const {colors, getTextStyle} = useTheme();
  const {fontFamily, fontSize} = getTextStyle('caption');
  return {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.divider,
    axis: colors.divider,
    text: colors.text,
    mutedText: colors.textSecondary,
    series: [colors.accent],
    typography: {fontFamily, axisLabelSize: fontSize},
    tooltip: {
      background: colors.card,
      border: colors.border,
      text: colors.text,
      mutedText: colors.textSecondary,
    },
  };
}

/** `width` is the card's. A tap on the line shows that period's value. */
export const ReportChart = memo(function ReportChartCard({chart, width}) {
  const localizer = useLocalization();
  const theme = useChartTheme();
  const {title, label, type, timeFormat, points} = chart;
  const minAxisMaximum =
    MIN_AXIS_MAXIMUM * (type === 'money' ? 10 ** localizer.exponent : 1);
  const hasSmallValues = points.every(point => point.value < minAxisMaximum);

  return (
    <Card title={title} gap={0} style={styles.card}>
      <LineChart
        area
        tooltip
        showHorizontalGridLines
        accessibilityLabel={title}
        data={points}
        xKey="time"
        series={[{yKey: 'value', label, strokeWidth: 2.5}]}
        width={width - 2 * CARD_PADDING}
        height={CHART_HEIGHT}
        theme={theme}
        areaFill={{fromOpacity: AREA_OPACITY, toOpacity: AREA_OPACITY}}
        showDots={points.length === 1}
        interaction="tap"
        labelStrategy="skip"
        labelMinGap={28}
        yDomain={{
          includeZero: true,
          nice: true,
          max: hasSmallValues ? minAxisMaximum : undefined,
        }}
        formatXLabel={time => localizer.formatLocalTime(time, timeFormat)}
        formatYLabel={value => formatAxisValue(value, chart, localizer)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {paddingHorizontal: CARD_PADDING, paddingTop: 16, paddingBottom: 8},
});
