import type { LicenceServices } from '../../../src/services/device/licence/licence-services';

export function createPreviewLicenceServices(): LicenceServices {
  return {};
}
