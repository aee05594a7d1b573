import {showToast} from 'common/toasts';
import {useShareForPrinting} from 'components/Documents/useShareForPrinting';
import {usePreference} from 'hooks/usePreference';
import {usePlatform, useServices} from 'hooks/useServices';
import {useLocalization} from 'localization';
import {useDispatch} from 'react-redux';
import {printRequested} from 'store/printing/slice';
import {FileActions} from './FileActions';

/** Shares and emails the image of the ReceiptPreview `previewRef`, or the PDF of a long receipt. */
export function ReceiptActions({receipt, orderId, refundId, previewRef}) {
  const {t} = useLocalization();
  const {viewCapture} = usePlatform();
  const shareForPrinting = useShareForPrinting();
  const {receipts} = useServices();
  const dispatch = useDispatch();
  const [printer] = usePreference('printer');
  const {title, blocks, fileName, email, isLong} = receipt;

  async function createImage() {
    return {
      path: await viewCapture.captureView(previewRef),
      name: `${fileName}.png`,
      mimeType: 'image/png',
    };
  }

  const createPdf = () => receipts.createReceiptPdf({orderId, refundId});

  async function printReceipt(shareFile) {
    if (printer) {
      dispatch(printRequested({title, blocks}));
      showToast(t('receipt.printQueued'));
    } else {
      await shareForPrinting(shareFile, {isReceipt: true});
    }
  }

  return (
    <FileActions
      createFile={isLong ? createPdf : createImage}
      email={email}
      onPrint={printReceipt}
    />
  );
}
