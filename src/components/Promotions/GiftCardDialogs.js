import {
  ChoiceField,
  FormDialog,
  FormField,
  MoneyField,
  useSchemaForm,
} from 'common/forms';
import {CodeField} from 'components/Records/CodeField';
import {useServiceMutation} from 'hooks/useService';
import {usePlatform} from 'hooks/useServices';
import {useLocalization} from 'localization';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {
  fundingSchema,
  generateGiftCardCode,
  GIFT_CARD_FUNDING_METHODS,
  issueSchema,
} from 'services/giftCards';
import {drawerOpenRequested} from 'store/printing/slice';

/** A form that adds money through `services.giftCards[serviceMethod]`, and opens the drawer for cash. */
function useFundingForm({serviceMethod, schema, id, defaultValues, onSaved}) {
  const dispatch = useDispatch();
  const {mutateAsync: saveFunding} = useServiceMutation(
    'giftCards',
    serviceMethod,
  );
  return useSchemaForm({
    schema,
    defaultValues: {amount: null, method: 'cash', ...defaultValues},
    async onSubmit(values) {
      const result = await saveFunding({id, ...values});
      if (values.method === 'cash') {
        dispatch(drawerOpenRequested());
      }
      onSaved(result);
    },
  });
}

function FundingFields({form, amountLabel}) {
  const {t} = useLocalization();
  return (
    <>
      <FormField
        form={form}
        name="amount"
        component={MoneyField}
        label={amountLabel}
        autoFocus
      />
      <FormField
        form={form}
        name="method"
        component={ChoiceField}
        label={t('promotions.giftCards.method')}
        hint={t('promotions.giftCards.methodHint')}
        options={GIFT_CARD_FUNDING_METHODS.map(method => ({
          value: method,
          label: t(`common.methods.${method}`),
        }))}
      />
    </>
  );
}

/** Closes with `{id}` of the new card. */
export function IssueGiftCardDialog({onClose}) {
  const {t} = useLocalization();
  const {random} = usePlatform();
  const [code] = useState(() => generateGiftCardCode(random));
  const form = useFundingForm({
    serviceMethod: 'issueGiftCard',
    schema: issueSchema,
    defaultValues: {code},
    onSaved: id => onClose({id}),
  });
  return (
    <FormDialog
      form={form}
      width={640}
      title={t('promotions.giftCards.newTitle')}
      submitTitle={t('promotions.giftCards.issue')}
      onClose={onClose}>
      <FormField
        form={form}
        name="code"
        component={CodeField}
        label={t('promotions.code')}
        hint={t('promotions.giftCards.codeHint')}
        scanTitle={t('promotions.giftCards.scanTitle')}
        autoCapitalize="characters"
        selectTextOnFocus
      />
      <FundingFields
        form={form}
        amountLabel={t('promotions.giftCards.initialBalance')}
      />
    </FormDialog>
  );
}

export function TopUpGiftCardDialog({giftCard, onClose}) {
  const {t} = useLocalization();
  const form = useFundingForm({
    serviceMethod: 'topUpGiftCard',
    schema: fundingSchema,
    id: giftCard.id,
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      width={640}
      title={t('promotions.giftCards.topUpTitle')}
      subtitle={giftCard.code}
      submitTitle={t('promotions.giftCards.topUp')}
      onClose={onClose}>
      <FundingFields
        form={form}
        amountLabel={t('promotions.giftCards.amount')}
      />
    </FormDialog>
  );
}
