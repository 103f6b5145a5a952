import { createElement } from 'react';
import { TextInput } from 'react-native';
import { createWebCipher } from '../../../dev/stand-ins/device/cipher';

function DatePicker({ value, label, onChange }) {
  return createElement(TextInput, { 'aria-label': label, value, onChangeText: onChange });
}

function createScreenPrivacy() {
  let referenceCount = 0;
  return {
    protectScreen() {
      referenceCount += 1;
      return () => void (referenceCount -= 1);
    },
    isProtected: () => referenceCount > 0,
  };
}

export function createTestVaultServices() {
  return {
    biometrics: {
      hasPasscode: jest.fn().mockResolvedValue(true),
      authenticate: jest.fn().mockResolvedValue('succeeded'),
    },
    createCipher: createWebCipher,
    screenPrivacy: createScreenPrivacy(),
    DatePicker,
  };
}
