import {Button} from 'common/Button';
import {Card, ValueRow} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {EditRemoveButtons} from 'common/EditRemoveButtons';
import {EmptyState, QueryState} from 'common/States';
import {useServiceMutation, useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import Printer from 'lucide-react-native/icons/printer';
import {useDispatch} from 'react-redux';
import {printerRemoved} from 'store/printing/slice';
import {PrinterDialog} from './PrinterDialog';
import {PrintQueue} from './PrintQueue';
import {useTestPrint} from './useTestPrint';

function PrinterCard({printer}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const dispatch = useDispatch();
  const removePrinter = useServiceMutation('printing', 'removePrinter', {
    onSuccess: () => dispatch(printerRemoved()),
  });
  const formatSwitch = isOn => t(isOn ? 'printers.on' : 'printers.off');

  return (
    <Card title={t('printers.thisRegister')}>
      <ValueRow label={t('printers.host')} value={printer.host} />
      <ValueRow label={t('printers.port')} value={String(printer.port)} />
      <ValueRow
        label={t('printers.paper')}
        value={t(`printers.papers.${printer.paper}`)}
      />
      <ValueRow
        label={t('printers.autoPrint')}
        value={formatSwitch(printer.isAutoPrint)}
      />
      <ValueRow
        label={t('printers.drawer')}
        value={formatSwitch(printer.hasDrawer)}
      />
      <EditRemoveButtons
        removalPrompt={{
          title: t('printers.removeTitle'),
          message: t('printers.removeMessage'),
        }}
        onEdit={() => openDialog(PrinterDialog, {printer})}
        onRemove={removePrinter.mutateAsync}
      />
    </Card>
  );
}

function QueueCard({printer}) {
  const {t} = useLocalization();
  const testPrint = useTestPrint(printer);
  return (
    <Card
      title={t('printers.status')}
      action={<Button {...testPrint.action} />}>
      <PrintQueue printer={printer} testPrint={testPrint} />
    </Card>
  );
}

function NoPrinterCard() {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  return (
    <Card>
      <EmptyState
        icon={Printer}
        title={t('printers.emptyTitle')}
        message={t('printers.emptyMessage')}
        action={{
          title: t('printers.addPrinter'),
          onPress: () => openDialog(PrinterDialog, {printer: null}),
        }}
      />
    </Card>
  );
}

export function PrinterSettings() {
  const query = useServiceQuery('printing', 'getPrinter');
  return (
    <QueryState query={query}>
      {printer =>
        printer ? (
          <>
            <PrinterCard printer={printer} />
            <QueueCard printer={printer} />
          </>
        ) : (
          <NoPrinterCard />
        )
      }
    </QueryState>
  );
}
