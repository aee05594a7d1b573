import {useNavigation} from '@react-navigation/native';
import {Badge} from 'common/Badge';
import {Touchable} from 'common/Touchable';
import {useServiceQuery} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ROUTES} from 'navigation/routes';
import {StyleSheet} from 'react-native';
import {useConnection} from './useConnection';

/** Brings the 21 high pill to a target of 44 without making the header taller. */
const HIT_SLOP = {top: 12, bottom: 12};

function StatusPill({label, icon, tone}) {
  const navigation = useNavigation();
  return (
    <Touchable
      hitSlop={HIT_SLOP}
      style={styles.pill}
      testID="syncStatus"
      onPress={() => navigation.navigate(ROUTES.Review)}>
      <Badge {...{label, icon, tone}} />
    </Touchable>
  );
}

function ConnectedStatus() {
  const {t} = useLocalization();
  const connection = useConnection();
  const {data: count = 0} = useServiceQuery('review', 'countReviewItems');
  const isFaulty = ['warning', 'danger'].includes(connection.tone);
  return (
    <>
      {(isFaulty || count === 0) && <StatusPill {...connection} />}
      {count > 0 && (
        <StatusPill
          tone="warning"
          icon={TriangleAlert}
          label={t('sync.needsReview', {count})}
        />
      )}
    </>
  );
}

/** The Register's pill, which opens Needs review. Nothing on a standalone device. */
export function SyncStatus() {
  return useShop().device.mode === 'standalone' ? null : <ConnectedStatus />;
}

const styles = StyleSheet.create({pill: {maxWidth: '100%'}});
