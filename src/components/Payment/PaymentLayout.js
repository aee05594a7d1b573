import {useNavigation} from '@react-navigation/native';
import {Card, ValueRow} from 'common/Card';
import {Screen, ScreenBody, ScreenHeader} from 'common/Screen';
import {Column} from 'common/Stack';
import {Text} from 'common/Text';
import {SidePane} from 'components/Register/SidePane';
import {TotalsSummary} from 'components/Register/TotalsSummary';
import {useLocalization} from 'localization';
import {ScrollView} from 'react-native';
import {selectMethod} from 'store/cart/paymentDraft';
import {createStyles, useLayout} from 'theme';
import {AmountEntry} from './AmountEntry';
import {GiftCardEntry} from './GiftCardEntry';
import {MethodButtons} from './MethodButtons';
import {PaymentFooter} from './PaymentFooter';
import {TenderList} from './TenderList';
import {usePayment} from './usePayment';

function BillSummary({bill}) {
  const {t, formatMoney} = useLocalization();
  return (
    <Column gap={16}>
      <Text variant="heading" role="heading">
        {t('common.itemCount', {count: bill.itemCount})}
      </Text>
      <TotalsSummary totals={bill.totals} exchange={bill.exchange} />
      {bill.exchange && (
        <ValueRow
          isStrong
          label={t(
            bill.balance < 0
              ? 'payment.owedToCustomer'
              : 'payment.owedByCustomer',
          )}
          value={formatMoney(Math.abs(bill.balance))}
        />
      )}
    </Column>
  );
}

function PaymentHeader({bill: {balance, printedNumber}}) {
  const {t, formatMoney} = useLocalization();
  const {isWide} = useLayout();
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={t(balance < 0 ? 'payment.payoutTitle' : 'payment.title')}
      subtitle={printedNumber && t('payment.invoice', {number: printedNumber})}
      onBack={navigation.goBack}>
      {!isWide && (
        <Text variant="title" testID="amount-due">
          {formatMoney(Math.abs(balance))}
        </Text>
      )}
    </ScreenHeader>
  );
}

export function PaymentLayout({bill}) {
  const {isPhone, isWide, gutter} = useLayout();
  const styles = useStyles();
  const payment = usePayment(bill);
  const {draft, settlement, updateDraft} = payment;
  const Entry = draft.method === 'gift_card' ? GiftCardEntry : AmountEntry;

  return (
    <Screen style={isWide && styles.split}>
      <Column isFlexible>
        <PaymentHeader bill={bill} />
        <ScreenBody>
          <MethodButtons
            selectedMethod={draft.method}
            onSelect={method => updateDraft(selectMethod, method, settlement)}
          />
          <Card
            style={[
              styles.entry,
              isWide && styles.growing,
              isPhone && styles.phoneEntry,
            ]}>
            <Entry payment={payment} />
          </Card>
          {!isWide && (
            <Card gap={24}>
              <TenderList payment={payment} />
              <BillSummary bill={bill} />
            </Card>
          )}
        </ScreenBody>
      </Column>
      {isWide ? (
        <SidePane>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.summary}>
            <BillSummary bill={bill} />
            <TenderList payment={payment} />
          </ScrollView>
          <PaymentFooter payment={payment} style={styles.sideFooter} />
        </SidePane>
      ) : (
        <PaymentFooter
          payment={payment}
          style={[styles.bottomFooter, {paddingHorizontal: gutter}]}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({colors}) => ({
  split: {flexDirection: 'row'},
  entry: {padding: 24},
  // Above a bottom footer it would shrink, and move the keys, when the change appears.
  growing: {flexGrow: 1},
  phoneEntry: {padding: 12},
  summary: {gap: 28, padding: 20},
  sideFooter: {padding: 20, paddingTop: 8},
  bottomFooter: {
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
