import {addDays, dateField} from '@tillwell/core';
import {Banner} from 'common/Badge';
import {
  DateField,
  FieldFrame,
  FormDialog,
  FormField,
  useSchemaForm,
} from 'common/forms';
import {useServiceMutation} from 'hooks/useService';
import {useShop, useToday} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useDispatch, useSelector} from 'react-redux';
import {createCheckoutCart} from 'store/cart/checkout';
import {cartCleared, cartRefreshRequested, selectSale} from 'store/cart/slice';
import {z} from 'zod';
import {CustomerButton} from './CustomerButton';
import {useSaleTotals} from './useSaleTotals';

/** Saves the cart as an invoice and closes with its order id. */
export function InvoiceDialog({onClose}) {
  const {t, formatMoney} = useLocalization();
  const {store} = useShop();
  const today = useToday();
  const dispatch = useDispatch();
  const sale = useSelector(selectSale);
  const {total} = useSaleTotals();
  const {mutateAsync: saveInvoice} = useServiceMutation(
    'sales',
    'saveInvoice',
    {
      onError: () => dispatch(cartRefreshRequested()),
    },
  );
  const form = useSchemaForm({
    schema: z.object({
      dueDate: dateField.refine(date => date >= today, 'dueDateInPast'),
    }),
    defaultValues: {dueDate: addDays(today, store.invoiceDueDays)},
    async onSubmit({dueDate}) {
      const orderId = await saveInvoice({
        cart: createCheckoutCart(sale),
        expectedTotal: total,
        dueDate,
      });
      dispatch(cartCleared());
      onClose(orderId);
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('register.saveInvoice')}
      subtitle={t('register.invoiceMessage', {total: formatMoney(total)})}
      submitTitle={t('register.invoiceSubmit')}
      onClose={onClose}>
      {sale.paymentDraft?.tenders.length > 0 && (
        <Banner tone="warning" message={t('register.invoiceDropsTenders')} />
      )}
      <FieldFrame
        label={t('register.customer')}
        hint={t('register.invoiceCustomerHint')}>
        <CustomerButton />
      </FieldFrame>
      <FormField
        form={form}
        name="dueDate"
        component={DateField}
        label={t('register.dueDate')}
      />
    </FormDialog>
  );
}
