import {Banner} from 'common/Badge';
import {Tabs} from 'common/Chips';
import {useDialogs} from 'common/dialogs/context';
import {Dialog} from 'common/dialogs/Dialog';
import {ProgressBar} from 'common/ProgressBar';
import {Column} from 'common/Stack';
import {LoadingState} from 'common/States';
import {showToast} from 'common/toasts';
import {useProgressMutation} from 'hooks/useProgressMutation';
import {useServiceMutation} from 'hooks/useService';
import {useLocalization} from 'localization';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {ColumnChooser} from './ColumnChooser';
import {ImportCounts} from './ImportCounts';
import {ErrorList, SampleList} from './ImportLists';
import {ImportResultDialog} from './ImportResultDialog';

const DIALOG_WIDTH = 760;

/** A query would compare the whole file again after each commit of the import. */
function usePreview(table, columns) {
  const {mutate, data, error} = useServiceMutation(
    'importing',
    'previewImport',
    {gcTime: 0},
  );
  useEffect(() => mutate({table, columns}), [mutate, table, columns]);
  return {summary: data, error};
}

/** The dialog may be closed while the import runs; its outcome is then a toast. */
function useImporting(dialogProps) {
  const {t, formatError} = useLocalization();
  const {openDialog} = useDialogs();
  const isOpenRef = useRef(true);
  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  return useProgressMutation('importing', 'importRows', {
    onSettled(summary, error) {
      if (isOpenRef.current) {
        return;
      }
      const action = summary && {
        title: t('importing.showResult'),
        onPress: () =>
          openDialog(ImportResultDialog, {...dialogProps, summary}),
      };
      showToast(error ? formatError(error) : t('importing.finished'), {
        isError: Boolean(error),
        action,
      });
    },
  });
}

function PreviewTabs({preview: {summary, error}, ...chooserProps}) {
  const {t} = useLocalization();
  const [chosenTab, setChosenTab] = useState('sample');
  const tabs = [
    !error && 'sample',
    'columns',
    summary?.errors.length > 0 && 'errors',
  ].filter(Boolean);
  const tab = tabs.includes(chosenTab) ? chosenTab : 'columns';
  useEffect(() => setChosenTab(tab), [tab]);

  return (
    <>
      {tabs.length > 1 && (
        <Tabs
          label={t('importing.tabsLabel')}
          options={tabs.map(value => ({
            value,
            label: t(`importing.${value}Tab`),
          }))}
          value={tab}
          onChange={setChosenTab}
          contentStyle={styles.inset}
        />
      )}
      {tab === 'columns' && <ColumnChooser {...chooserProps} />}
      {tab === 'errors' && <ErrorList errors={summary.errors} />}
      {tab === 'sample' &&
        (summary ? (
          <SampleList
            rows={summary.sampleRows}
            hasPrice={'price' in chooserProps.columns}
          />
        ) : (
          <LoadingState />
        ))}
    </>
  );
}

/** Previews and imports a file that `importing.chooseFile` has read. */
export function ImportDialog({
  fileName,
  table,
  columns: matchedColumns,
  onClose,
}) {
  const {t, formatError, formatNumber} = useLocalization();
  const [columns, setColumns] = useState(matchedColumns);
  const preview = usePreview(table, columns);
  const dialogProps = {
    title: t(`importing.titles.${table.kind}`),
    subtitle: fileName,
    width: DIALOG_WIDTH,
    onClose,
  };
  const importing = useImporting(dialogProps);

  if (importing.data) {
    return <ImportResultDialog summary={importing.data} {...dialogProps} />;
  }

  const {summary} = preview;
  const count = summary ? summary.newCount + summary.updatedCount : 0;
  const error = preview.error ?? importing.error;
  return (
    <Dialog
      {...dialogProps}
      hasList
      notice={
        importing.isPending ? (
          <ProgressBar
            label={t('importing.importing')}
            progress={importing.progress}
          />
        ) : (
          error && <Banner tone="danger" message={formatError(error)} />
        )
      }
      actions={[
        {
          title: t(
            importing.isPending
              ? 'importing.continueInBackground'
              : 'common.cancel',
          ),
          onPress: () => onClose(),
        },
        {
          title:
            count > 0
              ? t('importing.importRows', {count, value: formatNumber(count)})
              : t(summary ? 'importing.nothingToImport' : 'importing.import'),
          variant: 'primary',
          isDisabled: count === 0,
          isLoading: importing.isPending,
          onPress: () => importing.run({table, columns}),
        },
      ]}>
      {!preview.error && (
        <Column style={styles.inset}>
          <ImportCounts summary={summary} />
        </Column>
      )}
      <PreviewTabs
        {...{preview, table, matchedColumns, columns}}
        onChange={setColumns}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({inset: {paddingHorizontal: 24}});
