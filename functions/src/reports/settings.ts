import { z } from 'zod';
import { positiveIntegerSchema } from '../shared/settings';

export const reportSettingsSchema = z.object({
  /** High, because a mobile carrier puts many residents behind one IPv4 address. */
  REPORTS_PER_HOUR_PER_NETWORK: positiveIntegerSchema.default(200),
  REPORT_MAILS_PER_HOUR: positiveIntegerSchema.default(120),
});
