import { CORE_TABLES_SQL } from './001-core';
import { FORM_TABLES_SQL } from './002-forms';
import { NEWS_TABLES_SQL } from './003-news';
import { ALERT_TABLES_SQL } from './004-alerts';
import { REPORT_TABLES_SQL } from './005-reports';
import { VAULT_TABLES_SQL } from './006-vault';
import { LICENCE_TABLES_SQL } from './007-licence';

/** Migration N sets `user_version` to N. A released migration is never edited: append a new one. */
export const MIGRATIONS: string[] = [
  CORE_TABLES_SQL,
  FORM_TABLES_SQL,
  NEWS_TABLES_SQL,
  ALERT_TABLES_SQL,
  REPORT_TABLES_SQL,
  VAULT_TABLES_SQL,
  LICENCE_TABLES_SQL,
];
