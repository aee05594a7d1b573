// PLACEHOLDER
export function* runBackupSaga() {}
