import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FileService } from '@/services/device/types';

function createBlob(chunks: Uint8Array[]): Blob {
  return new Blob(chunks as Uint8Array<ArrayBuffer>[]);
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Keeps files as blobs in IndexedDB. Their URIs are object URLs. */
export function createBrowserFiles(): FileService {
  const store = createStore('pegwise-files', 'files');

  async function pruneDirectory(path: string, keptNames: ReadonlySet<string>) {
    const prefix = `${path}/`;
    const removedPaths = (await keys<string>(store)).filter(
      (key) => key.startsWith(prefix) && !keptNames.has(key.slice(prefix.length)),
    );
    await delMany(removedPaths, store);
  }

  return {
    async findUri(path) {
      const blob = await get<Blob>(path, store);
      return blob ? URL.createObjectURL(blob) : null;
    },
    async write(path, bytes) {
      const blob = createBlob([bytes]);
      await set(path, blob, store);
      return URL.createObjectURL(blob);
    },
    removeDirectory: (path) => pruneDirectory(path, new Set()),
    pruneDirectory,
    getSize: async (uri) => (await fetchBlob(uri)).size,
    readBytes: async (uri) => readBlob(await fetchBlob(uri)),
    readRange: async (uri, offset, length) =>
      readBlob((await fetchBlob(uri)).slice(offset, offset + length)),
    async createTemporaryFile(fileName) {
      const chunks: Uint8Array[] = [];
      return {
        write: async (bytes) => void chunks.push(bytes.slice()),
        // An object URL has no name, so the fragment carries it to `shareFile`.
        close: async () =>
          `${URL.createObjectURL(createBlob(chunks))}#${encodeURIComponent(fileName)}`,
      };
    },
    // Temporary files are blobs, which end with the page.
    removeTemporaryFiles: () => Promise.resolve(),
    createFormPart: fetchBlob,
  };
}
