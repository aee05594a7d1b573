import {FormDialog, FormField, useSchemaForm} from 'common/forms';
import {useServiceMutation} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {z} from 'zod';

const addressSchema = z.object({address: z.string()});

const ADDRESS_METHODS = {
  server: ['host', 'setAddress'],
  client: ['sync', 'changeAddress'],
};

/** Edits the address at which a host serves, or at which a client looks for it. */
export function AddressDialog({address, onClose}) {
  const {t} = useLocalization();
  const {mode} = useShop().device;
  const {mutateAsync: saveAddress} = useServiceMutation(
    ...ADDRESS_METHODS[mode],
  );
  const form = useSchemaForm({
    schema: addressSchema,
    defaultValues: {address: address ?? ''},
    async onSubmit(values) {
      await saveAddress(values);
      onClose(true);
    },
  });
  return (
    <FormDialog form={form} title={t('sync.changeAddress')} onClose={onClose}>
      <FormField
        form={form}
        name="address"
        label={t('sync.address')}
        hint={t(`sync.addressHints.${mode}`)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
