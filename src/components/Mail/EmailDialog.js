import {useMutation} from '@tanstack/react-query';
import {Banner} from 'common/Badge';
import {Dialog} from 'common/dialogs/Dialog';
import {FormDialog, FormField, useSchemaForm} from 'common/forms';
import {QueryState} from 'common/States';
import {showToast} from 'common/toasts';
import {useErrorToast} from 'hooks/useErrorToast';
import {useServiceMutation, useServiceQuery} from 'hooks/useService';
import {usePlatform} from 'hooks/useServices';
import {usePermission} from 'hooks/useShop';
import {useLocalization} from 'localization';
import Share2 from 'lucide-react-native/icons/share-2';
import {useRef} from 'react';
import {messageSchema} from 'services/mail/schemas';

/** Returns the props of the button that hands the attachment to the share sheet. */
function useShareAction(getAttachment, onClose) {
  const {t} = useLocalization();
  const {share} = usePlatform();
  const {mutate, isPending} = useMutation({
    mutationFn: async () => share.shareFile(await getAttachment()),
    onSuccess: isShared => isShared && onClose(true),
    onError: useErrorToast(),
  });
  return {
    title: t('mail.shareInstead'),
    icon: Share2,
    isLoading: isPending,
    onPress: () => mutate(),
  };
}

function ComposeDialog({defaultValues, getAttachment, shareAction, onClose}) {
  const {t} = useLocalization();
  const sendMail = useServiceMutation('mail', 'sendMail');
  const form = useSchemaForm({
    schema: messageSchema,
    defaultValues,
    async onSubmit(values) {
      await sendMail.mutateAsync({...values, file: await getAttachment()});
      showToast(t('mail.sent', {address: values.to}));
      onClose(true);
    },
  });

  return (
    <FormDialog
      form={form}
      width={560}
      title={t('mail.dialogTitle')}
      submitTitle={t('mail.send')}
      extraActions={[sendMail.isError && shareAction]}
      onClose={onClose}>
      <FormField
        form={form}
        name="to"
        label={t('mail.to')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!defaultValues.to}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <FormField form={form} name="subject" label={t('mail.subject')} />
      <FormField
        form={form}
        name="body"
        label={t('mail.body')}
        hint={t('mail.attachmentHint')}
        multiline
      />
    </FormDialog>
  );
}

/** Emails the file that the async `createAttachment` returns. Closes with true once it is sent or shared. */
export function EmailDialog({to, subject, body, createAttachment, onClose}) {
  const {t} = useLocalization();
  const canManageSettings = usePermission('manageSettings');
  const availability = useServiceQuery('mail', 'canSendMail', {}, {gcTime: 0});
  const attachmentRef = useRef(null);

  async function getAttachment() {
    attachmentRef.current ??= await createAttachment();
    return attachmentRef.current;
  }
  const shareAction = useShareAction(getAttachment, onClose);

  if (availability.data) {
    return (
      <ComposeDialog
        defaultValues={{to: to ?? '', subject, body: body ?? ''}}
        {...{getAttachment, shareAction, onClose}}
      />
    );
  }
  if (availability.isPending) {
    return null;
  }
  return (
    <Dialog
      title={t('mail.dialogTitle')}
      onClose={onClose}
      actions={[
        {title: t('common.cancel'), onPress: () => onClose()},
        {...shareAction, variant: 'primary'},
      ]}>
      <QueryState query={availability}>
        {() => (
          <Banner
            message={t(
              canManageSettings ? 'mail.notSetUpOwner' : 'mail.notSetUpStaff',
            )}
          />
        )}
      </QueryState>
    </Dialog>
  );
}
