import {MAX_AMOUNT} from '@tillwell/core';

const MAX_TEXT_LENGTH = 50;
const UNIT = String.raw`(?:[A-Z]{0,2}[$€£¥₹₱₩₺₪₫฿₦₽₴]|[A-Z]{3}|[Kk]r\.?|Fr\.?|zł|Kč|%)`;
const NUMBER_PATTERN = new RegExp(
  String.raw`^([-+]?)\s*${UNIT}?\s*(-?)([\d.,'’\s]*\d[.,]?)(?:[-–]{1,2})?\s*${UNIT}?$`,
);

/** Western and Indian digit groups. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}(?:_\d{2,3})*_\d{3}$/;

/** `4.5E-01` becomes `.4500`; the padding keeps three decimals from reading as thousands. */
function expandExponent(text, sign, whole, fraction = '', exponentText) {
  const digits = whole + fraction;
  const pointIndex = 1 + Number(exponentText);
  const paddedDigits =
    '0'.repeat(Math.max(0, -pointIndex)) + digits.padEnd(pointIndex, '0');
  const splitIndex = Math.max(0, pointIndex);
  const decimals = paddedDigits.slice(splitIndex).padEnd(4, '0');
  return `${sign}${paddedDigits.slice(0, splitIndex)}.${decimals}`;
}

/** Returns the sign and the digits with their separators, without a currency or percent sign. */
function splitSign(text) {
  const signedText = text
    .slice(0, MAX_TEXT_LENGTH + 1)
    .normalize('NFKC')
    .replace(/^'/, '')
    .replace(/^(-?)(\d)(?:[.,](\d+))?e([-+]?\d{1,2})$/i, expandExponent)
    .replace(/−/g, '-')
    .replace(/^\((.*)\)$|^(.*\d)-$/, '-$1$2');
  const match =
    text.length <= MAX_TEXT_LENGTH && NUMBER_PATTERN.exec(signedText);
  return match
    ? {isNegative: match[1] === '-' || match[2] === '-', digits: match[3]}
    : null;
}

function readDigits(digits, decimalSeparator) {
  const [wholeText, fraction = '', ...rest] = digits.split(decimalSeparator);
  const whole = wholeText.trim().replace(/\D/g, '_');
  const isValid =
    rest.length === 0 &&
    /^\d*$/.test(fraction) &&
    (/^\d*$/.test(whole) || GROUPED_DIGITS.test(whole));
  return isValid ? {whole: whole.replace(/_/g, ''), fraction} : null;
}

/** Returns the valid readings of `digits`. `1.234` has two; an integer has one, with no separator. */
function getReadings(digits) {
  const separators = /[.,]/.test(digits) ? ['.', ','] : [null];
  return separators.flatMap(decimalSeparator => {
    const reading = readDigits(digits, decimalSeparator ?? '.');
    return reading ? [{...reading, decimalSeparator}] : [];
  });
}

/** Returns the decimal separator that `text` proves, or null. */
export function findDecimalSeparator(text) {
  const number =
    /[.,]/.test(text) && !/\de[-+\d]/i.test(text) && splitSign(text);
  const readings = number ? getReadings(number.digits) : [];
  return readings.length === 1 ? readings[0].decimalSeparator : null;
}

/**
 * Parses a spreadsheet's number into `{value}`, an integer scaled by
 * 10^exponent, or `{errorCode}`. `decimalSeparator` is the file's, or null when
 * unknown; it decides only what can be read in two ways.
 */
export function parseNumber(text, {exponent, decimalSeparator, canRound}) {
  const number = splitSign(text);
  const readings = number ? getReadings(number.digits) : [];
  if (readings.length === 0) {
    return {errorCode: 'notNumber'};
  }
  const reading =
    readings.length === 1
      ? readings[0]
      : readings.find(other => other.decimalSeparator === decimalSeparator);
  if (!reading) {
    return {errorCode: 'ambiguousNumber'};
  }
  const excessDigits = reading.fraction.slice(exponent);
  // A spreadsheet writes 4.99 as 4.9899999999999 at times.
  if (!canRound && !/^(0*$|0{6}|9{6})/.test(excessDigits)) {
    return {errorCode: exponent === 0 ? 'notInteger' : 'tooManyDecimals'};
  }
  const magnitude =
    Number(
      reading.whole + reading.fraction.slice(0, exponent).padEnd(exponent, '0'),
    ) + (excessDigits >= '5' ? 1 : 0);
  if (magnitude > MAX_AMOUNT) {
    return {errorCode: 'outOfRange'};
  }
  return {value: number.isNegative ? 0 - magnitude : magnitude};
}
