import {Button} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {Row} from 'common/Stack';
import {Text} from 'common/Text';
import {LedgerRow} from 'components/Records/LedgerRow';
import {ListCardBody} from 'components/Records/ListCardBody';
import {RecordDetail} from 'components/Records/RecordDetail';
import {useErrorToast} from 'hooks/useErrorToast';
import {
  usePagedServiceQuery,
  useServiceMutation,
  useServiceQuery,
} from 'hooks/useService';
import {usePlatform} from 'hooks/useServices';
import {useLocalization} from 'localization';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Gift from 'lucide-react-native/icons/gift';
import {FigureCard} from './FigureCard';
import {TopUpGiftCardDialog} from './GiftCardDialogs';
import {PromotionRow} from './PromotionRow';
import {StatusBadge} from './StatusBadge';

const FUNDING_REASONS = ['issue', 'top_up'];

export function GiftCardRow({
  record: {code, issuedAt, active, balance},
  ...rowProps
}) {
  const {t, formatMoney, formatMoment} = useLocalization();
  const {clock} = usePlatform();
  const date = formatMoment(
    {createdAt: issuedAt, utcOffset: clock.getUtcOffset(issuedAt)},
    'date',
  );
  return (
    <PromotionRow
      icon={Gift}
      color="purple"
      title={code}
      subtitle={t('promotions.giftCards.issuedOn', {date})}
      trailing={
        <Row>
          {!active && <StatusBadge status="inactive" />}
          <Text weight="SemiBold">{formatMoney(balance)}</Text>
        </Row>
      }
      {...rowProps}
    />
  );
}

function GiftCardActions({giftCard}) {
  const {t, formatMoney} = useLocalization();
  const {openDialog, confirm} = useDialogs();
  const {mutate: setActive, isPending} = useServiceMutation(
    'giftCards',
    'setGiftCardActive',
    {onError: useErrorToast()},
  );
  const {id, code, active, balance} = giftCard;

  async function deactivateGiftCard() {
    const isConfirmed = await confirm({
      title: t('promotions.giftCards.deactivateTitle', {code}),
      message: t('promotions.giftCards.deactivateMessage', {
        balance: formatMoney(balance),
      }),
      confirmTitle: t('promotions.giftCards.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setActive({id, active: false});
    }
  }

  return active ? (
    <Row isWrapping>
      <Button
        title={t('promotions.giftCards.topUp')}
        icon={CirclePlus}
        onPress={() => openDialog(TopUpGiftCardDialog, {giftCard})}
      />
      <Button
        title={t('promotions.giftCards.deactivate')}
        icon={Ban}
        variant="dangerOutline"
        isLoading={isPending}
        onPress={deactivateGiftCard}
      />
    </Row>
  ) : (
    <Row>
      <Button
        title={t('promotions.giftCards.reactivate')}
        icon={CircleCheck}
        isLoading={isPending}
        onPress={() => setActive({id, active: true})}
      />
    </Row>
  );
}

function GiftCardEntryRow({entry}) {
  const {t, formatMoney} = useLocalization();
  const isFunding = FUNDING_REASONS.includes(entry.reason);
  return (
    <LedgerRow
      entry={entry}
      reasonText={t(`promotions.giftCards.reasons.${entry.reason}`)}
      note={isFunding && t(`common.methods.${entry.method ?? 'complimentary'}`)}
      formatDelta={formatMoney}
    />
  );
}

export function GiftCardDetail({id}) {
  const {t, formatMoney} = useLocalization();
  const query = useServiceQuery('giftCards', 'getGiftCard', {id});
  const entriesQuery = usePagedServiceQuery(
    'giftCards',
    'listGiftCardEntries',
    {giftCardId: id},
  );
  return (
    <RecordDetail query={query}>
      {giftCard => (
        <ListCardBody
          title={t('promotions.giftCards.history')}
          query={entriesQuery}
          renderRow={entry => <GiftCardEntryRow entry={entry} />}>
          <FigureCard
            label={t('promotions.giftCards.balance')}
            figure={formatMoney(giftCard.balance)}
            status={giftCard.active ? 'active' : 'inactive'}>
            <GiftCardActions giftCard={giftCard} />
          </FigureCard>
        </ListCardBody>
      )}
    </RecordDetail>
  );
}
