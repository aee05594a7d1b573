import {readMutations} from 'database/readMutations';
import {getDevice, getStore} from 'database/repositories/device';
import {readHostState} from 'database/repositories/hostState';
import {countRows, getLastSequence} from 'database/repositories/transfer';
import {
  formatChecksumLine,
  formatHeaderLine,
  formatMutationLine,
  formatSummaryLine,
  SUMMARY_TABLES,
  updateChecksum,
} from './format';

/** A sale or a tap waits for at most one page, which takes about one frame without a JIT. */
const MUTATIONS_PER_PAGE = 25;

async function readSummary(executor, storeId) {
  if ((await getStore(executor))?.id !== storeId) {
    throw new Error(`Store ${storeId} was replaced during its backup`);
  }
  return {
    counts: await countRows(executor, SUMMARY_TABLES),
    locationId: (await getDevice(executor)).locationId,
    hostState: await readHostState(executor),
  };
}

/** The page that reaches the end of the log comes with the `summary` of that same moment. */
async function readPage(executor, {afterSequence, storeId}) {
  const mutations = await readMutations(executor, {
    afterSequence,
    limit: MUTATIONS_PER_PAGE,
  });
  const lastSequence = await getLastSequence(executor);
  const isLastPage =
    (mutations[mutations.length - 1]?.sequence ?? lastSequence) ===
    lastSequence;
  return {
    mutations,
    lastSequence,
    summary: isLastPage ? await readSummary(executor, storeId) : null,
  };
}

/**
 * Writes the mutation log to `path`. Whatever is sold or edited meanwhile is
 * appended to the log, so the file holds the shop as it is at the last page.
 */
export async function writeBackup(
  {database, platform},
  {path, moment, onProgress, waitBeforePage},
) {
  const {id: storeId, name: storeName} = await getStore(database);
  let checksum = 0;
  function appendLines(lines) {
    checksum = lines.reduce(updateChecksum, checksum);
    return platform.files.appendFile(path, `${lines.join('\n')}\n`);
  }

  await platform.files.writeFile(path, '');
  await appendLines([formatHeaderLine({...moment, storeId, storeName})]);
  let afterSequence = 0;
  for (;;) {
    await waitBeforePage?.();
    const request = {afterSequence, storeId};
    const {mutations, lastSequence, summary} = await database.read(executor =>
      readPage(executor, request),
    );
    const lines = mutations.map((mutation, index) =>
      formatMutationLine(mutation, request.afterSequence === 0 && index === 0),
    );
    if (summary) {
      await appendLines([...lines, formatSummaryLine(summary)]);
      await appendLines([formatChecksumLine(checksum)]);
      return;
    }
    await appendLines(lines);
    afterSequence = mutations[mutations.length - 1].sequence;
    onProgress?.(afterSequence / lastSequence);
  }
}
