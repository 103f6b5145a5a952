import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import * as Crypto from 'expo-crypto';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { deviceBiometrics } from '../../../src/services/device/vault/biometrics';
import { createDeviceCipher } from '../../../src/services/device/vault/cipher';
import DeviceDatePicker from '../../../src/services/device/vault/DeviceDatePicker';
import { createDeviceScreenPrivacy } from '../../../src/services/device/vault/screen-privacy';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async (bytes) => ({ keyBytes: bytes }) },
  AESSealedData: { fromCombined: jest.fn((bytes) => ({ sealedBytes: bytes })) },
  aesEncryptAsync: jest.fn(),
  aesDecryptAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
  disableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
  preventScreenCaptureAsync: jest.fn(async () => undefined),
  allowScreenCaptureAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

describe('biometrics', () => {
  const { NONE, SECRET } = LocalAuthentication.SecurityLevel;

  it.each([
    [{ success: true }, SECRET, 'succeeded'],
    [{ success: false, error: 'user_cancel' }, SECRET, 'cancelled'],
    [{ success: false, error: 'lockout' }, SECRET, 'failed'],
    [{ success: false, error: 'not_enrolled' }, NONE, 'no_passcode'],
  ])('maps %j at security level %d to %s', async (result, level, expectedResult) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue(result);
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);

    expect(await deviceBiometrics.authenticate({ promptMessage: 'Unlock' })).toBe(expectedResult);
  });
});

describe('cipher', () => {
  const [keyBytes, plaintext, sealedBytes] = [1, 2, 3].map((byte) => Uint8Array.of(byte));

  it('encrypts with the default random nonce, to the combined layout', async () => {
    Crypto.aesEncryptAsync.mockResolvedValue({ combined: async () => sealedBytes });

    expect(await (await createDeviceCipher(keyBytes)).encrypt(plaintext)).toBe(sealedBytes);
    expect(Crypto.aesEncryptAsync).toHaveBeenCalledWith(plaintext, { keyBytes });
  });

  it('decrypts from the combined layout', async () => {
    await (await createDeviceCipher(keyBytes)).decrypt(sealedBytes);

    expect(Crypto.aesDecryptAsync).toHaveBeenCalledWith({ sealedBytes }, { keyBytes });
  });

  it('rejects when the native parser throws on truncated bytes', async () => {
    Crypto.AESSealedData.fromCombined.mockImplementationOnce(() => {
      throw new Error('Invalid SealedData config');
    });

    await expect((await createDeviceCipher(keyBytes)).decrypt(sealedBytes)).rejects.toThrow();
  });
});

describe.each([
  ['ios', 'enableAppSwitcherProtectionAsync', 'disableAppSwitcherProtectionAsync'],
  ['android', 'preventScreenCaptureAsync', 'allowScreenCaptureAsync'],
])('screen privacy on %s', (platform, enableName, disableName) => {
  it('lasts until the last screen releases it', () => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { protectScreen } = createDeviceScreenPrivacy();
    const [releaseFirst, releaseSecond] = [protectScreen(), protectScreen()];
    expect(ScreenCapture[enableName]).toHaveBeenCalledTimes(1);

    releaseFirst();
    expect(ScreenCapture[disableName]).not.toHaveBeenCalled();
    releaseSecond();
    expect(ScreenCapture[disableName]).toHaveBeenCalledTimes(1);
  });
});

describe('date picker', () => {
  const props = { value: '2027-03-28', language: 'fr', onChange: jest.fn(), onClose: jest.fn() };

  it('reports the local day that iOS selects', () => {
    render(<DeviceDatePicker {...props} />);

    DateTimePicker.mock.lastCall[0].onValueChange({}, new Date('2027-03-29T00:30'));

    expect(props.onChange).toHaveBeenCalledWith('2027-03-29');
  });

  it('opens the Android dialog once across renders', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    render(<DeviceDatePicker {...props} />).rerender(
      <DeviceDatePicker {...props} onClose={jest.fn()} />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the Android dialog on unmount', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    render(<DeviceDatePicker {...props} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
