import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { createHourlyLimit, type RateLimit } from '../../shared/rate-limit';
import { positiveIntegerSchema, readSettings, type Environment } from '../../shared/settings';

const OVERALL_SHARD_COUNT = 20;
const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

const settingsSchema = z.object({
  FORMS_EMAIL_RECIPIENT_LIMIT: positiveIntegerSchema.default(5),
  FORMS_EMAIL_INSTALLATION_LIMIT: positiveIntegerSchema.default(15),
  FORMS_EMAIL_NETWORK_LIMIT: positiveIntegerSchema.default(60),
  FORMS_EMAIL_OVERALL_LIMIT: positiveIntegerSchema.default(2000),
});

/** Maps the aliases of one mailbox (a `+tag`, Gmail's dots) to one string. */
function getMailboxId(email: string): string {
  const mailbox = email.replace(/\+[^@]*@/, '@');
  const [localPart = '', domain = ''] = mailbox.split('@');
  return GMAIL_DOMAINS.includes(domain) ? `${localPart.replaceAll('.', '')}@gmail.com` : mailbox;
}

/** One document for all sends would serialise them, so each counts against a random shard. */
function pickOverallShard(overallLimit: number): RateLimit {
  const shardCount = Math.min(OVERALL_SHARD_COUNT, overallLimit);
  const shardLimit = Math.floor(overallLimit / shardCount);
  return createHourlyLimit('forms-overall', String(randomInt(shardCount)), shardLimit);
}

export function listSendLimits(
  environment: Environment,
  email: string,
  { ownerId, network }: { ownerId: string | null; network: string },
): RateLimit[] {
  const settings = readSettings(environment, settingsSchema);
  const limits = [
    createHourlyLimit('forms-recipient', getMailboxId(email), settings.FORMS_EMAIL_RECIPIENT_LIMIT),
    createHourlyLimit('forms-network', network, settings.FORMS_EMAIL_NETWORK_LIMIT),
    pickOverallShard(settings.FORMS_EMAIL_OVERALL_LIMIT),
  ];
  if (ownerId) {
    limits.push(
      createHourlyLimit('forms-installation', ownerId, settings.FORMS_EMAIL_INSTALLATION_LIMIT),
    );
  }
  return limits;
}
