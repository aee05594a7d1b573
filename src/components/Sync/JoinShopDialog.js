import {useDialogs} from 'common/dialogs/context';
import {FormDialog, FormField, useSchemaForm} from 'common/forms';
import {Text} from 'common/Text';
import {useServiceMutation} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {joinFormSchema} from 'services/sync/joining';

const CODE_EXAMPLE = 'K7QM-2XPD@192.168.1.20:8470';
const CODE_ERRORS = ['wrongJoinCode', 'invalidAddress', 'insecureAddress'];

/** The secret and the address are both typed into the code's field. */
function throwForCodeField(error) {
  if (CODE_ERRORS.includes(error.code)) {
    error.details.field = 'code';
  }
  throw error;
}

/** Closes with true once the host has admitted this device. The sync itself follows in the background. */
export function JoinShopDialog({onClose}) {
  const {t} = useLocalization();
  const {confirm} = useDialogs();
  const {store, location} = useShop();
  const {mutateAsync: joinShop} = useServiceMutation('sync', 'joinShop');

  const confirmReplacement = () =>
    confirm({
      title: t('sync.replaceTitle'),
      message: t('sync.replaceMessage', {name: store.name}),
      confirmTitle: t('sync.replace'),
      isDestructive: true,
    });

  async function join(values) {
    try {
      await joinShop(values);
    } catch (error) {
      if (error.code !== 'differentStore') {
        throw error;
      }
      // A first sync that is incomplete holds nothing of this device's own.
      if (location && !(await confirmReplacement())) {
        return;
      }
      await joinShop({...values, shouldReplaceStore: true});
    }
    onClose(true);
  }

  const form = useSchemaForm({
    schema: joinFormSchema,
    defaultValues: {code: '', name: ''},
    onSubmit: values => join(values).catch(throwForCodeField),
  });

  return (
    <FormDialog
      form={form}
      title={t('sync.joinTitle')}
      submitTitle={t('sync.join')}
      onClose={onClose}>
      <Text color="textSecondary">{t('sync.joinMessage')}</Text>
      <FormField
        form={form}
        name="code"
        label={t('sync.joinCode')}
        placeholder={CODE_EXAMPLE}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <FormField
        form={form}
        name="name"
        label={t('sync.deviceName')}
        hint={t('sync.deviceNameHint')}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
