import { createCoreTables } from './001-core';
import { createFormTables } from './002-forms';
import { createNewsTables } from './003-news';
import { createAlertTables } from './004-alerts';
import { createReportTables } from './005-reports';
import { createVaultTables } from './006-vault';
import { createLicenceTables } from './007-licence';

/** Migration N sets `user_version` to N. A released migration is never edited: append a new one. */
export const MIGRATIONS: string[] = [
  createCoreTables,
  createFormTables,
  createNewsTables,
  createAlertTables,
  createReportTables,
  createVaultTables,
  createLicenceTables,
];
