// PLACEHOLDER
export function* runPrintingSaga() {}
