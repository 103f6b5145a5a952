import type { LocationService, Position } from '../../../src/services/device/location';
import type { KeyValueStore } from './key-value-store';
import { createPermissionStandIn, type PermissionStandIn } from './permission';

/** Place Victor-Hugo, Grenoble. */
export const SAMPLE_POSITION: Position = { lat: 45.1889, lng: 5.7245, accuracyMeters: 12 };

export function createLocationStandIn(store: KeyValueStore): LocationService & PermissionStandIn {
  return {
    ...createPermissionStandIn(store, 'location'),
    getPosition: async () => SAMPLE_POSITION,
  };
}
