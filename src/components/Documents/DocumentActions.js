import {Button, IconButton} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {Row} from 'common/Stack';
import {showToast} from 'common/toasts';
import {EmailDialog} from 'components/Mail/EmailDialog';
import {useExclusiveCallback} from 'hooks/useExclusiveCallback';
import {useServices} from 'hooks/useServices';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import {exceedsPdfRowLimit} from 'services/documents/tablePdf';
import {useShareForPrinting} from './useShareForPrinting';

function useDocumentTasks({getDocument, emailTo}) {
  const {t} = useLocalization();
  const {store} = useShop();
  const {documents, platform} = useServices();
  const {openDialog} = useDialogs();
  const shareForPrinting = useShareForPrinting();

  return {
    async printDocument() {
      const file = await documents.createTablePdf({
        document: await getDocument(),
      });
      await shareForPrinting(() => platform.share.shareFile(file));
    },

    async emailDocument() {
      const tableDocument = await getDocument();
      const {title, subtitle} = tableDocument;
      const createFile = exceedsPdfRowLimit(tableDocument)
        ? documents.createTableCsv
        : documents.createTablePdf;
      openDialog(EmailDialog, {
        to: emailTo,
        subject: `${store.name}: ${title}`,
        body: [t('documents.emailBody', {title}), subtitle]
          .filter(Boolean)
          .join('\n'),
        createAttachment: () => createFile({document: tableDocument}),
      });
    },

    async exportDocument() {
      const file = await documents.createTableCsv({
        document: await getDocument(),
      });
      if (await platform.documents.saveFile(file)) {
        showToast(t('documents.fileSaved', {name: file.name}));
      }
    },
  };
}

function TaskButton({title, task, isCompact, isDisabled, ...buttonProps}) {
  const {formatError} = useLocalization();
  const [runTask, isRunning] = useExclusiveCallback(async () => {
    try {
      await task();
    } catch (error) {
      showToast(formatError(error, 'documentFailed'), {isError: true});
    }
  });
  return isCompact ? (
    <IconButton
      label={title}
      isDisabled={isDisabled || isRunning}
      onPress={runTask}
      {...buttonProps}
    />
  ) : (
    <Button
      title={title}
      isDisabled={isDisabled}
      isLoading={isRunning}
      onPress={runTask}
      {...buttonProps}
    />
  );
}

/** Print, Email and Export CSV for the table document of the async `getDocument`. `onPrint` replaces the PDF. */
export function DocumentActions({
  getDocument,
  emailTo = '',
  hasCsv = true,
  isCompact,
  isDisabled,
  onPrint,
}) {
  const {t} = useLocalization();
  const tasks = useDocumentTasks({getDocument, emailTo});
  const buttonProps = {isCompact, isDisabled};

  return (
    <Row isWrapping={!isCompact}>
      <TaskButton
        title={t('common.print')}
        icon={Printer}
        task={onPrint ?? tasks.printDocument}
        {...buttonProps}
      />
      <TaskButton
        title={t('common.email')}
        icon={Mail}
        task={tasks.emailDocument}
        {...buttonProps}
      />
      {hasCsv && (
        <TaskButton
          title={t('documents.exportCsv')}
          icon={Download}
          task={tasks.exportDocument}
          {...buttonProps}
        />
      )}
    </Row>
  );
}
