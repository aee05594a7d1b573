import {roundToIncrement} from '@tillwell/core';
import {Button} from 'common/Button';
import {Divider, ValueRow} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {FormError} from 'common/forms';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {AmountRows} from 'components/Orders/OrderItemsCard';
import {useIsKeyboardVisible} from 'hooks/useIsKeyboardVisible';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {ScrollView, StyleSheet} from 'react-native';
import {getPaymentRows} from 'services/orders/amountRows';
import {useLayout} from 'theme';
import {RefundTendersDialog} from './RefundTendersDialog';

/** Lists the returned items; only a wide window has room for it. */
function ReturnedItems({draft}) {
  const {t, formatMoney, formatNumber} = useLocalization();
  const lines = draft.lines.filter(line => line.selection.qty > 0);
  return (
    <>
      <Text variant="heading" role="heading">
        {t('common.itemCount', {count: draft.itemCount})}
      </Text>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.items}>
        {lines.length === 0 && (
          <Text color="textSecondary">
            {t('orders.refundForm.chooseItems')}
          </Text>
        )}
        {lines.map(({id, nameSnapshot, selection}) => (
          <Text key={id} numberOfLines={1}>
            {formatNumber(selection.qty)} × {nameSnapshot}
          </Text>
        ))}
      </ScrollView>
      {draft.tax > 0 && (
        <ValueRow
          label={t('orders.refundForm.includedTax')}
          value={formatMoney(draft.tax)}
        />
      )}
      <ValueRow
        isStrong
        label={t('common.total')}
        value={formatMoney(draft.total)}
      />
      <Divider />
    </>
  );
}

/** Returns the payment that `tender` will become, as a positive amount. */
function roundTender(tender, cashIncrement) {
  const increment = tender.method === 'cash' ? cashIncrement : 0;
  const amount = roundToIncrement(tender.amount, increment);
  return {...tender, amount, rounding: amount - tender.amount};
}

function RefundTenders({draft: {total, tenders, payments, chooseTenders}}) {
  const localizer = useLocalization();
  const {t} = localizer;
  const {cashIncrement} = useShop().store;
  const {openDialog} = useDialogs();

  async function changeTenders() {
    const newTenders = await openDialog(RefundTendersDialog, {
      total,
      tenders,
      payments,
    });
    if (newTenders) {
      chooseTenders(newTenders);
    }
  }

  return (
    <Column gap={4}>
      <Row justify="space-between">
        <Text variant="label">{t('orders.refundForm.refundTo')}</Text>
        <Button
          variant="link"
          title={t('orders.refundForm.changeTenders')}
          onPress={changeTenders}
          style={styles.changeButton}
        />
      </Row>
      <AmountRows
        rows={getPaymentRows(
          localizer,
          tenders.map(tender => roundTender(tender, cashIncrement)),
        )}
      />
    </Column>
  );
}

export function RefundPanel({draft, form, isExchange, isSaving}) {
  const {t, formatMoney} = useLocalization();
  const {isPhone, isWide} = useLayout();
  // A phone has no room for the reason, the keyboard and the tenders at once.
  const areTendersHidden = useIsKeyboardVisible() && isPhone;
  return (
    <>
      {isWide && <ReturnedItems draft={draft} />}
      {isExchange && (
        <Text color="textSecondary">{t('orders.refundForm.exchangeHint')}</Text>
      )}
      {!isExchange && !areTendersHidden && draft.total > 0 && (
        <RefundTenders draft={draft} />
      )}
      <FormError form={form} />
      <Button
        isLarge
        variant="primary"
        testID="refund-submit"
        title={t(
          isExchange ? 'orders.refundForm.chooseNewItems' : 'orders.refund',
        )}
        trailingText={formatMoney(draft.total)}
        isDisabled={draft.itemCount === 0}
        isLoading={isSaving}
        onPress={form.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  items: {gap: 8},
  changeButton: {marginRight: -8},
});
