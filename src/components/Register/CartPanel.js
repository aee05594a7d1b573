import {useNavigation} from '@react-navigation/native';
import {Button} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {Column, Row} from 'common/Stack';
import {useLocalization} from 'localization';
import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import {ROUTES} from 'navigation/routes';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsDeferrable, selectSale} from 'store/cart/slice';
import {CartHeader} from './CartHeader';
import {CartLines} from './CartLines';
import {CustomerButton} from './CustomerButton';
import {DiscountControls} from './DiscountControls';
import {ExchangeNotice} from './ExchangeNotice';
import {InvoiceDialog} from './InvoiceDialog';
import {NoSaleDialog} from './NoSaleDialog';
import {openOverRegister} from './openOverRegister';
import {ParkedSalesButton} from './ParkedSalesButton';
import {PayButton} from './PayButton';
import {TotalsSummary} from './TotalsSummary';
import {useDiscountApproval} from './useDiscountApproval';
import {useSaleTotals} from './useSaleTotals';

function CartTotals() {
  const exchange = useSelector(state => selectSale(state).exchange);
  return <TotalsSummary totals={useSaleTotals()} exchange={exchange} />;
}

function SecondaryActions() {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const navigation = useNavigation();
  const approveDiscounts = useDiscountApproval();
  const canInvoice = useSelector(selectIsDeferrable);

  async function saveInvoice() {
    const orderId =
      (await approveDiscounts()) && (await openDialog(InvoiceDialog));
    if (orderId) {
      openOverRegister(navigation, ROUTES.Receipt, {orderId, isNewSale: true});
    }
  }

  return (
    <Row align="stretch">
      <Button
        isFlexible
        icon={FileText}
        title={t('register.saveInvoice')}
        isDisabled={!canInvoice}
        onPress={saveInvoice}
        style={styles.narrowButton}
      />
      <Button
        isFlexible
        icon={Archive}
        title={t('register.noSale')}
        onPress={() => openDialog(NoSaleDialog)}
        style={styles.narrowButton}
      />
    </Row>
  );
}

/** Reads no cart state itself: each part selects what it shows. */
export function CartPanel({onBack}) {
  return (
    <Column isFlexible>
      <Column gap={8} style={styles.top}>
        <CartHeader onBack={onBack} />
        <ExchangeNotice />
        <Row align="stretch">
          <CustomerButton style={styles.customer} />
          <ParkedSalesButton />
        </Row>
      </Column>
      <Column isFlexible style={styles.lines}>
        <CartLines />
      </Column>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.footer}
        contentContainerStyle={styles.footerContent}>
        <DiscountControls />
        <CartTotals />
        <Column gap={10}>
          <PayButton />
          <SecondaryActions />
        </Column>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  top: {paddingHorizontal: 20, paddingTop: 8, paddingBottom: 4},
  customer: {flex: 1},
  lines: {minHeight: 64},
  // It scrolls only in a low window, or above the keyboard.
  footer: {flexGrow: 0},
  footerContent: {gap: 14, padding: 20, paddingTop: 12},
  narrowButton: {paddingHorizontal: 8},
});
