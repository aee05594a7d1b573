import {Dialog} from 'common/dialogs/Dialog';
import {useLocalization} from 'localization';
import {StyleSheet} from 'react-native';
import {CodeReader} from './CodeReader';

/** Closes with one scanned or typed code. With `onCode` it stays open and reports each. */
export function ScanDialog({title, onCode, onClose}) {
  const {t} = useLocalization();
  return (
    <Dialog
      title={title ?? t('scanner.title')}
      actions={[onCode && {title: t('common.done'), onPress: () => onClose()}]}
      onClose={onClose}>
      <CodeReader
        onCode={onCode ?? onClose}
        viewfinderStyle={styles.viewfinder}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({viewfinder: {height: 260}});
