import {Banner} from 'common/Badge';
import {Dialog} from 'common/dialogs/Dialog';
import {Column} from 'common/Stack';
import {useLocalization} from 'localization';
import {StyleSheet} from 'react-native';
import {ImportCounts} from './ImportCounts';
import {ErrorList} from './ImportLists';

export function ImportResultDialog({summary, ...dialogProps}) {
  const {t} = useLocalization();
  const hasErrors = summary.errors.length > 0;
  return (
    <Dialog
      {...dialogProps}
      hasList={hasErrors}
      actions={[
        {
          title: t('common.done'),
          variant: 'primary',
          onPress: () => dialogProps.onClose(),
        },
      ]}>
      <Column gap={12} style={hasErrors && styles.inset}>
        <Banner
          tone="success"
          message={t(
            hasErrors ? 'importing.finishedWithErrors' : 'importing.finished',
          )}
        />
        <ImportCounts summary={summary} />
      </Column>
      {hasErrors && <ErrorList errors={summary.errors} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({inset: {paddingHorizontal: 24}});
