import {usePlatform} from 'hooks/useServices';
import {useShop} from 'hooks/useShop';
import {createSampleReceipt} from 'services/receipts/sampleReceipt';
import {ReceiptPreview} from './ReceiptPreview';

/** Previews an example sale with the unsaved values of `store` over the saved ones. */
export function SampleReceipt({store}) {
  const {store: savedStore, location, user} = useShop();
  const {clock} = usePlatform();
  const createdAt = clock.getTime();
  const values = {...savedStore, ...store};
  // A rate that is still being typed is null or NaN.
  const taxRate = values.taxRate || 0;
  const {blocks} = createSampleReceipt(
    {...values, taxRate},
    {
      createdAt,
      utcOffset: clock.getUtcOffset(createdAt),
      userName: user.name,
      location,
    },
  );
  return <ReceiptPreview blocks={blocks} />;
}
