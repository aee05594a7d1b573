import {shortTextField} from '@tillwell/core';
import {Dialog} from 'common/dialogs/Dialog';
import {ChoiceField, FormDialog, FormField, useSchemaForm} from 'common/forms';
import {Icon} from 'common/Icon';
import {Column, Row} from 'common/Stack';
import {QueryState} from 'common/States';
import {Text} from 'common/Text';
import {showToast} from 'common/toasts';
import {useServiceMutation, useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useDispatch} from 'react-redux';
import {drawerOpenRequested} from 'store/printing/slice';
import {z} from 'zod';

const trashSchema = z.object({
  reason: shortTextField,
  isCashReturned: z.boolean('cashAnswerRequired'),
});

function listConsequences({t, formatMoney}, order, preview) {
  const {restockedQty, giftCardAmount, droppedCash, externalAmount} = preview;
  const exchangeNumbers = [
    order.exchangeSource,
    ...order.refunds.map(refund => refund.exchangeOrder),
  ]
    .filter(Boolean)
    .map(otherOrder => otherOrder.printedNumber);
  const describeAmount = (key, amount) =>
    amount > 0 && t(key, {amount: formatMoney(amount)});
  return [
    t('orders.trash.leavesReports'),
    restockedQty > 0 && t('orders.trash.restocks', {count: restockedQty}),
    describeAmount('orders.trash.restoresGiftCards', giftCardAmount),
    describeAmount('orders.trash.leavesShift', droppedCash),
    describeAmount('orders.trash.keepsExternalPayments', externalAmount),
    order.promoCode && t('orders.trash.freesPromo', {code: order.promoCode}),
    ...exchangeNumbers.map(number => t('orders.trash.keepsExchange', {number})),
  ].filter(Boolean);
}

function TrashForm({title, order, preview, onClose}) {
  const localizer = useLocalization();
  const {t, formatMoney} = localizer;
  const dispatch = useDispatch();
  const trashOrder = useServiceMutation('returns', 'trashOrder');
  const {returnableCash, hasOpenShift} = preview;
  const form = useSchemaForm({
    schema: trashSchema,
    defaultValues: {
      reason: '',
      isCashReturned: returnableCash > 0 ? null : false,
    },
    async onSubmit(values) {
      await trashOrder.mutateAsync({orderId: order.id, ...values});
      if (values.isCashReturned) {
        dispatch(drawerOpenRequested());
      }
      showToast(t('orders.trash.done', {number: order.printedNumber}));
      onClose(true);
    },
  });

  return (
    <FormDialog
      form={form}
      width={540}
      title={title}
      subtitle={t('orders.trash.irreversible')}
      submitTitle={t('orders.trash.confirm')}
      submitVariant="danger"
      onClose={onClose}>
      <Column gap={8}>
        {listConsequences(localizer, order, preview).map(text => (
          <Row key={text} gap={10}>
            <Icon icon={ArrowRight} size={16} color="textSecondary" />
            <Column isFlexible>
              <Text>{text}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      {returnableCash > 0 && (
        <FormField
          form={form}
          name="isCashReturned"
          component={ChoiceField}
          label={t('orders.trash.cashQuestion', {
            amount: formatMoney(returnableCash),
          })}
          hint={t(
            hasOpenShift
              ? 'orders.trash.cashHint'
              : 'orders.trash.cashHintWithoutShift',
          )}
          options={[
            {value: true, label: t('orders.trash.cashReturned')},
            {value: false, label: t('orders.trash.cashKept')},
          ]}
        />
      )}
      <FormField
        form={form}
        name="reason"
        label={t('orders.reason')}
        isOptional
      />
    </FormDialog>
  );
}

/** Says what trashing `order` will do, and closes with true once it is trashed. */
export function TrashDialog({order, onClose}) {
  const {t} = useLocalization();
  const title = t('orders.trash.title', {number: order.printedNumber});
  const query = useServiceQuery(
    'returns',
    'getTrashPreview',
    {orderId: order.id},
    {gcTime: 0},
  );
  if (query.data) {
    return <TrashForm {...{title, order, onClose}} preview={query.data} />;
  }
  return query.isPending ? null : (
    <Dialog title={title} onClose={onClose}>
      <QueryState query={query} />
    </Dialog>
  );
}
