// PLACEHOLDER
export function* runSessionSaga() {}
