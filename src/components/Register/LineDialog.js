import {
  FieldRow,
  FormDialog,
  FormField,
  IntegerField,
  MoneyField,
  useSchemaForm,
} from 'common/forms';
import {useLocalization} from 'localization';
import {lineChanged} from 'store/cart/slice';
import {DiscountFields} from './DiscountFields';
import {
  createDiscountValues,
  lineSchema,
  readDiscountValues,
} from './discountForm';
import {useDiscountApproval} from './useDiscountApproval';

/** Edits a cart line's quantity and discount, and its price if that was asked. */
export function LineDialog({line, isQuantityFocused, onRemove, onClose}) {
  const {t, formatMoney} = useLocalization();
  const approveDiscounts = useDiscountApproval();
  const form = useSchemaForm({
    schema: lineSchema,
    defaultValues: {
      qty: line.qty,
      unitPrice: line.unitPrice,
      ...createDiscountValues(line.discount),
    },
    async onSubmit({qty, unitPrice, ...values}) {
      const changes = {
        qty,
        discount: readDiscountValues(values),
        ...(line.isPriceAsked && {unitPrice}),
      };
      if (await approveDiscounts(lineChanged({lineId: line.id, changes}))) {
        onClose();
      }
    },
  });

  function removeLine() {
    onRemove();
    onClose();
  }

  return (
    <FormDialog
      form={form}
      title={line.name}
      subtitle={t('register.each', {price: formatMoney(line.unitPrice)})}
      submitTitle={t('common.apply')}
      extraActions={[
        {
          title: t('common.remove'),
          variant: 'dangerOutline',
          onPress: removeLine,
        },
      ]}
      onClose={onClose}>
      <FieldRow>
        <FormField
          form={form}
          name="qty"
          component={IntegerField}
          label={t('register.quantity')}
          autoFocus={isQuantityFocused}
          onSubmitEditing={form.submit}
        />
        {line.isPriceAsked && (
          <FormField
            form={form}
            name="unitPrice"
            component={MoneyField}
            label={t('register.price')}
          />
        )}
      </FieldRow>
      <DiscountFields form={form} />
    </FormDialog>
  );
}
