import {
  dateField,
  DomainError,
  getLocalTimeRange,
  optionalIdField,
  parseOrThrow,
} from '@tillwell/core';
import {listReportLocations} from 'database/reports/balances';
import {getDevice} from 'database/repositories/device';
import {findRowById} from 'database/rows';
import {formatDateRange} from 'localization/dateRanges';
import {z} from 'zod';
import {REPORTS} from './definitions';
import {loadStockList} from './definitions/stock';
import {getDayCount, GROUPINGS} from './periods';
import {sortSectionRows} from './sorting';

const MAX_RANGE_YEARS = 11;
const MAX_RANGE_DAYS = MAX_RANGE_YEARS * 366;
const MAX_LOAD_ATTEMPTS = 3;

const requestSchema = z
  .object({
    reportId: z.enum(Object.keys(REPORTS)),
    startDate: dateField,
    endDate: dateField,
    locationId: optionalIdField,
    productId: optionalIdField,
    grouping: z.enum(GROUPINGS).default('day'),
    // By section key.
    sorts: z
      .record(
        z.string(),
        z.object({key: z.string(), isDescending: z.boolean()}).optional(),
      )
      .default({}),
    rowLimit: z.int().min(1).optional(),
  })
  .refine(({startDate, endDate}) => startDate <= endDate, {
    path: ['endDate'],
    error: 'invalidDateRange',
  });

function createScope(filters) {
  const scope = {...getLocalTimeRange(filters), locationId: filters.locationId};
  if (getDayCount(scope) > MAX_RANGE_DAYS) {
    throw new DomainError(
      'rangeTooLong',
      `${filters.startDate} to ${filters.endDate} exceeds ${MAX_RANGE_DAYS} days`,
      {
        count: MAX_RANGE_YEARS,
      },
    );
  }
  return scope;
}

function createDocument({sections, ...report}, sorts, heading) {
  return {
    ...report,
    ...heading,
    sections: sections.map(section => ({
      ...section,
      rows: sortSectionRows(section, sorts[section.key]),
    })),
  };
}

export function createReportsService({database, authorize, changes}, services) {
  async function createRequest(actorId, fields) {
    await authorize(actorId, 'viewReports');
    const {localizer} = await services.documents.getRenderContext();
    return {...fields, database, localizer, t: localizer.t};
  }

  function parseRequest({actorId, ...values}) {
    const filters = parseOrThrow(requestSchema, values);
    return createRequest(actorId, {...filters, scope: createScope(filters)});
  }

  /** A report is read in many queries. A screen reloads after a commit in between, and a document is read again. */
  async function loadConsistently(load) {
    let hasChanged;
    const unsubscribe = changes.subscribe(() => {
      hasChanged = true;
    });
    try {
      for (let attempt = 1; ; attempt++) {
        hasChanged = false;
        const report = await load();
        if (!hasChanged || attempt === MAX_LOAD_ATTEMPTS) {
          return report;
        }
      }
    } finally {
      unsubscribe();
    }
  }

  async function getLocationName({scope, t}) {
    return (
      (await findRowById(database, 'locations', scope.locationId))?.name ??
      t('reports.allLocations')
    );
  }

  return {
    async listLocations({actorId}) {
      await authorize(actorId, 'viewReports');
      return listReportLocations(database);
    },

    /**
     * Takes the fields of `requestSchema`. A section's rows are unsorted unless it `isSorted`.
     * `onFirstPart` may receive the report without its last sections, while those load.
     */
    async getReport({onFirstPart, ...values}) {
      const request = await parseRequest(values);
      return REPORTS[request.reportId].load({...request, onFirstPart});
    },

    /** Returns the report as a table document with all its rows, in the order of `sorts`. */
    async getReportDocument(values) {
      const request = await parseRequest({...values, rowLimit: undefined});
      const {reportId, startDate, endDate, localizer, t} = request;
      const report = await loadConsistently(() =>
        REPORTS[reportId].load(request),
      );
      const title = t(`reports.titles.${reportId}`);
      return createDocument(report, request.sorts, {
        title,
        subtitle: [
          report.productName,
          formatDateRange(request, localizer),
          await getLocationName(request),
        ]
          .filter(Boolean)
          .join(' · '),
        fileName: `${title} ${startDate} ${endDate}`,
      });
    },

    /** The stock at this device's location. */
    async getInventoryDocument({actorId}) {
      const {locationId} = await getDevice(database);
      const request = await createRequest(actorId, {scope: {locationId}});
      const title = request.t('reports.titles.inventory');
      const subtitle = await getLocationName(request);
      return createDocument(
        await loadConsistently(() => loadStockList(request)),
        {},
        {title, subtitle, fileName: `${title} ${subtitle}`},
      );
    },
  };
}
