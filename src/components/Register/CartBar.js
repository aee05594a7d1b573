import {useNavigation} from '@react-navigation/native';
import {Icon} from 'common/Icon';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {Touchable} from 'common/Touchable';
import {useLocalization} from 'localization';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import {ROUTES} from 'navigation/routes';
import {useSelector} from 'react-redux';
import {selectItemCount, selectSale} from 'store/cart/slice';
import {createStyles, RADIUS, useLayout} from 'theme';
import {PayButton} from './PayButton';

const PHONE_MAX_LARGE_LENGTH = 15;

/** The cart in a window that has no room for its column. */
export function CartBar() {
  const {t} = useLocalization();
  const {gutter, isPhone} = useLayout();
  const navigation = useNavigation();
  const styles = useStyles();
  const itemCount = useSelector(selectItemCount);
  const isExchange = useSelector(state => selectSale(state).exchange !== null);
  return (
    <Row align="stretch" style={[styles.bar, {paddingHorizontal: gutter}]}>
      <Touchable
        testID="open-cart"
        onPress={() => navigation.navigate(ROUTES.Cart)}
        style={[styles.summary, !isPhone && styles.flexible]}>
        {!isPhone && <Icon icon={ShoppingBasket} size={24} />}
        <Column>
          <Text variant="label">
            {t(isExchange ? 'register.exchange' : 'register.viewCart')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('common.itemCount', {count: itemCount})}
          </Text>
        </Column>
      </Touchable>
      <PayButton
        maxLargeLength={isPhone ? PHONE_MAX_LARGE_LENGTH : undefined}
        style={styles.flexible}
      />
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.background,
  },
  flexible: {flex: 1},
}));
