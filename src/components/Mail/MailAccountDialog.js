import {Banner} from 'common/Badge';
import {
  FieldRow,
  FormDialog,
  FormField,
  IntegerField,
  useSchemaForm,
} from 'common/forms';
import {showToast} from 'common/toasts';
import {useServiceMutation} from 'hooks/useService';
import {useLocalization} from 'localization';
import {useWatch} from 'react-hook-form';
import {IMPLICIT_TLS_PORT, mailAccountSchema} from 'services/mail/schemas';

const EMPTY_ACCOUNT = {
  fromAddress: '',
  host: '',
  port: IMPLICIT_TLS_PORT,
  username: '',
  password: '',
};
const VERBATIM_INPUT = {autoCapitalize: 'none', autoCorrect: false};

/** `account` is null for a new one. */
export function MailAccountDialog({account, onClose}) {
  const {t} = useLocalization();
  const saveAccount = useServiceMutation('mail', 'saveAccount', {gcTime: 0});
  const form = useSchemaForm({
    schema: mailAccountSchema,
    defaultValues: {...EMPTY_ACCOUNT, ...account},
    async onSubmit(values) {
      await saveAccount.mutateAsync({values});
      showToast(t('common.saved'));
      onClose();
    },
  });
  const port = useWatch({control: form.control, name: 'port'});

  return (
    <FormDialog
      form={form}
      width={600}
      title={t('mail.accountTitle')}
      subtitle={t('mail.accountSubtitle')}
      onClose={onClose}>
      <FormField
        form={form}
        name="fromAddress"
        label={t('mail.fromAddress')}
        inputMode="email"
        {...VERBATIM_INPUT}
      />
      <FieldRow>
        <FormField
          form={form}
          name="host"
          label={t('mail.host')}
          placeholder="smtp.example.com"
          inputMode="url"
          {...VERBATIM_INPUT}
        />
        <FormField
          form={form}
          name="port"
          component={IntegerField}
          label={t('mail.port')}
        />
      </FieldRow>
      {port > 0 && port !== IMPLICIT_TLS_PORT && (
        <Banner tone="warning" message={t('mail.portWarning')} />
      )}
      <FormField
        form={form}
        name="username"
        label={t('mail.username')}
        hint={t('mail.usernameHint')}
        inputMode="email"
        {...VERBATIM_INPUT}
      />
      <FormField
        form={form}
        name="password"
        label={t('mail.password')}
        hint={t(account ? 'mail.passwordKeptHint' : 'mail.passwordHint')}
        secureTextEntry
        {...VERBATIM_INPUT}
      />
    </FormDialog>
  );
}
