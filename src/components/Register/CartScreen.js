import {Screen} from 'common/Screen';
import {HardwareScanner} from 'components/Scanner/HardwareScanner';
import {createStyles} from 'theme';
import {CartPanel} from './CartPanel';

export function CartScreen({navigation}) {
  return (
    <HardwareScanner>
      <Screen style={useStyles().screen}>
        <CartPanel onBack={() => navigation.goBack()} />
      </Screen>
    </HardwareScanner>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {paddingTop: 8, backgroundColor: colors.card},
}));
