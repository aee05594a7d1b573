import {useNavigation} from '@react-navigation/native';
import {Button} from 'common/Button';
import {Card} from 'common/Card';
import {useDialogs} from 'common/dialogs/context';
import {Icon} from 'common/Icon';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {ApprovalDialog} from 'components/Login/ApprovalDialog';
import {useFormatTime} from 'components/Sync/useFormatTime';
import {useSyncAction} from 'components/Sync/useSyncAction';
import {usePermission, useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import {ROUTES} from 'navigation/routes';
import {createStyles, RADIUS, useLayout} from 'theme';
import {ResolveDialog} from './ResolveDialog';

const KIND_ICONS = {
  blocked: LockKeyhole,
  blockedElsewhere: LockKeyhole,
  orderWaiting: Hourglass,
  rejected: TriangleAlert,
  lastOwner: UserRound,
  currencyLocked: Coins,
  orderOverpaid: ReceiptText,
  orderOverRefunded: Undo2,
  orderTrashedConcurrently: ReceiptText,
  giftCardOverdrawn: Gift,
  giftCardIssuedTwice: Gift,
  promoCodeOverused: TicketPercent,
  futureOrder: CalendarClock,
};

/** Always asks for the PIN, since signing in is what fetches the approver's token. */
function ApproveButton({item, title}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const approval = useSyncAction('review', 'approveMutation');

  async function approve() {
    const {permission, subjectId: mutationId} = item;
    const actorId = await openDialog(ApprovalDialog, {
      permission,
      reason: title,
    });
    if (actorId) {
      await approval.run({params: {actorId, mutationId}});
    }
  }

  return (
    <Button variant="primary" title={t('review.approve')} onPress={approve} />
  );
}

function ResolveButton({item: {reviewKey}, title}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const {user} = useShop();
  const canResolve = usePermission('resolveReviews');

  async function resolve() {
    const actorId = canResolve
      ? user.id
      : await openDialog(ApprovalDialog, {
          permission: 'resolveReviews',
          reason: title,
        });
    if (actorId) {
      await openDialog(ResolveDialog, {actorId, reviewKey, subtitle: title});
    }
  }

  return <Button title={t('review.resolve')} onPress={resolve} />;
}

function ItemActions({item, title}) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const isQueued = ['blocked', 'orderWaiting'].includes(item.kind);
  return (
    <Row isWrapping justify="flex-end">
      {item.orderId && (
        <Button
          variant="link"
          title={t('review.openOrder')}
          onPress={() =>
            navigation.navigate(ROUTES.Orders, {selectedId: item.orderId})
          }
        />
      )}
      {item.kind === 'blocked' && <ApproveButton item={item} title={title} />}
      {!isQueued && <ResolveButton item={item} title={title} />}
    </Row>
  );
}

/** One entry of Needs review: what happened, who, when and how much, and what to do. */
export function ReviewItem({item}) {
  const {t, formatMoney} = useLocalization();
  const {isPhone} = useLayout();
  const formatTime = useFormatTime();
  const styles = useStyles();
  const title = t(`review.titles.${item.kind}`, {
    label: item.label ?? '',
    action: t(`review.actions.${item.type ?? 'unknown'}`),
  });
  const amount = item.amount !== null && (
    <Text variant="subheading">{formatMoney(item.amount)}</Text>
  );
  return (
    <Card style={styles.card}>
      <Row gap={12} align="flex-start">
        <Column style={styles.iconCircle}>
          <Icon icon={KIND_ICONS[item.kind]} color="warning" />
        </Column>
        <Column isFlexible gap={2}>
          <Text variant="subheading" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {[item.recordName, item.userName, formatTime(item.createdAt)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {isPhone && amount}
          <Text color="textSecondary" style={styles.advice}>
            {t(`review.advice.${item.kind}`)}
          </Text>
        </Column>
        {!isPhone && amount}
      </Row>
      <ItemActions item={item} title={title} />
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {marginBottom: 12},
  iconCircle: {
    padding: 10,
    borderRadius: RADIUS.round,
    backgroundColor: colors.warningTint,
  },
  advice: {marginTop: 4},
}));
