import type { FileStore } from '../../../src/services/device/file-store';

const MIME_TYPES: Record<string, string> = { pdf: 'application/pdf', jpg: 'image/jpeg' };

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export function createPreviewFileStore(name: string): FileStore {
  async function listPaths(directory: string): Promise<string[]> {
    const prefix = directory === '' ? '' : `${directory}/`;
    const requests = await (await caches.open(name)).keys();
    return requests
      .map(({ url }) => decodeURI(new URL(url).pathname.slice(1)))
      .filter((path) => path.startsWith(prefix));
  }

  const findFile = (path: string): Promise<Response | undefined> =>
    caches.match(`/${path}`, { cacheName: name });
  const remove = async (path: string): Promise<void> =>
    void (await (await caches.open(name)).delete(`/${path}`));

  return {
    async write(path, bytes) {
      const type = MIME_TYPES[path.split('.').at(-1) ?? ''];
      const blob = new Blob([new Uint8Array(bytes)], { type });
      await (await caches.open(name)).put(`/${path}`, new Response(blob));
    },
    async read(path) {
      const file = await findFile(path);
      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },
    remove,
    async removeDirectory(directory) {
      await Promise.all((await listPaths(directory)).map(remove));
    },
    async listFiles(directory) {
      const names = (await listPaths(directory)).map((path) => path.slice(directory.length + 1));
      return names.filter((fileName) => !fileName.includes('/'));
    },
    async getUri(path) {
      return URL.createObjectURL((await (await findFile(path))?.blob()) ?? new Blob());
    },
  };
}
