import {getQuickCashAmounts} from '@tillwell/core';
import {Keypad} from 'common/Keypad';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {Touchable} from 'common/Touchable';
import {useLocalization} from 'localization';
import {getLargestNote} from 'services/shifts/denominations';
import {
  appendDigits,
  deleteLastDigit,
  setEntryAmount,
} from 'store/cart/paymentDraft';
import {createStyles, RADIUS, useLayout} from 'theme';

const QUICK_AMOUNT_COUNT = 4;
const PHONE_QUICK_AMOUNT_COUNT = 3;

function QuickAmount({title, isSelected, onPress}) {
  const {isPhone} = useLayout();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.quickAmount,
        isPhone && styles.phoneQuickAmount,
        isSelected && styles.selected,
      ]}>
      <Text
        variant={isPhone ? 'label' : 'bodyLarge'}
        weight="Medium"
        color={isSelected ? 'accentText' : 'text'}>
        {title}
      </Text>
    </Touchable>
  );
}

function QuickAmounts({payment: {draft, settlement, updateDraft}}) {
  const {t, currency, exponent, formatMoney} = useLocalization();
  const {isPhone} = useLayout();
  const {entryAmount, exactAmount} = settlement;
  const noteAmounts =
    draft.method === 'cash' && !draft.isRefund
      ? getQuickCashAmounts(exactAmount, {
          exponent,
          largestNote: getLargestNote(currency),
          count: isPhone ? PHONE_QUICK_AMOUNT_COUNT : QUICK_AMOUNT_COUNT,
        })
      : [];
  return (
    <Row
      gap={isPhone ? 6 : 10}
      isWrapping
      role="radiogroup"
      aria-label={t('payment.quickAmounts')}>
      <QuickAmount
        title={t('payment.exact', {amount: formatMoney(exactAmount)})}
        isSelected={entryAmount === exactAmount}
        onPress={() => updateDraft(setEntryAmount, null)}
      />
      {noteAmounts.map(amount => (
        <QuickAmount
          key={amount}
          title={formatMoney(amount, {isShort: true})}
          isSelected={entryAmount === amount}
          onPress={() => updateDraft(setEntryAmount, amount)}
        />
      ))}
    </Row>
  );
}

function getLabelKey({method, isRefund}) {
  if (isRefund) {
    return 'payment.amountPaidOut';
  }
  return `payment.entryLabels.${method}`;
}

/** The amount of the selected method, with quick amounts and a keypad. */
export function AmountEntry({payment}) {
  const {draft, settlement, updateDraft} = payment;
  const {t, formatMoney} = useLocalization();
  const {isPhone} = useLayout();
  const styles = useStyles();
  const {entryAmount, exactAmount, isEntryTooLarge} = settlement;
  return (
    <Column gap={isPhone ? 12 : 28} style={styles.entry}>
      <Row
        gap={16}
        justify="space-between"
        style={isPhone ? styles.phoneAmountRow : styles.amountRow}>
        {/* The error replaces the label, so the keys stay where they are. */}
        <Text
          variant={isPhone ? 'body' : 'bodyLarge'}
          color={isEntryTooLarge ? 'danger' : 'textSecondary'}
          role={isEntryTooLarge ? 'alert' : undefined}
          style={styles.label}>
          {isEntryTooLarge
            ? t('payment.entryTooLarge', {amount: formatMoney(exactAmount)})
            : t(getLabelKey(draft))}
        </Text>
        <Text
          variant={isPhone ? 'title' : 'display'}
          color={isEntryTooLarge ? 'danger' : 'text'}
          aria-live="polite"
          testID="entry-amount">
          {formatMoney(entryAmount)}
        </Text>
      </Row>
      <QuickAmounts payment={payment} />
      <Keypad
        onDigits={digits => updateDraft(appendDigits, digits)}
        onBackspace={() => updateDraft(deleteLastDigit)}
        style={[styles.entry, !isPhone && styles.keypad]}
      />
    </Column>
  );
}

const useStyles = createStyles(({colors}) => ({
  entry: {flexGrow: 1},
  keypad: {minHeight: 280},
  amountRow: {minHeight: 66},
  phoneAmountRow: {minHeight: 44},
  label: {flexShrink: 1},
  quickAmount: {
    flexGrow: 1,
    minWidth: 104,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.medium,
  },
  phoneQuickAmount: {minWidth: 48, minHeight: 44, paddingHorizontal: 6},
  selected: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentTint,
  },
}));
