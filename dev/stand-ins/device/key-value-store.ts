/** Where a stand-in keeps its state: `localStorage` in the preview, memory in tests. */
export type KeyValueStore = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;
