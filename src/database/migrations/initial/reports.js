export const REPORT_STATEMENTS = [];
