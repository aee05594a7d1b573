import {Screen, ScreenHeader} from 'common/Screen';
import {EmptyState} from 'common/States';
import {useLocalization} from 'localization';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

/** Replaces the general error state, whose "nothing was changed" would make a cashier charge twice. */
export function ReceiptError({isNewSale, onRetry, onBack}) {
  const {t} = useLocalization();
  return (
    <Screen>
      <ScreenHeader title={t('receipt.screenTitle')} onBack={onBack} />
      <EmptyState
        icon={CircleAlert}
        title={t('receipt.loadFailedTitle')}
        message={isNewSale && t('receipt.savedRegardless')}
        action={{title: t('common.retry'), onPress: () => onRetry()}}
      />
    </Screen>
  );
}
