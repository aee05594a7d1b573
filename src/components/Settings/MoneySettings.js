import {Divider} from 'common/Card';
import {ChoiceField, FormField, PercentField} from 'common/forms';
import {useLocalization} from 'localization';
import {createLocalizer} from 'localization/createLocalizer';
import {useWatch} from 'react-hook-form';
import {getCashIncrements} from './cashIncrements';
import {StoreFormCard, useStoreForm} from './StoreForm';
import {TaxFields} from './TaxFields';

export function MoneySettings() {
  const {t, language} = useLocalization();
  const form = useStoreForm();
  const currency = useWatch({control: form.control, name: 'currency'});
  const {formatMoney} = createLocalizer({language, currency});

  function changeCurrency(nextCurrency) {
    form.setValue('currency', nextCurrency, {
      shouldDirty: true,
      shouldValidate: true,
    });
    if (
      !getCashIncrements(nextCurrency).includes(form.getValues('cashIncrement'))
    ) {
      form.setValue('cashIncrement', 0, {shouldDirty: true});
    }
  }

  return (
    <StoreFormCard form={form}>
      <TaxFields
        form={form}
        currencyProps={{
          hint: t('settings.currencyHint'),
          onChange: changeCurrency,
        }}
        taxRateProps={{hint: t('settings.taxRateHint')}}
      />
      <Divider />
      <FormField
        form={form}
        name="cashIncrement"
        component={ChoiceField}
        label={t('settings.cashRounding')}
        hint={t('settings.cashRoundingHint')}
        options={[
          {value: 0, label: t('settings.off')},
          ...getCashIncrements(currency).map(value => ({
            value,
            label: formatMoney(value),
          })),
        ]}
      />
      <Divider />
      <FormField
        form={form}
        name="discountLimit"
        component={PercentField}
        label={t('settings.discountLimit')}
        hint={t('settings.discountLimitHint')}
      />
    </StoreFormCard>
  );
}
