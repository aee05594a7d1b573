import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData} from '@tanstack/react-query';
import {TABLE_PAGE_SIZE} from 'common/DataTable';
import {useServiceQuery} from 'hooks/useService';
import {useServices} from 'hooks/useServices';
import {useShop} from 'hooks/useShop';
import {useState} from 'react';
import {REPORTS} from 'services/reports/definitions';

/** A section that the database pages is loaded this many pages at a time. */
const PAGES_PER_LOAD = 2;

function getPagingParams(sectionKey, sorts, pageIndexes) {
  const loadCount =
    Math.floor((pageIndexes[sectionKey] ?? 0) / PAGES_PER_LOAD) + 1;
  return {
    sorts: {[sectionKey]: sorts[sectionKey]},
    rowLimit: loadCount * PAGES_PER_LOAD * TABLE_PAGE_SIZE,
  };
}

/** Loads a report, and holds the sort order and page of each section. */
export function useReport(reportId, filters) {
  const {reports} = useServices();
  const {user} = useShop();
  const [sorts, setSorts] = useState({});
  const [pageIndexes, setPageIndexes] = useState({});
  const [firstPart, setFirstPart] = useState();
  const {pagedSectionKey} = REPORTS[reportId];
  const {data, error, isPlaceholderData, refetch} = useServiceQuery(
    'reports',
    'getReport',
    {
      reportId,
      ...filters,
      onFirstPart: setFirstPart,
      ...(pagedSectionKey &&
        getPagingParams(pagedSectionKey, sorts, pageIndexes)),
    },
    // Comparing thousands of rows with the last result costs more than drawing one page again.
    {
      enabled: useIsFocused(),
      placeholderData: keepPreviousData,
      structuralSharing: false,
    },
  );

  function getTableProps({key, defaultSort}) {
    const onPageChange = pageIndex =>
      setPageIndexes(current => ({...current, [key]: pageIndex}));
    return {
      sort: sorts[key] ?? defaultSort,
      pageIndex: pageIndexes[key],
      onPageChange,
      onSort(sort) {
        setSorts(current => ({...current, [key]: sort}));
        onPageChange(0);
      },
    };
  }

  return {
    query: {data: data ?? firstPart, error, isPlaceholderData, refetch},
    getTableProps,
    resetPages: () => setPageIndexes({}),
    getDocument: () =>
      reports.getReportDocument({
        actorId: user.id,
        reportId,
        ...filters,
        sorts,
      }),
  };
}
