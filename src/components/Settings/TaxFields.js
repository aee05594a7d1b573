import {
  FieldRow,
  FormField,
  PercentField,
  SelectField,
  SwitchField,
} from 'common/forms';
import {useLocalization} from 'localization';
import {getCurrencyOptions} from 'localization/currencies';

/** The store's `currency`, `taxRate` and `isTaxInclusive`. `currencyProps` and `taxRateProps` extend those two fields. */
export function TaxFields({form, currencyProps, taxRateProps}) {
  const {t, language} = useLocalization();
  return (
    <>
      <FieldRow>
        <FormField
          form={form}
          name="currency"
          component={SelectField}
          label={t('settings.currency')}
          options={getCurrencyOptions(language)}
          {...currencyProps}
        />
        <FormField
          form={form}
          name="taxRate"
          component={PercentField}
          label={t('settings.taxRate')}
          {...taxRateProps}
        />
      </FieldRow>
      <FormField
        form={form}
        name="isTaxInclusive"
        component={SwitchField}
        label={t('settings.isTaxInclusive')}
        hint={t('settings.isTaxInclusiveHint')}
      />
    </>
  );
}
