import {setupSchema} from '@tillwell/core';
import {Button} from 'common/Button';
import {FieldRow, FormError, FormField, useSchemaForm} from 'common/forms';
import {Column} from 'common/Stack';
import {Text} from 'common/Text';
import {TaxFields} from 'components/Settings/TaxFields';
import {useServiceWrite} from 'hooks/useService';
import {useLocalization} from 'localization';
import {useEffect} from 'react';
import {useFormState} from 'react-hook-form';
import {useDispatch} from 'react-redux';
import {signedIn} from 'store/session/slice';

const REGIONAL_DEFAULTS = {
  en: {currency: 'USD', isTaxInclusive: false},
  de: {currency: 'EUR', isTaxInclusive: true},
};
const LETTER_PAPER_CURRENCIES = ['USD', 'CAD', 'MXN', 'PHP'];
const PIN_INPUT_PROPS = {
  inputMode: 'numeric',
  secureTextEntry: true,
  autoComplete: 'off',
};

function useSetupForm() {
  const {language} = useLocalization();
  const dispatch = useDispatch();
  const setUpShop = useServiceWrite('shop', 'setUpShop');
  const form = useSchemaForm({
    schema: setupSchema,
    defaultValues: {
      name: '',
      locationName: '',
      taxRate: null,
      ownerName: '',
      pin: '',
      pinConfirmation: '',
      ...REGIONAL_DEFAULTS[language],
    },
    async onSubmit(values) {
      const ownerId = await setUpShop({
        ...values,
        receiptLang: language,
        paperSize: LETTER_PAPER_CURRENCIES.includes(values.currency)
          ? 'Letter'
          : 'A4',
      });
      dispatch(signedIn(ownerId));
    },
  });

  // A change of language moves the defaults that the user has not touched.
  const {getFieldState, resetField} = form;
  useEffect(() => {
    for (const [name, value] of Object.entries(REGIONAL_DEFAULTS[language])) {
      if (!getFieldState(name).isDirty) {
        resetField(name, {defaultValue: value});
      }
    }
  }, [getFieldState, language, resetField]);

  return form;
}

function ShopFields({form}) {
  const {t} = useLocalization();
  return (
    <>
      <FieldRow>
        <FormField form={form} name="name" label={t('firstRun.shopName')} />
        <FormField
          form={form}
          name="locationName"
          label={t('firstRun.location')}
          placeholder={t('firstRun.locationPlaceholder')}
        />
      </FieldRow>
      <TaxFields
        form={form}
        taxRateProps={{placeholder: t('firstRun.taxRatePlaceholder')}}
      />
    </>
  );
}

function OwnerFields({form}) {
  const {t} = useLocalization();
  return (
    <>
      <FormField form={form} name="ownerName" label={t('firstRun.ownerName')} />
      <FieldRow>
        <FormField
          form={form}
          name="pin"
          label={t('firstRun.pin')}
          hint={t('firstRun.pinHint')}
          {...PIN_INPUT_PROPS}
        />
        <FormField
          form={form}
          name="pinConfirmation"
          label={t('firstRun.pinConfirmation')}
          onSubmitEditing={form.submit}
          {...PIN_INPUT_PROPS}
        />
      </FieldRow>
    </>
  );
}

function SubmitButton({form}) {
  const {t} = useLocalization();
  const {isSubmitting} = useFormState({control: form.control});
  return (
    <Button
      isLarge
      variant="primary"
      title={t('firstRun.submit')}
      isLoading={isSubmitting}
      onPress={form.submit}
    />
  );
}

export function SetupForm() {
  const {t} = useLocalization();
  const form = useSetupForm();
  return (
    <Column gap={16}>
      <Text variant="title" role="heading">
        {t('firstRun.formTitle')}
      </Text>
      <ShopFields form={form} />
      <Text variant="heading" role="heading">
        {t('firstRun.ownerTitle')}
      </Text>
      <OwnerFields form={form} />
      <FormError form={form} />
      <SubmitButton form={form} />
    </Column>
  );
}
