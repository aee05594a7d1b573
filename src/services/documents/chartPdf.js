import {formatAxisValue} from './cells';
import {drawText, PDF_COLORS} from './pdf';

export const CHART_HEIGHT = 160;

const PLOT_INSETS = {left: 60, right: 30, top: 40, bottom: 16};
const MAX_TIME_LABELS = 6;
const GRID_STEP_COUNT = 4;

/** Returns round values, a whole step apart, that span `values` and 0. */
function getGridValues(values) {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(1, ...values);
  const roughStep = Math.max(1, (maximum - minimum) / GRID_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude * [1, 2, 5, 10].find(factor => factor * magnitude >= roughStep);
  const firstIndex = Math.floor(minimum / step);
  return Array.from(
    {length: Math.ceil(maximum / step) - firstIndex + 1},
    (_, index) => (firstIndex + index) * step,
  );
}

/** Draws a report's line `chart` into `box` (`x`, `y`, `width`, `height`). */
export function drawChart(
  page,
  box,
  chart,
  {regularFont, boldFont, localizer},
) {
  const {points} = chart;
  const left = box.x + PLOT_INSETS.left;
  const right = box.x + box.width - PLOT_INSETS.right;
  const bottom = box.y + PLOT_INSETS.bottom;
  const top = box.y + box.height - PLOT_INSETS.top;
  const gridValues = getGridValues(points.map(point => point.value));
  const valueSpan = gridValues[gridValues.length - 1] - gridValues[0];
  const getX = index =>
    left +
    (right - left) * (points.length > 1 ? index / (points.length - 1) : 0.5);
  const getY = value =>
    bottom + ((top - bottom) * (value - gridValues[0])) / valueSpan;
  const labelStyle = {
    font: regularFont,
    size: 7,
    color: PDF_COLORS.textSecondary,
  };
  const labelInterval = Math.ceil(points.length / MAX_TIME_LABELS);

  drawText(page, chart.title, {
    font: boldFont,
    size: 10,
    x: box.x,
    y: top + 14,
  });
  for (const value of gridValues) {
    const y = getY(value);
    page.drawLine({
      start: {x: left, y},
      end: {x: right, y},
      thickness: 0.4,
      color: PDF_COLORS.divider,
    });
    drawText(page, formatAxisValue(value, chart, localizer), {
      ...labelStyle,
      x: left - 6,
      y: y - 2,
      align: 'right',
    });
  }
  points.forEach(({time, value}, index) => {
    if (index % labelInterval === 0) {
      const label = localizer.formatLocalTime(time, chart.timeFormat);
      drawText(page, label, {
        ...labelStyle,
        x: getX(index),
        y: box.y + 4,
        align: 'center',
      });
      page.drawCircle({
        x: getX(index),
        y: getY(value),
        size: 1.5,
        color: PDF_COLORS.text,
      });
    }
  });
  // An SVG path's y axis points down.
  const path = points
    .map(({value}, index) => `${getX(index)},${-getY(value)}`)
    .join(' L ');
  page.drawSvgPath(`M ${path}`, {
    x: 0,
    y: 0,
    borderColor: PDF_COLORS.text,
    borderWidth: 1,
  });
}
