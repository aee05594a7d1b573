import {IconButton} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {Dialog} from 'common/dialogs/Dialog';
import {ListRow} from 'common/ListRow';
import {QueryList} from 'common/QueryList';
import {Row} from 'common/Stack';
import {EmptyState} from 'common/States';
import {Text} from 'common/Text';
import {useErrorToast} from 'hooks/useErrorToast';
import {useExclusiveCallback} from 'hooks/useExclusiveCallback';
import {useServiceMutation, useServiceQuery} from 'hooks/useService';
import {usePlatform} from 'hooks/useServices';
import {useLocalization} from 'localization';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet} from 'react-native';
import {useStore} from 'react-redux';
import {saleResumed, selectSale} from 'store/cart/slice';
import {ParkDialog} from './ParkDialog';

function ParkedSaleRow({parkedSale, onResume, onDiscard}) {
  const {t, formatMoney, formatMoment} = useLocalization();
  const {clock} = usePlatform();
  const {name, total, itemCount, userName, createdAt} = parkedSale;
  const details = [
    t('common.itemCount', {count: itemCount}),
    formatMoment({createdAt, utcOffset: clock.getUtcOffset(createdAt)}),
    userName,
  ];
  return (
    <Row gap={0}>
      <ListRow
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<Text weight="SemiBold">{formatMoney(total)}</Text>}
        onPress={() => onResume(parkedSale)}
        style={styles.row}
      />
      <IconButton
        icon={Trash}
        variant="link"
        label={t('register.discardParked', {name})}
        onPress={() => onDiscard(parkedSale)}
      />
    </Row>
  );
}

export function ParkedSalesDialog({onClose}) {
  const {t} = useLocalization();
  const {confirm, openDialog} = useDialogs();
  const {dispatch, getState} = useStore();
  const showError = useErrorToast();
  const query = useServiceQuery('parkedSales', 'listParkedSales');
  const {mutateAsync: takeParkedSale} = useServiceMutation(
    'parkedSales',
    'takeParkedSale',
  );

  /** Resolves with true once the cart holds nothing that resuming would overwrite. */
  async function vacateCart() {
    const {lines, exchange} = selectSale(getState());
    if (exchange) {
      showError({code: 'exchangeInProgress'});
      return false;
    }
    return (
      lines.length === 0 ||
      openDialog(ParkDialog, {subtitle: t('register.parkFirst')})
    );
  }

  const [resumeSale] = useExclusiveCallback(async ({id}) => {
    const sale =
      (await vacateCart()) && (await takeParkedSale({id}).catch(showError));
    if (sale) {
      dispatch(saleResumed(sale));
      onClose();
    }
  });

  async function discardSale({id, name}) {
    const isConfirmed = await confirm({
      title: t('register.discardParkedTitle', {name}),
      message: t('register.discardParkedMessage'),
      confirmTitle: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await takeParkedSale({id}).catch(showError);
    }
  }

  return (
    <Dialog
      hasList
      title={t('register.parkedTitle')}
      subtitle={t('register.parkedMessage')}
      onClose={onClose}>
      <QueryList
        query={query}
        renderItem={({item}) => (
          <ParkedSaleRow
            parkedSale={item}
            onResume={resumeSale}
            onDiscard={discardSale}
          />
        )}
        emptyState={
          <EmptyState
            icon={CirclePause}
            title={t('register.noParkedSales')}
            action={{title: t('common.done'), onPress: () => onClose()}}
          />
        }
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({row: {flex: 1}});
