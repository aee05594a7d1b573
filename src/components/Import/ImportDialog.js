import {Banner} from 'common/Badge';
import {Tabs} from 'common/Chips';
import {Dialog} from 'common/dialogs/Dialog';
import {ProgressBar} from 'common/ProgressBar';
import {Column} from 'common/Stack';
import {LoadingState} from 'common/States';
import {useProgressMutation} from 'hooks/useProgressMutation';
import {useServiceMutation} from 'hooks/useService';
import {useLocalization} from 'localization';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {ColumnChooser} from './ColumnChooser';
import {ImportCounts} from './ImportCounts';
import {ErrorList, SampleList} from './ImportLists';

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

function ResultDialog({summary, ...dialogProps}) {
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
  const importing = useProgressMutation('importing', 'importRows');
  const dialogProps = {
    title: t(`importing.titles.${table.kind}`),
    subtitle: fileName,
    width: DIALOG_WIDTH,
    onClose,
  };

  if (importing.data) {
    return <ResultDialog summary={importing.data} {...dialogProps} />;
  }

  const {summary} = preview;
  const count = summary ? summary.newCount + summary.updatedCount : 0;
  const error = preview.error ?? importing.error;
  return (
    <Dialog
      {...dialogProps}
      hasList
      onClose={importing.isPending ? () => {} : onClose}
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
        !importing.isPending && {
          title: t('common.cancel'),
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
      <Column style={styles.inset}>
        <ImportCounts summary={summary} />
      </Column>
      <PreviewTabs
        {...{preview, table, matchedColumns, columns}}
        onChange={setColumns}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({inset: {paddingHorizontal: 24}});
