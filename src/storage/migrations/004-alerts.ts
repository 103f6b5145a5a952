export const createAlertTables = ``;
