import { z } from 'zod';

export function isLoopbackHost(hostname: string): boolean {
  return ['localhost', '127.0.0.1', '::1', '[::1]'].includes(hostname);
}

/** The address of a service that receives credentials or personal data. */
export const secureUrlSchema = z.url({ protocol: /^https?$/, abort: true }).refine((url) => {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || isLoopbackHost(hostname);
}, 'Expected https, except on loopback');

/** Without its trailing slash, so that a path can be appended. */
export const secureBaseUrlSchema = secureUrlSchema.transform((url) => url.replace(/\/$/, ''));
