import {useShareForPrinting} from 'components/Documents/useShareForPrinting';
import {useServices} from 'hooks/useServices';
import {useShop} from 'hooks/useShop';
import {FileActions} from './FileActions';

/** Print, Email and Share for the invoice PDF of an order. */
export function InvoiceActions({orderId, email}) {
  const {invoices} = useServices();
  const {user} = useShop();
  const shareForPrinting = useShareForPrinting();
  return (
    <FileActions
      email={email}
      onPrint={shareForPrinting}
      createFile={() => invoices.createInvoiceFile({actorId: user.id, orderId})}
    />
  );
}
