import {useNavigation} from '@react-navigation/native';
import {Button} from 'common/Button';
import {ListDetail, useSelection} from 'common/ListDetail';
import {ListRow} from 'common/ListRow';
import {QueryList} from 'common/QueryList';
import {Screen, ScreenHeader} from 'common/Screen';
import {Column} from 'common/Stack';
import {EmptyState, QueryState} from 'common/States';
import {Text} from 'common/Text';
import {usePagedServiceQuery, useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {ROUTES} from 'navigation/routes';
import {StyleSheet} from 'react-native';
import {useLayout} from 'theme';
import {CountDifferences} from './CountDifferences';

function StockCountDetail({id, onBack}) {
  const {formatMoment} = useLocalization();
  const query = useServiceQuery('stockCounts', 'getStockCount', {id});
  return (
    <QueryState query={query}>
      {stockCount => (
        <>
          <ScreenHeader
            title={formatMoment(stockCount)}
            subtitle={`${stockCount.locationName} · ${stockCount.userName}`}
            onBack={onBack}
          />
          <CountDifferences lines={stockCount.lines} />
        </>
      )}
    </QueryState>
  );
}

export function StockCountScreen() {
  const {t, formatMoment, formatMoney} = useLocalization();
  const navigation = useNavigation();
  const {gutter, isWide} = useLayout();
  const {selectedId, select, onBack} = useSelection();
  const query = usePagedServiceQuery('stockCounts', 'listStockCounts');
  const shownId = selectedId ?? (isWide ? query.data?.[0]?.id : null);
  const header = (
    <ScreenHeader title={t('stockCounts.title')} onBack={navigation.goBack} />
  );
  const countAction = {
    title: t('stockCounts.countStock'),
    onPress: () => navigation.navigate(ROUTES.CountStock),
  };

  if (query.data?.length === 0) {
    return (
      <Screen>
        {header}
        <EmptyState
          icon={ClipboardCheck}
          title={t('stockCounts.emptyTitle')}
          message={t('stockCounts.emptyMessage')}
          action={countAction}
        />
      </Screen>
    );
  }

  const renderRow = ({item}) => (
    <ListRow
      title={formatMoment(item)}
      subtitle={`${t('stockCounts.productCount', {
        count: item.productCount,
      })} · ${item.locationName}`}
      trailing={
        <Text weight="SemiBold">{formatMoney(item.differenceValue)}</Text>
      }
      isSelected={item.id === shownId}
      onPress={() => select(item.id)}
    />
  );
  return (
    <ListDetail
      listWidth={400}
      list={
        <>
          {header}
          <Column style={[styles.toolbar, {paddingHorizontal: gutter}]}>
            <Button variant="primary" icon={ClipboardCheck} {...countAction} />
          </Column>
          <QueryList query={query} extraData={shownId} renderItem={renderRow} />
        </>
      }
      detail={shownId && <StockCountDetail id={shownId} onBack={onBack} />}
    />
  );
}

const styles = StyleSheet.create({toolbar: {paddingBottom: 12}});
