// PLACEHOLDER
export function* runCartSaga() {}
