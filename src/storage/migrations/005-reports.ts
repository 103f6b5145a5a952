export const createReportTables = ``;
