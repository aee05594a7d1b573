/** ISO 4217 currencies whose minor unit is not a hundredth, by exponent. */
const CURRENCIES_BY_EXPONENT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(
    ' ',
  ),
  3: 'BHD IQD JOD KWD LYD OMR TND'.split(' '),
};

export function getCurrencyExponent(currency) {
  return (
    [0, 3].find(exponent =>
      CURRENCIES_BY_EXPONENT[exponent].includes(currency),
    ) ?? 2
  );
}
