import {useDialogs} from 'common/dialogs/context';
import {TextField} from 'common/forms';
import {Icon} from 'common/Icon';
import {Touchable} from 'common/Touchable';
import {ScanDialog} from 'components/Scanner/ScanDialog';
import {useLocalization} from 'localization';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {StyleSheet} from 'react-native';

/** A text field with a button that fills it from the camera. */
export function CodeField({scanTitle, ...props}) {
  const {t} = useLocalization();
  const {openDialog} = useDialogs();

  async function scanCode() {
    const code = await openDialog(ScanDialog, {title: scanTitle});
    if (code) {
      props.onChange(code);
    }
  }

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <Touchable
          label={t('records.scan')}
          onPress={scanCode}
          style={styles.scanButton}>
          <Icon icon={ScanBarcode} color="accentText" />
        </Touchable>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scanButton: {
    width: 44,
    height: 44,
    marginRight: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
