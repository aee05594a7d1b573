import {fill, rectangle, rgb, setFillingColor} from 'pdf-lib';
import {encodeBarcode} from '../barcodes';

/** 0.33 mm, the nominal width of a retail barcode's module, in points. */
const MAX_MODULE_WIDTH = (0.33 * 72) / 25.4;
const QUIET_ZONE_MODULES = 10;
const BAR_COLOR = rgb(0, 0, 0);

/** Draws the bars of `value`, centred between `left` and `right`. */
export function drawBarcode(page, value, {left, right, top, bottom}) {
  const {bars, moduleCount} = encodeBarcode(value);
  const moduleWidth = Math.min(
    MAX_MODULE_WIDTH,
    (right - left) / (moduleCount + QUIET_ZONE_MODULES),
  );
  const barsLeft = (left + right - moduleCount * moduleWidth) / 2;
  // One path for all bars: drawRectangle writes a dozen operators for each.
  page.pushOperators(
    setFillingColor(BAR_COLOR),
    ...bars.map(({start, width}) =>
      rectangle(
        barsLeft + start * moduleWidth,
        bottom,
        width * moduleWidth,
        top - bottom,
      ),
    ),
    fill(),
  );
}
