import {Button} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {Row} from 'common/Stack';
import {showToast} from 'common/toasts';
import {EmailDialog} from 'components/Mail/EmailDialog';
import {useExclusiveCallback} from 'hooks/useExclusiveCallback';
import {usePlatform} from 'hooks/useServices';
import {useLocalization} from 'localization';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import {StyleSheet} from 'react-native';

/**
 * Print, Email and Share for the file of async `createFile`. `email` is `{to, subject, body}`.
 * Print calls `onPrint(shareFile)`.
 */
export function FileActions({createFile, email, onPrint}) {
  const {t} = useLocalization();
  const {share} = usePlatform();
  const {openDialog} = useDialogs();
  const [shareFile, isSharing] = useExclusiveCallback(async () => {
    try {
      await share.shareFile(await createFile());
    } catch {
      showToast(t('receipt.shareFailed'), {isError: true});
    }
  });
  const buttons = [
    {
      title: t('common.print'),
      icon: Printer,
      onPress: () => onPrint(shareFile),
    },
    {
      title: t('common.email'),
      icon: Mail,
      onPress: () =>
        openDialog(EmailDialog, {...email, createAttachment: createFile}),
    },
    {
      title: t('common.share'),
      icon: Share2,
      isLoading: isSharing,
      onPress: shareFile,
    },
  ];

  return (
    <Row isWrapping>
      {buttons.map(button => (
        <Button
          key={button.title}
          isDisabled={isSharing}
          style={styles.button}
          {...button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, paddingHorizontal: 8}});
