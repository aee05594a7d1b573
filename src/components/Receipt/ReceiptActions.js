import {showToast} from 'common/toasts';
import {useShareForPrinting} from 'components/Documents/useShareForPrinting';
import {usePreference} from 'hooks/usePreference';
import {usePlatform} from 'hooks/useServices';
import {useLocalization} from 'localization';
import {useDispatch} from 'react-redux';
import {printRequested} from 'store/printing/slice';
import {FileActions} from './FileActions';

/** `previewRef` is the ReceiptPreview whose image is shared and emailed. */
export function ReceiptActions({receipt, previewRef}) {
  const {t} = useLocalization();
  const {viewCapture} = usePlatform();
  const shareForPrinting = useShareForPrinting();
  const dispatch = useDispatch();
  const [printer] = usePreference('printer');
  const {title, blocks, fileName, email} = receipt;

  async function createImage() {
    return {
      path: await viewCapture.captureView(previewRef),
      name: `${fileName}.png`,
      mimeType: 'image/png',
    };
  }

  async function printReceipt(shareImage) {
    if (printer) {
      dispatch(printRequested({title, blocks}));
      showToast(t('receipt.printQueued'));
    } else {
      await shareForPrinting(shareImage, {isReceipt: true});
    }
  }

  return (
    <FileActions
      createFile={createImage}
      email={email}
      onPrint={printReceipt}
    />
  );
}
