export const createFormTables = ``;
