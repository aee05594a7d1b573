import {FormDialog, useSchemaForm} from 'common/forms';
import {useLocalization} from 'localization';
import {useDispatch} from 'react-redux';
import {orderDiscountChanged} from 'store/cart/slice';
import {DiscountFields} from './DiscountFields';
import {
  createDiscountValues,
  orderDiscountSchema,
  readDiscountValues,
} from './discountForm';
import {useDiscountApproval} from './useDiscountApproval';

export function OrderDiscountDialog({discount, onClose}) {
  const {t} = useLocalization();
  const approveDiscounts = useDiscountApproval();
  const dispatch = useDispatch();
  const form = useSchemaForm({
    schema: orderDiscountSchema,
    defaultValues: createDiscountValues(discount),
    async onSubmit(values) {
      const action = orderDiscountChanged(readDiscountValues(values));
      if (await approveDiscounts(action)) {
        onClose();
      }
    },
  });

  function removeDiscount() {
    dispatch(orderDiscountChanged(null));
    onClose();
  }

  return (
    <FormDialog
      form={form}
      title={t('register.orderDiscountTitle')}
      submitTitle={t('common.apply')}
      extraActions={[
        discount && {
          title: t('common.remove'),
          variant: 'dangerOutline',
          onPress: removeDiscount,
        },
      ]}
      onClose={onClose}>
      <DiscountFields form={form} />
    </FormDialog>
  );
}
