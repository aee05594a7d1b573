import {FieldRow, FormField} from 'common/forms';
import {Text} from 'common/Text';
import {
  AddressField,
  EmailField,
  NameField,
  PhoneField,
} from 'components/Records/ContactFields';
import {useLocalization} from 'localization';
import {StoreFormCard, useStoreForm} from './StoreForm';

export function ShopSettings() {
  const {t} = useLocalization();
  const form = useStoreForm();
  return (
    <StoreFormCard form={form}>
      <Text color="textSecondary">{t('settings.shopHint')}</Text>
      <NameField form={form} label={t('settings.shopName')} />
      <AddressField form={form} />
      <FieldRow>
        <PhoneField form={form} />
        <EmailField form={form} />
      </FieldRow>
      <FormField
        form={form}
        name="taxNumber"
        label={t('settings.taxNumber')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </StoreFormCard>
  );
}
