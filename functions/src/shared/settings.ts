import { z, type ZodType } from 'zod';

export type Environment = Record<string, string | undefined>;

export const REGION = 'europe-west1';

export const positiveIntegerSchema = z.coerce.number().int().positive();

/** Parses a feature's settings. The error names each setting, and never its value. */
export function readSettings<Settings>(
  environment: Environment,
  schema: ZodType<Settings>,
): Settings {
  const parsed = schema.safeParse(environment);
  if (parsed.success) return parsed.data;
  const messages = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name] ? `${name} is malformed (${message})` : `${name} is not set`;
  });
  throw new Error(`Invalid settings: ${messages.join('; ')}`);
}
