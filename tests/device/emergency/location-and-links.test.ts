import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { deviceLinks } from '../../../src/services/device/links';
import { deviceLocation } from '../../../src/services/device/location';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 45.19, longitude: 5.72, accuracy: 8 } };
const POSITION = { lat: 45.19, lng: 5.72, accuracyMeters: 8 };

describe('location', () => {
  it('returns a recent fix without waiting for a new one', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(FIX);
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    expect(await deviceLocation.getPosition()).toEqual(POSITION);
  });

  it('asks for a new fix without Android’s settings dialog', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue(FIX);
    expect(await deviceLocation.getPosition()).toEqual(POSITION);
    expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  it('is blocked once the system no longer prompts', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: false,
    });
    expect(await deviceLocation.getPermission()).toBe('blocked');
  });
});

describe('a call that does not open', () => {
  beforeEach(() => void Linking.openURL.mockRejectedValue(new Error('Unable to open URL')));
  afterEach(() => jest.restoreAllMocks());

  it('resolves on an iPhone, where the resident cancelled it', async () => {
    Linking.canOpenURL.mockResolvedValue(true);
    await expect(deviceLinks.openUrl('tel:17')).resolves.toBeUndefined();
  });

  it('rejects on an iOS device without a dialler', async () => {
    Linking.canOpenURL.mockResolvedValue(false);
    await expect(deviceLinks.openUrl('tel:17')).rejects.toThrow('Unable to open URL');
  });

  it('rejects on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Linking.canOpenURL.mockResolvedValue(true);
    await expect(deviceLinks.openUrl('tel:17')).rejects.toThrow('Unable to open URL');
  });
});
