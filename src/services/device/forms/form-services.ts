export type FormServices = object;

export function createDeviceFormServices(): FormServices {
  return {};
}
