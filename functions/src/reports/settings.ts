import { z } from 'zod';

const countSchema = z.coerce.number().int().positive();

export const reportSettingsSchema = z.object({
  /** Loose, because a mobile carrier puts many residents behind one IPv4 address. */
  REPORTS_PER_HOUR_PER_NETWORK: countSchema.default(200),
  REPORT_MAILS_PER_HOUR: countSchema.default(120),
});
