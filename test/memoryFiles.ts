import { basename } from 'node:path';

import type { FileService } from '@/services/device/types';

/** Files in `contents`, where a file's URI is its path. */
export function createMemoryFiles(contents = new Map<string, Uint8Array>()): FileService {
  function getContent(uri: string) {
    const bytes = contents.get(uri);
    if (!bytes) throw new Error(`no file exists at ${uri}`);
    return bytes;
  }

  const readBytes = async (uri: string) => new Uint8Array(getContent(uri));

  async function write(path: string, bytes: Uint8Array) {
    contents.set(path, bytes);
    return path;
  }

  async function pruneDirectory(path: string, keptNames: ReadonlySet<string>) {
    for (const uri of contents.keys()) {
      if (uri.startsWith(`${path}/`) && !keptNames.has(basename(uri))) contents.delete(uri);
    }
  }

  const removeDirectory = (path: string) => pruneDirectory(path, new Set());

  return {
    readBytes,
    write,
    findUri: async (path) => (contents.has(path) ? path : null),
    removeDirectory,
    pruneDirectory,
    removeTemporaryFiles: () => removeDirectory('temporary'),
    getSize: async (uri) => getContent(uri).length,
    readRange: async (uri, offset, length) =>
      new Uint8Array(getContent(uri).subarray(offset, offset + length)),
    async createTemporaryFile(fileName) {
      const chunks: Uint8Array[] = [];
      return {
        write: async (bytes) => void chunks.push(bytes.slice()),
        close: () => write(`temporary/${fileName}`, Buffer.concat(chunks)),
      };
    },
    createFormPart: async (uri) => new Blob([await readBytes(uri)]),
  };
}
