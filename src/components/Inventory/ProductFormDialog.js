import {Dialog} from 'common/dialogs/Dialog';
import {FieldRow, FormDialog, useSchemaForm} from 'common/forms';
import {ErrorState, LoadingState} from 'common/States';
import {NameField} from 'components/Records/ContactFields';
import {pickChangedValues} from 'components/Records/pickChangedValues';
import {useServiceMutation, useServiceQuery} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useState} from 'react';
import {
  CodeFields,
  GroupingFields,
  PriceFields,
  StockFields,
  TaxFields,
} from './ProductFields';
import {createFormValues, productFormSchema} from './productForm';
import {ProductImageField} from './ProductImageField';

const DIALOG_WIDTH = 760;

function ProductForm({product, defaultValues, actorId, onClose}) {
  const {t} = useLocalization();
  const {mutateAsync: saveProduct} = useServiceMutation(
    'products',
    'saveProduct',
  );
  // `product` reloads after each sale; changes are measured against what the form first showed.
  const [initialValues] = useState(() =>
    createFormValues(product, defaultValues),
  );
  const form = useSchemaForm({
    schema: productFormSchema,
    defaultValues: initialValues,
    async onSubmit(formValues) {
      const {stock, photoUri, ...values} = product
        ? pickChangedValues(formValues, initialValues)
        : {...formValues, stock: formValues.stock || undefined};
      onClose(
        await saveProduct({actorId, id: product?.id, values, stock, photoUri}),
      );
    },
  });

  return (
    <FormDialog
      form={form}
      title={t(product ? 'inventory.editTitle' : 'inventory.createTitle')}
      width={DIALOG_WIDTH}
      onClose={onClose}>
      <FieldRow>
        <NameField form={form} autoFocus={!product} />
        <ProductImageField form={form} />
      </FieldRow>
      <PriceFields form={form} />
      <TaxFields form={form} />
      <StockFields form={form} />
      <CodeFields form={form} />
      <GroupingFields form={form} actorId={actorId} />
    </FormDialog>
  );
}

/**
 * Edits `productId`, or adds a product that starts from `defaultValues`. Closes with
 * the product id. `actorId` is a manager who approved this in a cashier's session.
 */
export function ProductFormDialog({productId, actorId: approverId, ...props}) {
  const {t} = useLocalization();
  const {user} = useShop();
  const actorId = approverId ?? user.id;
  const query = useServiceQuery(
    'products',
    'getProduct',
    {actorId, id: productId},
    {enabled: Boolean(productId), gcTime: 0},
  );
  if (productId && !query.data) {
    return (
      <Dialog
        title={t('inventory.editTitle')}
        width={DIALOG_WIDTH}
        onClose={props.onClose}>
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <LoadingState />
        )}
      </Dialog>
    );
  }
  return <ProductForm product={query.data} actorId={actorId} {...props} />;
}
