import {Card} from 'common/Card';
import {Screen, ScreenHeader} from 'common/Screen';
import {Column} from 'common/Stack';
import {EmptyState, QueryState} from 'common/States';
import {VirtualList} from 'common/VirtualList';
import {ConnectionCard} from 'components/Sync/ConnectionCard';
import {useServiceMutation, useServiceQuery} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useLayout} from 'theme';
import {ReviewItem} from './ReviewItem';

const getReviewKey = item => item.reviewKey;
const renderItem = ({item}) => <ReviewItem item={item} />;

function ConnectionHeader() {
  return (
    useShop().device.mode !== 'standalone' && (
      <Column style={styles.header}>
        <ConnectionCard />
      </Column>
    )
  );
}

function NothingToReview() {
  const {t} = useLocalization();
  return (
    <Card>
      <EmptyState
        icon={CircleCheckBig}
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
      />
    </Card>
  );
}

export function ReviewScreen({navigation}) {
  const {t} = useLocalization();
  const {gutter} = useLayout();
  const query = useServiceQuery('review', 'listReviewItems');
  // While the host is out of reach, the list shows the last copy of its rejections.
  const {mutate: refreshRejections} = useServiceMutation(
    'sync',
    'refreshRejections',
  );
  useEffect(() => refreshRejections(), [refreshRejections]);

  return (
    <Screen>
      <ScreenHeader title={t('review.title')} onBack={navigation.goBack} />
      <Column isFlexible>
        <QueryState query={query}>
          {items => (
            <VirtualList
              data={items}
              keyExtractor={getReviewKey}
              renderItem={renderItem}
              ListHeaderComponent={ConnectionHeader}
              ListEmptyComponent={NothingToReview}
              tabIndex={0}
              contentContainerStyle={{
                paddingHorizontal: gutter,
                paddingBottom: gutter,
              }}
            />
          )}
        </QueryState>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {marginBottom: 12},
});
