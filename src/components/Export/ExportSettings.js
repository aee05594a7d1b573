import {RECORD_TABLES} from '@tillwell/core';
import {Card, Divider} from 'common/Card';
import {ProgressBar} from 'common/ProgressBar';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useIsSettled} from 'hooks/useIsSettled';
import {useLocalization} from 'localization';
import {Fragment} from 'react';
import {CSV_TABLES} from 'services/exporting';
import {IMPORT_KINDS} from 'services/importing/headerNames';
import {useLayout} from 'theme';
import {SendButtons} from './SendButtons';
import {useFileSending} from './useFileSending';

const TABLE_GROUPS = {
  importable: IMPORT_KINDS,
  history: CSV_TABLES.filter(table => !RECORD_TABLES.includes(table)),
  setup: CSV_TABLES.filter(
    table => RECORD_TABLES.includes(table) && !IMPORT_KINDS.includes(table),
  ),
};

// Lower bounds, in any font size.
const FIRST_ROW_TOP = 280;
const MIN_ROW_HEIGHT = 64;

function TableRow({table, sending, isDisabled}) {
  const {t} = useLocalization();
  const name = t(`backup.tables.${table}`);
  const isExporting = sending.isPending && sending.variables.table === table;
  return (
    <Row gap={16}>
      <Column isFlexible>
        {isExporting ? (
          <ProgressBar label={name} progress={sending.progress} />
        ) : (
          <Text variant="label">{name}</Text>
        )}
      </Column>
      <SendButtons
        name={name}
        isDisabled={isDisabled}
        onSend={destination => sending.run({table, destination})}
      />
    </Row>
  );
}

/** Until the screen has settled, it lists only the tables that can lie inside the window. */
function useDrawnGroups() {
  const {height} = useLayout();
  let freeRowCount = useIsSettled()
    ? Infinity
    : Math.ceil((height - FIRST_ROW_TOP) / MIN_ROW_HEIGHT);
  return Object.entries(TABLE_GROUPS).flatMap(([group, tables]) => {
    const drawnTables = tables.slice(0, freeRowCount);
    freeRowCount -= drawnTables.length;
    return drawnTables.length > 0 ? [[group, drawnTables]] : [];
  });
}

export function ExportSettings() {
  const {t} = useLocalization();
  const jsonSending = useFileSending('backup', 'sendBackup');
  const csvSending = useFileSending('exporting', 'exportTable');
  const isDisabled = jsonSending.isPending || csvSending.isPending;
  const groups = useDrawnGroups();

  return (
    <>
      <Card title={t('backup.exportAllTitle')}>
        <Text color="textSecondary">{t('backup.exportAllHint')}</Text>
        {jsonSending.isPending && (
          <ProgressBar
            label={t('backup.writingFile')}
            progress={jsonSending.progress}
          />
        )}
        <SendButtons
          isDisabled={isDisabled}
          onSend={destination => jsonSending.run({destination})}
        />
      </Card>
      {groups.map(([group, tables]) => (
        <Card key={group} gap={8} title={t(`backup.exportGroups.${group}`)}>
          <Text color="textSecondary">{t(`backup.exportHints.${group}`)}</Text>
          {tables.map(table => (
            <Fragment key={table}>
              <Divider />
              <TableRow
                table={table}
                sending={csvSending}
                isDisabled={isDisabled}
              />
            </Fragment>
          ))}
        </Card>
      ))}
    </>
  );
}
