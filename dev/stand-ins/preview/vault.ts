import { createElement, type ChangeEvent, type ReactElement } from 'react';
import type { DatePickerProps } from '../../../src/services/device/vault/DeviceDatePicker';
import type { VaultServices } from '../../../src/services/device/vault/vault-services';
import { createWebCipher } from '../device/cipher';

function DateInput({ value, label, onChange }: DatePickerProps): ReactElement {
  return createElement('input', {
    type: 'date',
    max: '9999-12-31',
    'aria-label': label,
    defaultValue: value,
    onChange: ({ target }: ChangeEvent<HTMLInputElement>) => target.value && onChange(target.value),
    style: { font: '16px sans-serif', padding: 14, borderRadius: 14, border: '1px solid grey' },
  });
}

export function createPreviewVaultServices(): VaultServices {
  return {
    biometrics: {
      hasPasscode: async () => true,
      authenticate: async ({ promptMessage }) =>
        window.confirm(`${promptMessage}\n\nOn a phone, this is the biometric prompt.`)
          ? 'succeeded'
          : 'cancelled',
    },
    createCipher: createWebCipher,
    screenPrivacy: { protectScreen: () => () => undefined },
    DatePicker: DateInput,
  };
}
