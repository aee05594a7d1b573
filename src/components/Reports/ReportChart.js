import {Card} from 'common/Card';
import {useLocalization} from 'localization';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {formatAxisValue} from 'services/documents/cells';
import {useTheme} from 'theme';

const CHART_HEIGHT = 200;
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

/** A tap on the line shows that period's value. */
export const ReportChart = memo(function ReportChartCard({chart}) {
  const localizer = useLocalization();
  const theme = useChartTheme();
  const [width, setWidth] = useState(0);
  const {title, label, type, timeFormat, points} = chart;
  const minAxisMaximum =
    MIN_AXIS_MAXIMUM * (type === 'money' ? 10 ** localizer.exponent : 1);
  const hasSmallValues = points.every(point => point.value < minAxisMaximum);

  return (
    <Card title={title} gap={0} style={styles.card}>
      <View
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <LineChart
            area
            tooltip
            showHorizontalGridLines
            accessibilityLabel={title}
            data={points}
            xKey="time"
            series={[{yKey: 'value', label, strokeWidth: 2.5}]}
            width={width}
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
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {paddingTop: 16, paddingBottom: 8},
  plot: {height: CHART_HEIGHT},
});
