export type AlertServices = object;

export function createDeviceAlertServices(): AlertServices {
  return {};
}
