import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileService } from './types';

const TEMPORARY_DIRECTORY = 'Pegwise';
/** Where Expo's modules put the files that they create, within the cache directory. */
const MODULE_CACHE_DIRECTORIES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

function deleteIfPresent(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export const deviceFiles: FileService = {
  async findUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async write(path, bytes) {
    const partialFile = new File(Paths.cache, randomUUID());
    await partialFile.write(bytes);
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await partialFile.move(file, { overwrite: true });
    return file.uri;
  },

  async removeDirectory(path) {
    deleteIfPresent(new Directory(Paths.document, path));
  },

  async pruneDirectory(path, keptNames) {
    const directory = new Directory(Paths.document, path);
    if (!directory.exists) return;
    for (const file of directory.list()) if (!keptNames.has(file.name)) file.delete();
  },

  getSize: async (uri) => new File(uri).size,

  readBytes: (uri) => new File(uri).bytes(),

  async readRange(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async createTemporaryFile(fileName) {
    const file = new File(Paths.cache, TEMPORARY_DIRECTORY, fileName);
    file.create({ overwrite: true, intermediates: true });
    return {
      write: (bytes) => file.write(bytes, { append: true }),
      close: async () => file.uri,
    };
  },

  async removeTemporaryFiles() {
    for (const name of [TEMPORARY_DIRECTORY, ...MODULE_CACHE_DIRECTORIES]) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },

  // React Native's FormData streams a file from this descriptor; the DOM types know only Blob.
  createFormPart: async (uri) =>
    ({ uri, name: 'image', type: 'application/octet-stream' }) as unknown as Blob,
};
