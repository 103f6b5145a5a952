import { computeDistanceKm, hasCoordinates, type Coordinates } from '@parvis/contract/distance';

export type { Coordinates };

export interface WithDistance<Item> {
  item: Item;
  /** Null if the phone's position or the item's is unknown. */
  distanceKm: number | null;
}

/** Nearest first. Items without a distance come last, in their original order. */
export function sortByDistance<Item extends Partial<Coordinates>>(
  items: Item[],
  position: Coordinates | null,
): WithDistance<Item>[] {
  const getSortKey = ({ distanceKm }: WithDistance<Item>): number => distanceKm ?? Number.MAX_VALUE;
  return items
    .map((item) => ({
      item,
      distanceKm: position && hasCoordinates(item) ? computeDistanceKm(position, item) : null,
    }))
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}
