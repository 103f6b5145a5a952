export const createVaultTables = ``;
