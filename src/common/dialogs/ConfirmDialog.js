import {useLocalization} from 'localization';
import {Text} from '../Text';
import {Dialog} from './Dialog';

export function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle,
  isDestructive,
  onClose,
}) {
  const {t} = useLocalization();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={[
        {
          title: cancelTitle ?? t('common.cancel'),
          onPress: () => onClose(false),
        },
        {
          title: confirmTitle,
          variant: isDestructive ? 'danger' : 'primary',
          onPress: () => onClose(true),
        },
      ]}>
      <Text color="textSecondary">{message}</Text>
    </Dialog>
  );
}

export function DiscardDialog({onClose}) {
  const {t} = useLocalization();
  return (
    <ConfirmDialog
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmTitle={t('common.discard')}
      cancelTitle={t('common.keepEditing')}
      onClose={onClose}
    />
  );
}
