import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { createDeviceFileStore } from '../../src/services/device/file-store';
import { deviceNetwork } from '../../src/services/device/network';
import { getPermissionState } from '../../src/services/device/permission';
import { deviceSecureStorage } from '../../src/services/device/secure-storage';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  setItemAsync: jest.fn(),
}));

it.each([
  [{ granted: true, canAskAgain: false }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', (response, expected) => {
  expect(getPermissionState(response)).toBe(expected);
});

it('keeps keychain items out of backups', async () => {
  await deviceSecureStorage.write('vaultKey', 'key');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('vaultKey', 'key', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

it('treats an unknown network state as online', () => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((notify) => notify({ isConnected: null }));
  deviceNetwork.subscribe(listener);
  expect(listener).toHaveBeenCalledWith(true);
});

it('reads the network state again on return to the foreground', () => {
  deviceNetwork.subscribe(jest.fn());
  AppState.emitChange('active');
  expect(NetInfo.refresh).toHaveBeenCalled();
});

describe('the file store', () => {
  const files = createDeviceFileStore('document');

  it('reads back a file written in a new directory', async () => {
    await files.write('reports/photo.jpg', new Uint8Array([1, 2]));
    expect([...(await files.read('reports/photo.jpg'))]).toEqual([1, 2]);
  });

  it('reads a missing file as null', async () => {
    expect(await files.read('missing.jpg')).toBeNull();
  });

  it('removes the whole store', async () => {
    await files.write('vault/front.bin', new Uint8Array([1]));
    await files.removeDirectory('');
    expect(await files.listFiles('vault')).toEqual([]);
  });
});
