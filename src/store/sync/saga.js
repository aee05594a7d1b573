// PLACEHOLDER
export function* runSyncSaga() {}
