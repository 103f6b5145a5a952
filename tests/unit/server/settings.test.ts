import { z } from 'zod';
import { readSettings } from '../../../functions/src/shared/settings';

it('names a missing setting', () => {
  expect(() => readSettings({}, z.object({ SMTP_HOST: z.string() }))).toThrow(
    'SMTP_HOST is not set',
  );
});

it('names a malformed setting without its value', () => {
  const schema = z.object({ HASH_SECRET: z.string().min(32) });
  expect(() => readSettings({ HASH_SECRET: 'hunter2' }, schema)).toThrow(
    /^(?!.*hunter2).*HASH_SECRET is malformed/,
  );
});
