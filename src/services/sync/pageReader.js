import {yieldToEventLoop} from '../yieldToEventLoop';

/** Reads a host's pages from `cursor` on, one request ahead of its caller. */
export function createPageReader({cursor, fetchPage, reportProgress}) {
  let doneCount = 0;
  let isAtEnd = false;
  let page;
  let pageOrNull;

  function setPage(promise) {
    page = promise;
    pageOrNull = promise.catch(() => null);
  }
  setPage(fetchPage(cursor));

  return {
    /** Resolves to the current page, or to null after the last. */
    getPage: () => page,

    /** Like getPage, but a failed request gives null too. */
    peekPage: () => pageOrNull,

    isAtEnd: () => isAtEnd,

    restart: () => setPage(fetchPage(0)),

    /** Requests the page after the current one, which the caller passes in. */
    async advance({mutations, cursor: nextCursor, remainingCount}) {
      isAtEnd = remainingCount === 0;
      if (isAtEnd) {
        return setPage(Promise.resolve(null));
      }
      doneCount += mutations.length;
      reportProgress({doneCount, totalCount: doneCount + remainingCount});
      setPage(fetchPage(nextCursor));
      // The request leaves the JavaScript thread before the work that would hold it back.
      await yieldToEventLoop();
    },
  };
}
