import { create } from 'zustand';

export const useSheetStore = create(() => ({ openSheetCount: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  const addToCount = (change: number): void =>
    useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + change }));
  addToCount(1);
  return () => addToCount(-1);
}
