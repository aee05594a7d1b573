import {sumBy} from '@tillwell/core';
import {Icon} from 'common/Icon';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import Check from 'lucide-react-native/icons/check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {View} from 'react-native';
import {createStyles, RADIUS} from 'theme';

/** The receipt's total, under what just happened if `isNewSale`. */
export function ReceiptOutcome({receipt, isNewSale}) {
  const {t, formatMoney} = useLocalization();
  const styles = useStyles();
  return (
    <Column isFlexible align="center" gap={4} style={styles.outcome}>
      <View style={[styles.circle, isNewSale && styles.successCircle]}>
        <Icon
          icon={isNewSale ? Check : ReceiptText}
          color={isNewSale ? 'success' : 'textSecondary'}
          size={40}
        />
      </View>
      <Text variant="heading" align="center">
        {isNewSale ? t(`receipt.outcomes.${receipt.kind}`) : t('common.total')}
      </Text>
      <Text variant="display" align="center">
        {formatMoney(receipt.total)}
      </Text>
    </Column>
  );
}

/** The cash that the cashier owes: a sale's change, or the cash part of a refund. */
export function CashDue({receipt}) {
  const {t, formatMoney} = useLocalization();
  const styles = useStyles();
  const cashPayments = receipt.payments.filter(({method}) => method === 'cash');
  if (cashPayments.length === 0) {
    return null;
  }
  const refundedCash = -sumBy(cashPayments, payment => payment.amount);
  const isRefund = refundedCash > 0;
  return (
    <Row isWrapping gap={0} justify="space-between" style={styles.cashDue}>
      <Text variant="subheading" color="success">
        {isRefund ? t('receipt.cashToHandBack') : t('receipt.changeDue')}
      </Text>
      <Text variant="display" color="success" testID="receipt-change">
        {formatMoney(isRefund ? refundedCash : receipt.change)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  outcome: {justifyContent: 'center'},
  circle: {
    width: 88,
    height: 88,
    marginBottom: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.background,
  },
  successCircle: {backgroundColor: colors.successTint},
  cashDue: {
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.successTint,
  },
}));
