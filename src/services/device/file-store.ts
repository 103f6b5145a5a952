import { Directory, File, Paths } from 'expo-file-system';

/** Paths are relative to the store's root, whose absolute location changes on iOS updates. */
export interface FileStore {
  /** Creates missing directories and overwrites. Not atomic: write new content to a new path. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns null if the file does not exist. */
  read(path: string): Promise<Uint8Array | null>;
  /** Does nothing if the file does not exist. */
  remove(path: string): Promise<void>;
  /** Deletes a directory and its content; `''` is the whole store. */
  removeDirectory(path: string): Promise<void>;
  /** The names of the files directly in a directory, or none if it does not exist. */
  listFiles(path: string): Promise<string[]>;
  /** A URI for image views and share sheets. Never persist it. */
  getUri(path: string): Promise<string>;
}

const ROOT_DIRECTORY_NAME = 'parvis';

export function createDeviceFileStore(location: 'document' | 'cache'): FileStore {
  const getFile = (path: string): File => new File(Paths[location], ROOT_DIRECTORY_NAME, path);
  const getDirectory = (path: string): Directory =>
    new Directory(Paths[location], ROOT_DIRECTORY_NAME, path);

  return {
    async write(path, bytes) {
      const file = getFile(path);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    async read(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },
    async remove(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async removeDirectory(path) {
      const directory = getDirectory(path);
      if (directory.exists) directory.delete();
    },
    async listFiles(path) {
      const directory = getDirectory(path);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },
    getUri: async (path) => getFile(path).uri,
  };
}
