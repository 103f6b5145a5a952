import { APP_RETURN_URL } from '@parvis/contract/licence/constants';
import { z } from 'zod';
import { isLoopbackHost } from '../shared/addresses';
import { readSettings, type Environment } from '../shared/settings';

const settingsSchema = z.object({
  LICENCE_RETURN_URLS: z
    .string()
    .default(APP_RETURN_URL)
    .transform((list) => list.split(',').map((url) => url.trim()))
    .pipe(z.array(z.url())),
});

/** A loopback address matches on any port, as RFC 8252 section 7.3 specifies for native apps. */
function removeLoopbackPort(url: string): string {
  const parsedUrl = new URL(url);
  if (isLoopbackHost(parsedUrl.hostname)) parsedUrl.port = '';
  return parsedUrl.href;
}

export function isReturnUrlAllowed(environment: Environment, returnUrl: string): boolean {
  const { LICENCE_RETURN_URLS } = readSettings(environment, settingsSchema);
  return LICENCE_RETURN_URLS.map(removeLoopbackPort).includes(removeLoopbackPort(returnUrl));
}
