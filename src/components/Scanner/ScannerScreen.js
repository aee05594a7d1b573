import {useIsFocused} from '@react-navigation/native';
import {Banner} from 'common/Badge';
import {useIsDialogOpen} from 'common/dialogs/context';
import {ScreenBody, ScreenHeader} from 'common/Screen';
import {Column} from 'common/Stack';
import {CartLayout} from 'components/Register/CartLayout';
import {useNewAddition} from 'components/Register/useNewAddition';
import {useLocalization} from 'localization';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectLine} from 'store/cart/slice';
import {CodeReader} from './CodeReader';
import {useScanHandler} from './useScanHandler';

/** Confirms the latest product that was added while the camera is open. */
function AdditionNotice() {
  const {t, formatNumber} = useLocalization();
  const addition = useNewAddition();
  const line = useSelector(state => selectLine(state, addition?.lineId));
  return line ? (
    <Column role="status">
      <Banner
        tone="success"
        message={t('scanner.added', {
          name: line.name,
          quantity: formatNumber(line.qty),
        })}
      />
    </Column>
  ) : null;
}

export function ScannerScreen({navigation}) {
  const {t} = useLocalization();
  const isFocused = useIsFocused();
  const isDialogOpen = useIsDialogOpen();
  const handleScan = useScanHandler();
  return (
    <CartLayout>
      <ScreenHeader title={t('scanner.title')} onBack={navigation.goBack} />
      <ScreenBody>
        <AdditionNotice />
        <CodeReader
          isActive={isFocused && !isDialogOpen}
          onCode={handleScan}
          style={styles.fill}
          viewfinderStyle={styles.fill}
        />
      </ScreenBody>
    </CartLayout>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
