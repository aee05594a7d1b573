import {FormField} from 'common/forms';
import {useLocalization} from 'localization';

export function NameField(props) {
  const {t} = useLocalization();
  return <FormField name="name" label={t('common.name')} {...props} />;
}

export function EmailField(props) {
  const {t} = useLocalization();
  return (
    <FormField
      name="email"
      label={t('common.email')}
      isOptional
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField(props) {
  const {t} = useLocalization();
  return (
    <FormField
      name="phone"
      label={t('records.phone')}
      isOptional
      inputMode="tel"
      {...props}
    />
  );
}

export function AddressField(props) {
  const {t} = useLocalization();
  return (
    <FormField
      name="address"
      label={t('records.address')}
      isOptional
      multiline
      {...props}
    />
  );
}
