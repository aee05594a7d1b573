import {IconButton} from 'common/Button';
import {useDialogs} from 'common/dialogs/context';
import {Icon} from 'common/Icon';
import {Row} from 'common/Stack';
import {Text} from 'common/Text';
import {Touchable} from 'common/Touchable';
import {CustomerPickerDialog} from 'components/Customers/CustomerPickerDialog';
import {useLocalization} from 'localization';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import {useDispatch, useSelector} from 'react-redux';
import {customerChanged, selectSale} from 'store/cart/slice';
import {CONTROL_HEIGHT, createStyles, RADIUS} from 'theme';

export function CustomerButton({style}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();
  const dispatch = useDispatch();
  const styles = useStyles();
  const customer = useSelector(state => selectSale(state).customer);

  async function chooseCustomer() {
    const chosenCustomer = await openDialog(CustomerPickerDialog);
    if (chosenCustomer) {
      dispatch(customerChanged(chosenCustomer));
    }
  }

  return (
    <Row gap={0} style={[styles.frame, style]}>
      <Touchable onPress={chooseCustomer} style={styles.button}>
        <Icon icon={customer ? UserRound : UserRoundPlus} />
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {customer?.name ?? t('register.addCustomer')}
        </Text>
        {!customer && (
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        )}
      </Touchable>
      {customer && (
        <IconButton
          icon={X}
          variant="link"
          label={t('register.removeCustomer')}
          onPress={() => dispatch(customerChanged(null))}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  frame: {borderRadius: RADIUS.medium, backgroundColor: colors.background},
  button: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
  },
  name: {flex: 1},
}));
