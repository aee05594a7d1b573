import {Badge} from 'common/Badge';
import {Button} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {ListDetail, useSelection} from 'common/ListDetail';
import {ListRow} from 'common/ListRow';
import {QueryList} from 'common/QueryList';
import {Screen, ScreenHeader} from 'common/Screen';
import {EmptyState} from 'common/States';
import {usePagedServiceQuery, useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import {useLayout} from 'theme';
import {CashDifferenceBadge} from './CashDifferenceBadge';
import {OpenShiftDialog} from './DrawerDialogs';
import {ShiftDetail} from './ShiftDetail';

function ShiftRow({shift, isSelected, onPress}) {
  const {t, formatMoment} = useLocalization();
  const {closingId, printedNumber, locationName, userName, cashDifference} =
    shift;
  return (
    <ListRow
      title={formatMoment(shift)}
      subtitle={[printedNumber && `#${printedNumber}`, locationName, userName]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        closingId ? (
          <CashDifferenceBadge difference={cashDifference} />
        ) : (
          <Badge tone="info" label={t('shifts.open')} />
        )
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

export function prefetchShifts({prefetchPagedQuery, prefetchQuery}) {
  prefetchQuery('shifts', 'getOpenShiftId');
  prefetchPagedQuery('shifts', 'listShifts');
}

export function ShiftsScreen() {
  const {t} = useLocalization();
  const {isWide} = useLayout();
  const {openDialog} = useDialogs();
  const {selectedId, select, onBack} = useSelection();
  // Asked first, it arrives first, so the list is drawn once with its selection.
  const {data: openShiftId} = useServiceQuery('shifts', 'getOpenShiftId');
  const query = usePagedServiceQuery('shifts', 'listShifts');
  const shownId =
    selectedId ?? (isWide ? openShiftId ?? query.data?.[0]?.id : null);

  async function openShift() {
    const shiftId = await openDialog(OpenShiftDialog);
    if (shiftId) {
      select(shiftId);
    }
  }

  const openAction = {
    title: t('shifts.openShift'),
    icon: Plus,
    onPress: openShift,
  };
  const introduction = (
    <EmptyState
      icon={Wallet}
      title={t('shifts.emptyTitle')}
      message={t('shifts.emptyMessage')}
      action={openAction}
    />
  );
  if (query.data?.length === 0) {
    return (
      <Screen>
        <ScreenHeader title={t('shifts.title')} />
        {introduction}
      </Screen>
    );
  }

  return (
    <ListDetail
      listWidth={400}
      list={
        <>
          <ScreenHeader title={t('shifts.title')}>
            {openShiftId === null && (
              <Button variant="primary" {...openAction} />
            )}
          </ScreenHeader>
          <QueryList
            query={query}
            extraData={shownId}
            renderItem={({item}) => (
              <ShiftRow
                shift={item}
                isSelected={item.id === shownId}
                onPress={() => select(item.id)}
              />
            )}
          />
        </>
      }
      detail={
        shownId && (
          <ShiftDetail
            key={shownId}
            shiftId={shownId}
            isOwnShift={shownId === openShiftId}
            onBack={onBack}
          />
        )
      }
    />
  );
}
