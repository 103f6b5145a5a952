import type { Addresses } from '../src/services/app-services';
import { getFunctionsUrl, LOOPBACK_HOST, PORTS } from './ports';

export function getEmulatorAddresses(host = LOOPBACK_HOST): Addresses {
  return {
    apiUrl: `${getFunctionsUrl(host)}/api`,
    firebaseApiKey: 'emulator-api-key',
    authUrl: `http://${host}:${PORTS.auth}`,
  };
}
