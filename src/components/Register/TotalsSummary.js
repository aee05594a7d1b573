import {ValueRow} from 'common/Card';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import {View} from 'react-native';
import {createStyles} from 'theme';

function useTaxLabel({taxRates, isTaxInclusive}) {
  const {t, formatPercent} = useLocalization();
  const label = t(isTaxInclusive ? 'register.includedTax' : 'common.tax');
  return taxRates.length === 1
    ? `${label} ${formatPercent(taxRates[0])}`
    : label;
}

/** Subtotal, discount, tax and total, with the credit of an `exchange` below. */
export function TotalsSummary({totals, exchange}) {
  const {t, formatMoney} = useLocalization();
  const styles = useStyles();
  const taxLabel = useTaxLabel(totals);
  return (
    <Column gap={6}>
      <ValueRow
        label={t('common.subtotal')}
        value={formatMoney(totals.subtotal)}
        testID="subtotal"
      />
      <ValueRow
        label={t('common.discount')}
        value={formatMoney(-totals.discountTotal)}
        color={totals.discountTotal > 0 ? 'success' : 'text'}
        testID="discount-total"
      />
      <ValueRow label={taxLabel} value={formatMoney(totals.tax)} testID="tax" />
      <View style={styles.ruleFrame}>
        <View style={styles.rule} />
      </View>
      <Row justify="space-between">
        <Text variant="subheading">{t('common.total')}</Text>
        <Text variant="title" testID="total">
          {formatMoney(totals.total)}
        </Text>
      </Row>
      {exchange && (
        <ValueRow
          label={t('register.exchangeCredit')}
          value={formatMoney(-exchange.credit)}
          color="success"
          testID="exchange-credit"
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(({colors}) => ({
  // iOS dashes only a border that runs around all four sides, so three are clipped.
  ruleFrame: {height: 1, marginVertical: 5, overflow: 'hidden'},
  rule: {
    height: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
