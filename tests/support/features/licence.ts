import { APP_RETURN_URL } from '@parvis/contract/licence/constants';

/** By default the resident closes the browser. */
export function createTestLicenceServices() {
  return {
    identityBrowser: { returnUrl: APP_RETURN_URL, openSession: jest.fn().mockResolvedValue(null) },
  };
}
