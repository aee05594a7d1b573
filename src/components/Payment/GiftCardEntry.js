import {
  createTextField,
  DomainError,
  getGiftCardTenderLimit,
  MAX_NAME_LENGTH,
  positiveAmountField,
} from '@tillwell/core';
import {Button} from 'common/Button';
import {FormError, FormField, MoneyField, useSchemaForm} from 'common/forms';
import {Column} from 'common/Stack';
import {CodeField} from 'components/Records/CodeField';
import {useServices} from 'hooks/useServices';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import Gift from 'lucide-react-native/icons/gift';
import {addGiftCardTender} from 'store/cart/paymentDraft';
import {z} from 'zod';

const giftCardSchema = z.object({
  code: createTextField(MAX_NAME_LENGTH).min(1, 'required'),
  amount: positiveAmountField.nullable(),
});

export function GiftCardEntry({payment: {draft, settlement, updateDraft}}) {
  const {t, formatMoney} = useLocalization();
  const {giftCards} = useServices();
  const {user} = useShop();
  const {openAmount} = settlement;

  /** A payout credits the card, so its balance sets no limit. */
  function getTenderLimit({id, balance}) {
    return draft.isRefund
      ? openAmount
      : getGiftCardTenderLimit({
          giftCardId: id,
          balance,
          tenders: draft.tenders,
          remaining: openAmount,
        });
  }

  const form = useSchemaForm({
    schema: giftCardSchema,
    defaultValues: {code: '', amount: null},
    async onSubmit({code, amount}) {
      const giftCard = await giftCards.findGiftCardByCode({
        actorId: user.id,
        code,
      });
      const limit = getTenderLimit(giftCard);
      if (limit === 0) {
        throw new DomainError(
          'giftCardEmpty',
          `Gift card ${giftCard.id} has no undrafted balance`,
          {field: 'code'},
        );
      }
      if (amount > limit) {
        throw new DomainError(
          'giftCardAmountTooLarge',
          `amount ${amount} exceeds limit ${limit}`,
          {field: 'amount', limit: formatMoney(limit)},
        );
      }
      updateDraft(addGiftCardTender, giftCard, amount ?? limit);
    },
  });

  return (
    <Column gap={16}>
      <FormField
        form={form}
        name="code"
        component={CodeField}
        label={t('payment.giftCardCode')}
        scanTitle={t('payment.scanGiftCard')}
        autoCapitalize="characters"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <FormField
        form={form}
        name="amount"
        component={MoneyField}
        isOptional
        label={t('payment.amount')}
        hint={t('payment.giftCardHint', {amount: formatMoney(openAmount)})}
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <Button
        isLarge
        icon={Gift}
        title={t('payment.addGiftCard')}
        isDisabled={openAmount === 0}
        onPress={form.submit}
      />
    </Column>
  );
}
