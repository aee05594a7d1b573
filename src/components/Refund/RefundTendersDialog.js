import {amountField, DomainError, sumBy, TENDER_METHODS} from '@tillwell/core';
import {Button} from 'common/Button';
import {ValueRow} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {FormDialog, FormField, MoneyField, useSchemaForm} from 'common/forms';
import {ScanDialog} from 'components/Scanner/ScanDialog';
import {useErrorToast} from 'hooks/useErrorToast';
import {useServices} from 'hooks/useServices';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import Gift from 'lucide-react-native/icons/gift';
import {useFieldArray, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {getPaymentLabel} from 'services/orders/amountRows';
import {z} from 'zod';

const splitSchema = z.object({
  tenders: z.array(z.looseObject({amount: amountField.nullable()})),
});

const sumAmounts = tenders => sumBy(tenders, ({amount}) => amount || 0);

/** One row per plain method and per gift card that is known here, holding its amount in `tenders`. */
function createTenderRows(tenders, payments) {
  const giftCardCodesById = new Map(
    [...payments, ...tenders]
      .filter(({giftCardId}) => giftCardId)
      .map(({giftCardId, giftCardCode}) => [giftCardId, giftCardCode]),
  );
  return [
    ...TENDER_METHODS.filter(method => method !== 'gift_card').map(method => ({
      method,
      giftCardId: null,
    })),
    ...[...giftCardCodesById].map(([giftCardId, giftCardCode]) => ({
      method: 'gift_card',
      giftCardId,
      giftCardCode,
    })),
  ].map(row => ({
    ...row,
    amount:
      tenders.find(
        ({method, giftCardId}) =>
          method === row.method && giftCardId === row.giftCardId,
      )?.amount ?? null,
  }));
}

/** Lets the manager change or split `tenders`; closes with tenders that sum to `total`. */
export function RefundTendersDialog({total, tenders, payments, onClose}) {
  const localizer = useLocalization();
  const {t, formatMoney} = localizer;
  const {giftCards} = useServices();
  const {user} = useShop();
  const {openDialog} = useDialogs();
  const showError = useErrorToast();
  const form = useSchemaForm({
    schema: splitSchema,
    defaultValues: {tenders: createTenderRows(tenders, payments)},
    onSubmit(values) {
      const amount = sumAmounts(values.tenders);
      if (amount !== total) {
        throw new DomainError(
          'refundSplitMismatch',
          `tenders sum to ${amount}, not to total ${total}`,
          {amount: formatMoney(total)},
        );
      }
      onClose(values.tenders.filter(tender => tender.amount > 0));
    },
  });
  const fieldArray = {control: form.control, name: 'tenders'};
  const {fields, append} = useFieldArray(fieldArray);
  const remaining = total - sumAmounts(useWatch(fieldArray));

  function assignTotal(targetIndex) {
    fields.forEach((field, index) =>
      form.setValue(
        `tenders.${index}.amount`,
        index === targetIndex ? total : null,
        {shouldDirty: true, shouldValidate: true},
      ),
    );
  }

  async function addGiftCard() {
    const code = await openDialog(ScanDialog, {
      title: t('orders.refundForm.addGiftCard'),
    });
    const giftCard =
      code && (await giftCards.findGiftCardByCode({actorId: user.id, code}));
    if (
      giftCard &&
      fields.every(({giftCardId}) => giftCardId !== giftCard.id)
    ) {
      append({
        method: 'gift_card',
        giftCardId: giftCard.id,
        giftCardCode: giftCard.code,
        amount: remaining > 0 ? remaining : null,
      });
    }
  }

  return (
    <FormDialog
      form={form}
      title={t('orders.refundForm.tendersTitle', {amount: formatMoney(total)})}
      submitTitle={t('common.apply')}
      onClose={onClose}>
      <ValueRow
        label={t('orders.refundForm.remaining')}
        value={formatMoney(remaining)}
        color={remaining === 0 ? 'success' : 'danger'}
      />
      {fields.map((field, index) => {
        const label = getPaymentLabel(localizer, field);
        return (
          <FormField
            key={field.id}
            form={form}
            name={`tenders.${index}.amount`}
            component={MoneyField}
            label={label}
            trailing={
              <Button
                variant="link"
                title={t('orders.refundForm.fullAmount')}
                label={`${t('orders.refundForm.fullAmount')}: ${label}`}
                onPress={() => assignTotal(index)}
                style={styles.fullAmount}
              />
            }
          />
        );
      })}
      <Button
        icon={Gift}
        title={t('orders.refundForm.addGiftCard')}
        onPress={() => addGiftCard().catch(showError)}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  fullAmount: {minHeight: 44, marginRight: -8},
});
