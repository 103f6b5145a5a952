import { APP_RETURN_URL } from '@parvis/contract/licence/constants';
import { openAuthSessionAsync } from 'expo-web-browser';

interface IdentityBrowser {
  /** The address that ends a session. The server must have it in its allow-list. */
  returnUrl: string;
  /** Resolves to the return link, or to null if the resident closed the browser. */
  openSession(authorizationUrl: string): Promise<string | null>;
}

export interface LicenceServices {
  identityBrowser: IdentityBrowser;
}

async function openSession(authorizationUrl: string): Promise<string | null> {
  const result = await openAuthSessionAsync(authorizationUrl, APP_RETURN_URL, {
    // On iOS the session then shares no cookie with Safari, and keeps none.
    preferEphemeralSession: true,
  });
  return result.type === 'success' ? result.url : null;
}

export function createDeviceLicenceServices(): LicenceServices {
  return { identityBrowser: { returnUrl: APP_RETURN_URL, openSession } };
}
