export type LicenceServices = object;

export function createDeviceLicenceServices(): LicenceServices {
  return {};
}
