import {formatDecimal, getCurrencyExponent, getLocalTime} from '@tillwell/core';
import {STRINGS, translate} from './translate';

/** The region follows the currency, not the device, so a receipt reads the same on every register. */
const LOCALES_BY_CURRENCY = {
  en: {
    USD: 'en-US',
    CAD: 'en-CA',
    AUD: 'en-AU',
    NZD: 'en-NZ',
    INR: 'en-IN',
    SGD: 'en-SG',
    PHP: 'en-PH',
  },
  de: {CHF: 'de-CH'},
};
const DEFAULT_LOCALES = {en: 'en-GB', de: 'de-DE'};

const DATE_FORMATS = {
  date: {year: 'numeric', month: 'short', day: 'numeric'},
  numericDate: {year: 'numeric', month: '2-digit', day: '2-digit'},
  monthDay: {month: 'short', day: 'numeric'},
  weekday: {weekday: 'short', month: 'short', day: 'numeric'},
  month: {year: 'numeric', month: 'long'},
  time: {hour: 'numeric', minute: '2-digit'},
  dateTime: {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
};

function buildLocalizer(language, currency) {
  const locale =
    LOCALES_BY_CURRENCY[language][currency] ?? DEFAULT_LOCALES[language];
  const exponent = getCurrencyExponent(currency);
  const createMoneyFormat = minimumFractionDigits =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits,
      maximumFractionDigits: exponent,
    });
  const moneyFormat = createMoneyFormat(exponent);
  const wholeMoneyFormat = createMoneyFormat(0);
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 4,
  });
  const decimalSeparator = numberFormat.format(0.5)[1];
  const dateFormats = {};
  const t = (key, values) => translate(language, key, values);

  function formatLocalTime(localTime, format) {
    dateFormats[format] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_FORMATS[format],
      timeZone: 'UTC',
    });
    return dateFormats[format].format(localTime);
  }

  /** `isShort` drops the decimals of a whole amount. */
  function formatMoney(amount, {isShort = false} = {}) {
    const format =
      isShort && amount % 10 ** exponent === 0 ? wholeMoneyFormat : moneyFormat;
    // Adding 0 turns a negative zero into 0.
    return format.format(amount / 10 ** exponent + 0);
  }

  return {
    language,
    locale,
    currency,
    exponent,
    decimalSeparator,
    currencySymbol: wholeMoneyFormat.format(0).replace(/[\d\s]/g, ''),
    t,
    formatMoney,
    formatLocalTime,
    formatNumber: value => numberFormat.format(value),
    formatPercent: value =>
      t('common.percent', {value: numberFormat.format(value)}),
    /** An amount as a user would type it. */
    formatAmountInput: amount =>
      formatDecimal(amount, exponent).replace('.', decimalSeparator),
    /** Formats a `YYYY-MM-DD` date. */
    formatDate: (date, format = 'date') =>
      formatLocalTime(Date.parse(date), format),
    /** Formats a row's `createdAt` at its own `utcOffset`. */
    formatMoment: (row, format = 'dateTime') =>
      formatLocalTime(getLocalTime(row), format),
    /** An error without a known code is a storage or programming fault. */
    formatError: ({code, details = {}}, fallbackCode = 'unexpected') =>
      t(`errors.${STRINGS.en.errors[code] ? code : fallbackCode}`, details),
  };
}

const localizersByKey = {};

/** Text and formats for one language and currency. Each is built once, as Intl formats are slow to construct. */
export function createLocalizer({language, currency = 'USD'}) {
  const key = `${language} ${currency}`;
  localizersByKey[key] ??= buildLocalizer(language, currency);
  return localizersByKey[key];
}
