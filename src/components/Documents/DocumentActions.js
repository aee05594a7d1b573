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
import {useState} from 'react';
import {exceedsPdfRowLimit} from 'services/documents/tablePdf';

function useDocumentTasks({getDocument, emailTo}) {
  const {t} = useLocalization();
  const {store} = useShop();
  const {documents, platform} = useServices();
  const {openDialog} = useDialogs();

  return {
    // The share sheet is where the system offers its printers.
    async printDocument() {
      await platform.share.shareFile(
        await documents.createTablePdf({document: await getDocument()}),
      );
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
        body: [t('reports.emailBody', {title}), subtitle]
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
        showToast(t('reports.fileSaved', {name: file.name}));
      }
    },
  };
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
  const {t, formatError} = useLocalization();
  const tasks = useDocumentTasks({getDocument, emailTo});
  const [runningTitle, setRunningTitle] = useState(null);
  const [runTask] = useExclusiveCallback(async ({title, task}) => {
    setRunningTitle(title);
    try {
      await task();
    } catch (error) {
      showToast(formatError(error, 'documentFailed'), {isError: true});
    } finally {
      setRunningTitle(null);
    }
  });

  const actions = [
    {
      title: t('common.print'),
      icon: Printer,
      task: onPrint ?? tasks.printDocument,
    },
    {title: t('common.email'), icon: Mail, task: tasks.emailDocument},
    hasCsv && {
      title: t('reports.exportCsv'),
      icon: Download,
      task: tasks.exportDocument,
    },
  ].filter(Boolean);

  return (
    <Row isWrapping={!isCompact}>
      {actions.map(action => {
        const {title, icon} = action;
        const isRunning = title === runningTitle;
        const onPress = () => runTask(action);
        return isCompact ? (
          <IconButton
            key={title}
            label={title}
            isDisabled={isDisabled || isRunning}
            {...{icon, onPress}}
          />
        ) : (
          <Button
            key={title}
            isLoading={isRunning}
            {...{title, icon, isDisabled, onPress}}
          />
        );
      })}
    </Row>
  );
}
