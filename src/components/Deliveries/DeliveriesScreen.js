import {useNavigation} from '@react-navigation/native';
import {Avatar} from 'common/Avatar';
import {Button} from 'common/Button';
import {Tabs} from 'common/Chips';
import {ListDetail, useSelection} from 'common/ListDetail';
import {ListRow} from 'common/ListRow';
import {QueryList} from 'common/QueryList';
import {ScreenHeader} from 'common/Screen';
import {Column} from 'common/Stack';
import {EmptyState} from 'common/States';
import {Text} from 'common/Text';
import {usePagedServiceQuery, useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Truck from 'lucide-react-native/icons/truck';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useLayout} from 'theme';
import {DeliveryDetail} from './DeliveryDetail';
import {ReorderListDetail} from './ReorderListDetail';

function ReorderLists({query, selectedId, onSelect}) {
  const {t} = useLocalization();
  return (
    <QueryList
      query={query}
      extraData={selectedId}
      emptyState={
        <EmptyState
          icon={PackageCheck}
          title={t('deliveries.nothingToOrderTitle')}
          message={t('deliveries.nothingToOrderMessage')}
        />
      }
      renderItem={({item}) => (
        <ListRow
          title={item.supplierName ?? t('deliveries.noSupplier')}
          leading={
            <Avatar name={item.supplierName ?? t('deliveries.noSupplier')} />
          }
          subtitle={t('deliveries.lowProductCount', {count: item.lines.length})}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item.id)}
        />
      )}
    />
  );
}

function DeliveryHistory({selectedId, onSelect}) {
  const {t, formatMoment, formatMoney} = useLocalization();
  return (
    <QueryList
      query={usePagedServiceQuery('deliveries', 'listDeliveries')}
      extraData={selectedId}
      emptyState={
        <EmptyState
          icon={Truck}
          title={t('deliveries.emptyTitle')}
          message={t('deliveries.emptyMessage')}
        />
      }
      renderItem={({item}) => (
        <ListRow
          title={item.supplierName ?? t('deliveries.noSupplier')}
          subtitle={[formatMoment(item), item.reference]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            <Text weight="SemiBold">{formatMoney(item.totalCost)}</Text>
          }
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item.id)}
        />
      )}
    />
  );
}

export function DeliveriesScreen() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {gutter, isWide} = useLayout();
  const {selectedId: selection, select, onBack} = useSelection();
  const [tab, setTab] = useState('reorder');
  const reorderQuery = useServiceQuery('deliveries', 'getReorderLists');
  const shownId =
    selection?.id ??
    (isWide && tab === 'reorder' ? reorderQuery.data?.[0]?.id : null);
  const reorderList = reorderQuery.data?.find(list => list.id === shownId);
  const receiveAction = {
    icon: PackagePlus,
    title: t('deliveries.receiveGoods'),
    onPress: () => navigation.navigate(ROUTES.ReceiveGoods),
  };

  function renderDetail() {
    if (selection?.tab === 'history') {
      return <DeliveryDetail id={shownId} onBack={onBack} />;
    }
    return (
      reorderList && <ReorderListDetail list={reorderList} onBack={onBack} />
    );
  }

  const listProps = {selectedId: shownId, onSelect: id => select({tab, id})};
  return (
    <ListDetail
      listWidth={400}
      list={
        <>
          <ScreenHeader
            title={t('deliveries.title')}
            onBack={navigation.goBack}
          />
          <Column
            gap={12}
            style={[styles.toolbar, {paddingHorizontal: gutter}]}>
            <Button variant="primary" {...receiveAction} />
            <Tabs
              label={t('deliveries.title')}
              value={tab}
              onChange={setTab}
              options={['reorder', 'history'].map(value => ({
                value,
                label: t(`deliveries.tabs.${value}`),
              }))}
            />
          </Column>
          {tab === 'reorder' ? (
            <ReorderLists query={reorderQuery} {...listProps} />
          ) : (
            <DeliveryHistory {...listProps} />
          )}
        </>
      }
      detail={renderDetail()}
      placeholder={
        <EmptyState
          icon={Truck}
          title={t('deliveries.placeholderTitle')}
          message={t('deliveries.placeholderMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({toolbar: {paddingBottom: 12}});
