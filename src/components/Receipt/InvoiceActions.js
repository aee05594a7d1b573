import {useServices} from 'hooks/useServices';
import {useShop} from 'hooks/useShop';
import {FileActions} from './FileActions';

/** Print, Email and Share for the invoice PDF of an order. */
export function InvoiceActions({orderId, email}) {
  const {invoices} = useServices();
  const {user} = useShop();
  return (
    <FileActions
      email={email}
      createFile={() => invoices.createInvoiceFile({actorId: user.id, orderId})}
    />
  );
}
