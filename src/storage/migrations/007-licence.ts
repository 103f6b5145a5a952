export const createLicenceTables = ``;
