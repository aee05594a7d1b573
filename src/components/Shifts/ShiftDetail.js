import {Button} from 'common/Button';
import {Card, ValueRow} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {ScreenBody, ScreenHeader} from 'common/Screen';
import {Column, Row} from 'common/Stack';
import {QueryState} from 'common/States';
import {Text} from 'common/Text';
import {DocumentActions} from 'components/Documents/DocumentActions';
import {usePreference} from 'hooks/usePreference';
import {useServiceQuery} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  createShiftDocument,
  createShiftPrintJob,
  formatShiftRow,
  getShiftFacts,
  getShiftSections,
  getShiftTitle,
} from 'services/shifts/report';
import {drawerOpenRequested, printRequested} from 'store/printing/slice';
import {useLayout} from 'theme';
import {CashDifferenceBadge} from './CashDifferenceBadge';
import {CloseShiftDialog} from './CloseShiftDialog';
import {CashMovementDialog} from './DrawerDialogs';

function DrawerActions({shiftId, isOwnShift}) {
  const {t} = useLocalization();
  const dispatch = useDispatch();
  const {openDialog} = useDialogs();
  const moveCash = kind => openDialog(CashMovementDialog, {kind});

  function startClosing() {
    if (isOwnShift) {
      dispatch(drawerOpenRequested());
    }
    openDialog(CloseShiftDialog, {shiftId, isOwnShift});
  }

  return (
    <Row isWrapping>
      {isOwnShift && (
        <>
          <Button
            icon={ArrowDownToLine}
            title={t('shifts.pay_in.title')}
            style={styles.action}
            onPress={() => moveCash('pay_in')}
          />
          <Button
            icon={ArrowUpFromLine}
            title={t('shifts.pay_out.title')}
            style={styles.action}
            onPress={() => moveCash('pay_out')}
          />
        </>
      )}
      <Button
        variant="primary"
        title={t('shifts.closeShift')}
        style={styles.action}
        onPress={startClosing}
      />
    </Row>
  );
}

function ShiftOverview({shift, isOwnShift}) {
  const localizer = useLocalization();
  const {t, formatMoney} = localizer;
  const {closing, expectedCash, cashDifference} = shift;
  return (
    <Card gap={16}>
      <Column>
        <Text color="textSecondary">
          {t(closing ? 'shifts.countedCash' : 'shifts.expectedCash')}
        </Text>
        <Row isWrapping gap={12}>
          <Text variant="display" testID="drawerAmount">
            {formatMoney(closing?.countedCash ?? expectedCash)}
          </Text>
          {closing && <CashDifferenceBadge difference={cashDifference} />}
        </Row>
        {getShiftFacts(shift, localizer).map(fact => (
          <Text key={fact} color="textSecondary">
            {fact}
          </Text>
        ))}
      </Column>
      {!closing && <DrawerActions shiftId={shift.id} isOwnShift={isOwnShift} />}
    </Card>
  );
}

function ShiftReport({shift, isOwnShift, onBack}) {
  const localizer = useLocalization();
  const {isPhone} = useLayout();
  const {store} = useShop();
  const dispatch = useDispatch();
  const [printer] = usePreference('printer');
  const printSlip = () =>
    dispatch(printRequested(createShiftPrintJob(shift, store.name, localizer)));

  return (
    <>
      <ScreenHeader title={getShiftTitle(shift, localizer)} onBack={onBack}>
        <DocumentActions
          isCompact={isPhone}
          getDocument={async () => createShiftDocument(shift, localizer)}
          onPrint={printer ? printSlip : undefined}
        />
      </ScreenHeader>
      <ScreenBody>
        <ShiftOverview shift={shift} isOwnShift={isOwnShift} />
        <Row isWrapping gap={16} align="stretch">
          {getShiftSections(shift, localizer).map(({title, rows}) => (
            <Card key={title} title={title} gap={8} style={styles.section}>
              {rows.map((row, index) => (
                <ValueRow
                  key={index}
                  isStrong={row.isTotal}
                  {...formatShiftRow(row, localizer)}
                />
              ))}
            </Card>
          ))}
        </Row>
      </ScreenBody>
    </>
  );
}

export function ShiftDetail({shiftId, ...props}) {
  const query = useServiceQuery('shifts', 'getShift', {shiftId});
  return (
    <QueryState query={query}>
      {shift => <ShiftReport shift={shift} {...props} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  action: {flexGrow: 1},
  section: {flexGrow: 1, flexBasis: 320},
});
