import {Button, IconButton} from 'common/Button';
import {Icon} from 'common/Icon';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {getPaymentLabel} from 'services/orders/amountRows';
import {removeTender, selectMethod} from 'store/cart/paymentDraft';
import {createStyles, RADIUS} from 'theme';
import {METHOD_ICONS} from './methodIcons';

function TenderRow({
  tender: {method, amount, code, balance},
  isRefund,
  onRemove,
}) {
  const localizer = useLocalization();
  const {t, formatMoney} = localizer;
  const styles = useStyles();
  const name = getPaymentLabel(localizer, {method, giftCardCode: code});
  return (
    <Row gap={0} testID="tender" style={styles.tender}>
      <View style={styles.icon}>
        <Icon icon={METHOD_ICONS[method]} />
      </View>
      <Column isFlexible style={styles.description}>
        <Text variant="label">{name}</Text>
        {code && (
          <Text variant="caption" color="textSecondary">
            {t('payment.balanceAfter', {
              amount: formatMoney(balance + (isRefund ? amount : -amount)),
            })}
          </Text>
        )}
      </Column>
      <Text weight="SemiBold">{formatMoney(amount)}</Text>
      <IconButton
        icon={X}
        variant="link"
        label={t('payment.removeTender', {name})}
        onPress={onRemove}
        style={styles.remove}
      />
    </Row>
  );
}

export function TenderList({payment: {draft, settlement, updateDraft}}) {
  const {t} = useLocalization();
  const styles = useStyles();
  if (settlement.tenders.length === 0) {
    return null;
  }
  return (
    <Column>
      <Text color="textSecondary">{t('payment.tenders')}</Text>
      {settlement.tenders.map((tender, index) => (
        <TenderRow
          key={index}
          tender={tender}
          isRefund={draft.isRefund}
          onRemove={() => updateDraft(removeTender, index)}
        />
      ))}
      {settlement.canSplit && (
        <Button
          icon={Plus}
          title={t('payment.addTender')}
          onPress={() => updateDraft(selectMethod, draft.method, settlement)}
          style={styles.add}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(({colors}) => ({
  tender: {
    paddingVertical: 9,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  icon: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
    backgroundColor: colors.background,
  },
  description: {paddingHorizontal: 12},
  remove: {marginRight: -14},
  add: {marginTop: 12},
}));
