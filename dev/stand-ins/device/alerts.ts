import type { AlertServices } from '../../../src/services/device/alerts/alert-services';

/** Replaces the push channel, on a phone and in the preview alike. */
export function createDevAlertServices(_host: string): AlertServices {
  return {};
}
