import {useNavigation} from '@react-navigation/native';
import {ListRow} from 'common/ListRow';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import {ROUTES} from 'navigation/routes';

/** A stock move or a gift card entry, with its signed `delta`. One from an order opens that order. */
export function LedgerRow({entry, reasonText, note, formatDelta}) {
  const {formatMoment} = useLocalization();
  const navigation = useNavigation();
  const {delta, orderId, printedNumber, userName} = entry;
  const sign = ['−', '', '+'][Math.sign(delta) + 1];
  return (
    <ListRow
      title={printedNumber ? `${reasonText} · ${printedNumber}` : reasonText}
      subtitle={[formatMoment(entry), userName, note]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Text weight="SemiBold" color={delta > 0 ? 'success' : 'text'}>
          {sign + formatDelta(Math.abs(delta))}
        </Text>
      }
      onPress={
        printedNumber
          ? () => navigation.push(ROUTES.Orders, {selectedId: orderId})
          : undefined
      }
    />
  );
}
