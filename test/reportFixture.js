import {readMutations} from 'database/readMutations';
import {applyMutations} from 'database/applyMutations';
import {createDatabase} from 'database/createDatabase';

/** Returns a report's `sections` by key and its `figures` as values by key. The default range is all of 2026. */
export async function loadReport({services, ownerId}, reportId, filters) {
  const report = await services.reports.getReportDocument({
    actorId: ownerId,
    reportId,
    startDate: '2026-01-01',
    endDate: '2026-12-31',
    ...filters,
  });
  return {
    ...report,
    figures: Object.fromEntries(
      report.figures.map(({key, value}) => [key, value]),
    ),
    sections: Object.fromEntries(
      report.sections.map(section => [section.key, section]),
    ),
  };
}

async function openDatabase(platform) {
  return createDatabase(await platform.database.open(), () => {});
}

export async function listMutations(platform) {
  return (await openDatabase(platform)).read(executor =>
    readMutations(executor, {afterSequence: 0, limit: -1}),
  );
}

/** Stores `mutations` on the device of `platform`, as one pulled page. */
export async function receiveMutations(platform, mutations) {
  await (
    await openDatabase(platform)
  ).write(transaction =>
    applyMutations(transaction, mutations, {origin: 'remote', now: 0}),
  );
}
