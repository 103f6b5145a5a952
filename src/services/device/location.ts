import * as Location from 'expo-location';
import type { Coordinates } from '../../domain/distance';
import { getPermissionState, type PermissionState } from './permission';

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
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
  },
};
