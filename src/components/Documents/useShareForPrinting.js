import {useDialogs} from 'common/dialogs/context';
import {useLocalization} from 'localization';

/** Returns the Print action for a file that no printer takes: it says so, and calls `shareFile` if the user accepts. */
export function useShareForPrinting() {
  const {t} = useLocalization();
  const {confirm} = useDialogs();

  return async function shareForPrinting(shareFile, {isReceipt} = {}) {
    const textKey = isReceipt ? 'receipt' : 'documents';
    const shouldShare = await confirm({
      title: t(`${textKey}.noPrinterTitle`),
      message: t(`${textKey}.noPrinterMessage`),
      confirmTitle: t('common.share'),
    });
    if (shouldShare) {
      await shareFile();
    }
  };
}
