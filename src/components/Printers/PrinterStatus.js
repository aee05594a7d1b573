import {Badge} from 'common/Badge';
import {useDialogs} from 'common/dialogs/context';
import {Dialog} from 'common/dialogs/Dialog';
import {Touchable} from 'common/Touchable';
import {usePreference} from 'hooks/usePreference';
import {useLocalization} from 'localization';
import Printer from 'lucide-react-native/icons/printer';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectPrinting} from 'store/printing/slice';
import {PrintQueue} from './PrintQueue';
import {useTestPrint} from './useTestPrint';

function PrintQueueDialog({printer, onClose}) {
  const {t} = useLocalization();
  const testPrint = useTestPrint(printer);
  return (
    <Dialog
      title={t('printers.title')}
      subtitle={printer.host}
      onClose={onClose}
      actions={[
        testPrint.action,
        {title: t('common.done'), variant: 'primary', onPress: () => onClose()},
      ]}>
      <PrintQueue printer={printer} testPrint={testPrint} />
    </Dialog>
  );
}

function describeStatus(t, {jobs, droppedCount, isOffline}) {
  if (isOffline) {
    return {
      tone: 'danger',
      label:
        jobs.length > 0
          ? t('printers.waiting', {count: jobs.length})
          : t('printers.offline'),
    };
  }
  if (droppedCount > 0) {
    return {
      tone: 'warning',
      label: t('printers.notPrinted', {count: droppedCount}),
    };
  }
  return jobs.length > 0
    ? {tone: 'info', label: t('printers.printing')}
    : {tone: 'success', label: t('printers.ready')};
}

/** The header's pill, which opens the print queue. Nothing without a printer. */
export function PrinterStatus() {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const [printer] = usePreference('printer');
  const {tone, label} = describeStatus(t, useSelector(selectPrinting));
  return (
    printer && (
      <Touchable
        label={`${t('printers.title')}: ${label}`}
        onPress={() => openDialog(PrintQueueDialog, {printer})}
        style={styles.target}>
        <Badge icon={Printer} tone={tone} label={label} />
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  // A full touch target that adds no height to the header.
  target: {minHeight: 44, marginVertical: -11, justifyContent: 'center'},
});
