import {Button} from 'common/Button';
import {PanelLayout} from 'common/PanelLayout';
import {Screen, ScreenBody, ScreenHeader} from 'common/Screen';
import {QueryState} from 'common/States';
import {PrinterStatus} from 'components/Printers/PrinterStatus';
import {useDoubleTapGuard} from 'hooks/useDoubleTapGuard';
import {useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import {ROUTES} from 'navigation/routes';
import {useRef} from 'react';
import {useLayout} from 'theme';
import {InvoiceActions} from './InvoiceActions';
import {ReceiptActions} from './ReceiptActions';
import {ReceiptError} from './ReceiptError';
import {CashDue, ReceiptOutcome} from './ReceiptOutcome';
import {LongReceiptPreview, ReceiptPreview} from './ReceiptPreview';

/** After a payment it lies where Complete was, and a second tap must not hide the change. */
function DoneButton({isNewSale, onPress}) {
  const {t} = useLocalization();
  const isGuarded = useDoubleTapGuard() && isNewSale;
  return (
    <Button
      isLarge
      variant="primary"
      testID="done"
      title={t('common.done')}
      isDisabled={isGuarded}
      onPress={onPress}
    />
  );
}

function ReceiptContent({receipt, orderId, refundId, isNewSale, onDone}) {
  const {t} = useLocalization();
  const {isWide} = useLayout();
  const previewRef = useRef(null);
  const isOutcomeInHeader = isNewSale && !isWide;
  const panel = (
    <>
      {isWide && <ReceiptOutcome receipt={receipt} isNewSale={isNewSale} />}
      {isNewSale && <CashDue receipt={receipt} />}
      {receipt.kind === 'invoice' ? (
        <InvoiceActions orderId={orderId} email={receipt.email} />
      ) : (
        <ReceiptActions {...{receipt, orderId, refundId, previewRef}} />
      )}
      <DoneButton isNewSale={isNewSale} onPress={onDone} />
    </>
  );

  return (
    <PanelLayout panel={panel}>
      <ScreenHeader
        title={
          isOutcomeInHeader
            ? t(`receipt.outcomes.${receipt.kind}`)
            : t('receipt.screenTitle')
        }
        onBack={isNewSale ? undefined : onDone}>
        <PrinterStatus />
      </ScreenHeader>
      {receipt.isLong ? (
        <LongReceiptPreview blocks={receipt.blocks} />
      ) : (
        <ScreenBody>
          <ReceiptPreview ref={previewRef} blocks={receipt.blocks} />
        </ScreenBody>
      )}
    </PanelLayout>
  );
}

/** `isNewSale` marks a payment or refund that was just made, whose change is still owed. */
export function ReceiptScreen({navigation, route}) {
  const {orderId, refundId, isNewSale = false} = route.params;
  const query = useServiceQuery('receipts', 'getReceipt', {orderId, refundId});

  function closeReceipt() {
    const [previousRoute] = navigation.getState().routes.slice(-2);
    if (isNewSale && previousRoute.name !== ROUTES.Orders) {
      navigation.popToTop();
    } else {
      navigation.goBack();
    }
  }

  if (query.isError) {
    return (
      <ReceiptError
        isNewSale={isNewSale}
        onRetry={query.refetch}
        onBack={closeReceipt}
      />
    );
  }
  return (
    <Screen>
      <QueryState query={query}>
        {receipt => (
          <ReceiptContent
            {...{receipt, orderId, refundId, isNewSale}}
            onDone={closeReceipt}
          />
        )}
      </QueryState>
    </Screen>
  );
}
