import {useNavigation} from '@react-navigation/native';
import {ScreenHeader} from 'common/Screen';
import {QueryState} from 'common/States';
import {Text} from 'common/Text';
import {EditorLine, LineEditor} from 'components/ProductEntry/LineEditor';
import {LineList} from 'components/ProductEntry/LineList';
import {useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import Tags from 'lucide-react-native/icons/tags';
import {ROUTES} from 'navigation/routes';

export function DeliveryDetail({id, onBack}) {
  const {t, formatMoment, formatMoney, formatNumber} = useLocalization();
  const navigation = useNavigation();
  const query = useServiceQuery('deliveries', 'getDelivery', {id});
  const printLabels = lines =>
    navigation.navigate(ROUTES.Labels, {
      productIds: lines.map(line => line.productId),
    });

  return (
    <QueryState query={query}>
      {delivery => (
        <>
          <ScreenHeader
            title={delivery.supplierName ?? t('deliveries.noSupplier')}
            subtitle={[
              formatMoment(delivery),
              delivery.userName,
              delivery.reference,
            ]
              .filter(Boolean)
              .join(' · ')}
            onBack={onBack}
          />
          <LineEditor
            summary={{
              label: t('deliveries.totalCost'),
              value: formatMoney(delivery.totalCost),
            }}
            action={{
              variant: 'secondary',
              icon: Tags,
              title: t('labels.title'),
              onPress: () => printLabels(delivery.lines),
            }}>
            <LineList
              lines={delivery.lines}
              renderItem={({item: {nameSnapshot, qty, unitCost}}) => (
                <EditorLine
                  name={nameSnapshot}
                  description={`${formatNumber(qty)} × ${formatMoney(
                    unitCost,
                  )}`}>
                  <Text weight="SemiBold">{formatMoney(qty * unitCost)}</Text>
                </EditorLine>
              )}
            />
          </LineEditor>
        </>
      )}
    </QueryState>
  );
}
