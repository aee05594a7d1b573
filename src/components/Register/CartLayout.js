import {Screen} from 'common/Screen';
import {Column} from 'common/Stack';
import {StyleSheet} from 'react-native';
import {useLayout} from 'theme';
import {CartBar} from './CartBar';
import {CartPanel} from './CartPanel';
import {SidePane} from './SidePane';

/** A screen of `children` with the cart beside them, or its bar below. */
export function CartLayout({children}) {
  const {isWide} = useLayout();
  return (
    <Screen style={isWide && styles.split}>
      <Column isFlexible>{children}</Column>
      {isWide ? (
        <SidePane>
          <CartPanel />
        </SidePane>
      ) : (
        <CartBar />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({split: {flexDirection: 'row'}});
