import {nameField} from '@tillwell/core';
import {FormDialog, FormField, useSchemaForm} from 'common/forms';
import {showToast} from 'common/toasts';
import {useServiceMutation} from 'hooks/useService';
import {useLocalization} from 'localization';
import {useDispatch, useSelector} from 'react-redux';
import {cartCleared, selectItemCount, selectSale} from 'store/cart/slice';
import {z} from 'zod';
import {useSaleTotals} from './useSaleTotals';

const parkSchema = z.object({name: nameField});

/** Parks the cart under a name and closes with true. */
export function ParkDialog({subtitle, onClose}) {
  const {t} = useLocalization();
  const dispatch = useDispatch();
  const sale = useSelector(selectSale);
  const itemCount = useSelector(selectItemCount);
  const {total} = useSaleTotals();
  const {mutateAsync: parkSale} = useServiceMutation('parkedSales', 'parkSale');
  const form = useSchemaForm({
    schema: parkSchema,
    defaultValues: {name: sale.customer?.name ?? sale.lines[0]?.name},
    async onSubmit({name}) {
      await parkSale({name, sale, total, itemCount});
      dispatch(cartCleared());
      showToast(t('register.parkedAs', {name}));
      onClose(true);
    },
  });
  return (
    <FormDialog
      form={form}
      title={t('register.parkTitle')}
      subtitle={subtitle ?? t('register.parkMessage')}
      submitTitle={t('register.parkSubmit')}
      onClose={onClose}>
      <FormField
        form={form}
        name="name"
        label={t('common.name')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
