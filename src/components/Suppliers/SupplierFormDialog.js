import {FieldRow, FormField} from 'common/forms';
import {
  EmailField,
  NameField,
  PhoneField,
} from 'components/Records/ContactFields';
import {RecordFormDialog} from 'components/Records/RecordFormDialog';
import {useLocalization} from 'localization';

const NEW_SUPPLIER = {name: '', contact: '', email: '', phone: ''};

export function SupplierFormDialog({record, onClose}) {
  const {t} = useLocalization();
  return (
    <RecordFormDialog
      table="suppliers"
      textKey="suppliers"
      record={record}
      newValues={NEW_SUPPLIER}
      width={600}
      onClose={onClose}>
      {form => (
        <>
          <NameField form={form} autoFocus={!record} autoCapitalize="words" />
          <FormField
            form={form}
            name="contact"
            label={t('suppliers.contact')}
            isOptional
            autoCapitalize="words"
          />
          <FieldRow>
            <EmailField form={form} />
            <PhoneField form={form} />
          </FieldRow>
        </>
      )}
    </RecordFormDialog>
  );
}
