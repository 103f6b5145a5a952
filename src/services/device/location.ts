import * as Location from 'expo-location';
import type { Coordinates } from '../../domain/distance';
import { getPermissionState, type PermissionState } from './permission';

/** A fix that the system already has is returned at once, where a new one takes seconds. */
const RECENT_FIX_OPTIONS = { maxAge: 15_000, requiredAccuracy: 50 };

export interface Position extends Coordinates {
  accuracyMeters: number | null;
}

export interface LocationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Rejects if location services are off, and may never settle without a signal. */
  getPosition(): Promise<Position>;
}

export const deviceLocation: LocationService = {
  getPermission: async () => getPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    getPermissionState(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_FIX_OPTIONS)) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // Closing Android's dialog counts as a return to the foreground, which would ask again.
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
  },
};
