import { lazy, type ComponentType } from 'react';
import { deviceBiometrics, type BiometricService } from './biometrics';
import { createDeviceCipher, type Cipher } from './cipher';
import type { DatePickerProps } from './DeviceDatePicker';
import { createDeviceScreenPrivacy, type ScreenPrivacyService } from './screen-privacy';

export interface VaultServices {
  biometrics: BiometricService;
  createCipher(keyBytes: Uint8Array): Promise<Cipher>;
  screenPrivacy: ScreenPrivacyService;
  DatePicker: ComponentType<DatePickerProps>;
}

export function createDeviceVaultServices(): VaultServices {
  return {
    biometrics: deviceBiometrics,
    createCipher: createDeviceCipher,
    screenPrivacy: createDeviceScreenPrivacy(),
    DatePicker: lazy(() => import('./DeviceDatePicker')),
  };
}
