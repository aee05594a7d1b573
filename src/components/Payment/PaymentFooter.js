import {Banner} from 'common/Badge';
import {Button} from 'common/Button';
import {ValueRow} from 'common/Card';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useDoubleTapGuard} from 'hooks/useDoubleTapGuard';
import {useExclusiveCallback} from 'hooks/useExclusiveCallback';
import {useLocalization} from 'localization';
import {createStyles, RADIUS, useLayout} from 'theme';

function PaymentNotice({payment: {error, settlement, hasBalanceChanged}}) {
  const {t, formatError} = useLocalization();
  if (error) {
    return <Banner tone="danger" message={formatError(error)} />;
  }
  if (settlement.isOverpaid && !settlement.isEntryTooLarge) {
    return <Banner tone="danger" message={t('payment.overpaid')} />;
  }
  return hasBalanceChanged ? (
    <Banner tone="warning" message={t('payment.totalChanged')} />
  ) : null;
}

function ChangeDue({change}) {
  const {t, formatMoney} = useLocalization();
  const {isPhone} = useLayout();
  const styles = useStyles();
  return (
    <Row
      justify="space-between"
      isWrapping
      aria-live="polite"
      style={[styles.change, isPhone && styles.phoneChange]}>
      <Text variant="subheading" color="success">
        {t('payment.change')}
      </Text>
      <Text
        variant={isPhone ? 'title' : 'display'}
        color="success"
        testID="change-due">
        {formatMoney(change)}
      </Text>
    </Row>
  );
}

function CompleteButton({isDisabled, onComplete}) {
  const {t} = useLocalization();
  const {isWide} = useLayout();
  // In a narrow window Complete lies exactly where Pay was.
  const isGuarded = useDoubleTapGuard() && !isWide;
  const [complete, isCompleting] = useExclusiveCallback(onComplete);
  return (
    <Button
      isLarge
      variant="primary"
      testID="complete"
      title={t('payment.complete')}
      isDisabled={isDisabled || isGuarded}
      isLoading={isCompleting}
      onPress={complete}
    />
  );
}

export function PaymentFooter({payment, style}) {
  const {t, formatMoney} = useLocalization();
  const {isPhone} = useLayout();
  const {remaining, rounding, change, isComplete} = payment.settlement;
  return (
    <Column gap={isPhone ? 8 : 12} style={style}>
      <PaymentNotice payment={payment} />
      {rounding !== 0 && (
        <ValueRow
          label={t('payment.rounding')}
          value={formatMoney(rounding)}
          testID="rounding"
        />
      )}
      <ValueRow
        label={t('payment.remaining')}
        value={formatMoney(remaining)}
        isStrong={remaining > 0}
        testID="remaining"
      />
      {change > 0 && <ChangeDue change={change} />}
      <CompleteButton isDisabled={!isComplete} onComplete={payment.complete} />
    </Column>
  );
}

const useStyles = createStyles(({colors}) => ({
  change: {
    paddingHorizontal: 20,
    paddingVertical: 16,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.successTint,
  },
  phoneChange: {paddingVertical: 6},
}));
