import {amountField, MAX_CART_LINES} from '@tillwell/core';
import {useDialogs} from 'common/dialogs/context';
import {FormDialog, FormField, MoneyField, useSchemaForm} from 'common/forms';
import {showToast} from 'common/toasts';
import {useLocalization} from 'localization';
import {useCallback} from 'react';
import {useStore} from 'react-redux';
import {productAdded, selectLines} from 'store/cart/slice';
import {z} from 'zod';

const priceSchema = z.object({unitPrice: amountField});

function PriceDialog({name, onClose}) {
  const {t} = useLocalization();
  const form = useSchemaForm({
    schema: priceSchema,
    defaultValues: {unitPrice: null},
    onSubmit: ({unitPrice}) => onClose(unitPrice),
  });
  return (
    <FormDialog
      form={form}
      title={name}
      width={420}
      submitTitle={t('common.add')}
      onClose={onClose}>
      <FormField
        form={form}
        name="unitPrice"
        component={MoneyField}
        label={t('register.price')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}

/** Returns a stable `addProduct(product)`, which asks for the price of a product that has none. */
export function useAddProduct() {
  const {formatError} = useLocalization();
  const {openDialog} = useDialogs();
  const reduxStore = useStore();

  return useCallback(
    async product => {
      const unitPrice =
        product.price ?? (await openDialog(PriceDialog, {name: product.name}));
      if (unitPrice === undefined) {
        return;
      }
      const previousLines = selectLines(reduxStore.getState());
      reduxStore.dispatch(productAdded({product, unitPrice}));
      if (
        previousLines.length === MAX_CART_LINES &&
        previousLines === selectLines(reduxStore.getState())
      ) {
        showToast(formatError({code: 'tooManyLines'}), {isError: true});
      }
    },
    [formatError, openDialog, reduxStore],
  );
}
