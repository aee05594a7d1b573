import {FieldRow, FormField} from 'common/forms';
import {
  AddressField,
  EmailField,
  NameField,
  PhoneField,
} from 'components/Records/ContactFields';
import {RecordFormDialog} from 'components/Records/RecordFormDialog';
import {useLocalization} from 'localization';

const NEW_CUSTOMER = {name: '', email: '', phone: '', address: '', note: ''};

/** Edits `record`, or adds a customer that starts from `defaultValues`. Closes with the customer. */
export function CustomerFormDialog({record, defaultValues, onClose}) {
  const {t} = useLocalization();
  return (
    <RecordFormDialog
      table="customers"
      textKey="customers"
      record={record}
      newValues={{...NEW_CUSTOMER, ...defaultValues}}
      width={600}
      onClose={onClose}>
      {form => (
        <>
          <NameField form={form} autoFocus={!record} autoCapitalize="words" />
          <FieldRow>
            <EmailField form={form} />
            <PhoneField form={form} />
          </FieldRow>
          <AddressField form={form} hint={t('customers.addressHint')} />
          <FormField
            form={form}
            name="note"
            label={t('customers.note')}
            isOptional
            multiline
          />
        </>
      )}
    </RecordFormDialog>
  );
}
