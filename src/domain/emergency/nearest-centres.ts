import { CONTACT_KINDS } from '@parvis/contract/emergency/constants';
import type { EmergencyContact } from '@parvis/contract/emergency/schema';
import { sortByDistance, type Coordinates, type WithDistance } from '../distance';

const MAX_USEFUL_DISTANCE_KM = 50;

/** The nearest centre of each kind. The order of kinds is fixed, so that rows never swap. */
export function findNearestCentres(
  contacts: EmergencyContact[],
  position: Coordinates,
): WithDistance<EmergencyContact>[] {
  const centres = sortByDistance(contacts, position).filter(
    ({ distanceKm }) => distanceKm !== null,
  );
  return CONTACT_KINDS.flatMap((kind) => centres.find(({ item }) => item.kind === kind) ?? []);
}

/** Whether the resident seems to be outside the department. */
export function areAllCentresFar(centres: WithDistance<EmergencyContact>[]): boolean {
  return (
    centres.length > 0 &&
    centres.every(({ distanceKm }) => Number(distanceKm) > MAX_USEFUL_DISTANCE_KM)
  );
}
