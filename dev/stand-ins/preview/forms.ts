import type { FormServices } from '../../../src/services/device/forms/form-services';

export function createPreviewFormServices(): FormServices {
  return {};
}
