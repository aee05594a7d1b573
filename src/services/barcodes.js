import JsBarcode from 'jsbarcode';

export function calculateEanCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
      0,
    );
  return (10 - (weightedSum % 10)) % 10;
}

const RETAIL_FORMATS_BY_LENGTH = {8: 'EAN8', 12: 'UPC', 13: 'EAN13'};

function getFormat(value) {
  const hasCheckDigit =
    /^\d+$/.test(value) &&
    value.endsWith(String(calculateEanCheckDigit(value.slice(0, -1))));
  return (hasCheckDigit && RETAIL_FORMATS_BY_LENGTH[value.length]) || 'CODE128';
}

/** A longer code would print too narrow to scan. */
export function isEncodableBarcode(value) {
  return /^[ -~]{1,30}$/.test(value);
}

/** Returns the bars of printable ASCII `value` as `{start, width}`, in modules. */
export function encodeBarcode(value) {
  const target = {};
  JsBarcode(target, value, {format: getFormat(value), flat: true});
  const modules = target.encodings.map(encoding => encoding.data).join('');
  return {
    moduleCount: modules.length,
    bars: [...modules.matchAll(/1+/g)].map(match => ({
      start: match.index,
      width: match[0].length,
    })),
  };
}
