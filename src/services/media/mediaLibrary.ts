import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStorage } from '@/db/storage';

import type { ApiClient } from '../api/client';
import { getErrorCode, getResponseStatus } from '../api/errors';
import type { FileService } from '../device/types';

/** Long enough for 20 MB on a slow mobile network. */
const TRANSFER_TIMEOUT_MS = 180_000;

export type UploadRefusal = 'payloadTooLarge' | 'quotaExceeded' | 'unsupportedMediaType';

export interface Upload {
  key: string;
  /** Null while the upload is pending. */
  refusal: UploadRefusal | null;
}

/** The account's images. Each is a local file named by its key, the SHA-256 of its bytes. */
export interface MediaLibrary {
  store: StoreApi<{ uploads: readonly Upload[] }>;
  /** Stores the image, queues its upload and returns its key. */
  addImage(bytes: Uint8Array): Promise<string>;
  /** Returns the URI of the local file, after downloading it if needed. */
  getUri(key: string): Promise<string>;
  readBytes(key: string): Promise<Uint8Array>;
  uploadPending(): Promise<void>;
  /** Downloads those of `keys` that are not on this device, so that they show offline. */
  downloadMissing(keys: readonly string[]): Promise<void>;
  retryUpload(key: string): Promise<void>;
  /** Gives up on the upload. The local file stays. */
  discardUpload(key: string): Promise<void>;
  /** Removes the local files that are neither in `referencedKeys` nor waiting to be uploaded. */
  removeUnreferencedFiles(referencedKeys: readonly string[]): Promise<void>;
  /** Also removes temporary files, which hold copies of the images and exports. */
  removeLocalFiles(): Promise<void>;
}

interface MediaDependencies {
  userId: string;
  storage: AccountStorage;
  files: FileService;
  client: ApiClient;
  computeSha256(bytes: Uint8Array): Promise<string>;
}

class DamagedDownloadError extends Error {}

function getRefusal(error: unknown): UploadRefusal | null {
  const status = getResponseStatus(error);
  if (status === 415) return 'unsupportedMediaType';
  if (status !== 413) return null;
  return getErrorCode(error) === 'quotaExceeded' ? 'quotaExceeded' : 'payloadTooLarge';
}

export async function openMediaLibrary(dependencies: MediaDependencies): Promise<MediaLibrary> {
  const { userId, storage, files, client, computeSha256 } = dependencies;
  const directory = `media/${userId}`;
  const collection = storage.getCollection<Upload>('uploads');
  const uploads = await collection.readAll();
  const store = createStore<{ uploads: readonly Upload[] }>(() => ({
    uploads: [...uploads.values()],
  }));
  const uriRequests = new Map<string, Promise<string>>();
  /** Spares `downloadMissing` a file lookup for every image after every sync. */
  const localKeys = new Set<string>();

  const getPath = (key: string) => `${directory}/${key}`;
  const findLocalUri = (key: string) => files.findUri(getPath(key));

  async function saveUpload(upload: Upload): Promise<void> {
    await collection.write(upload.key, upload);
    uploads.set(upload.key, upload);
    store.setState({ uploads: [...uploads.values()] });
  }

  async function removeUpload(key: string): Promise<void> {
    await collection.remove(key);
    uploads.delete(key);
    store.setState({ uploads: [...uploads.values()] });
  }

  async function addImage(bytes: Uint8Array): Promise<string> {
    const key = await computeSha256(bytes);
    if (!(await findLocalUri(key))) await files.write(getPath(key), bytes);
    await saveUpload({ key, refusal: null });
    return key;
  }

  async function uploadImage(key: string): Promise<void> {
    const uri = await findLocalUri(key);
    if (!uri) return;
    const form = new FormData();
    form.append('file', await files.createFormPart(uri));
    await client.postForm('/media', form, { timeout: TRANSFER_TIMEOUT_MS });
  }

  async function uploadPending(): Promise<void> {
    for (const { key } of [...uploads.values()].filter(({ refusal }) => refusal === null)) {
      try {
        await uploadImage(key);
        await removeUpload(key);
      } catch (error) {
        const refusal = getRefusal(error);
        if (!refusal) {
          // Moves the upload to the end, so that one which always fails does not block the others.
          if (uploads.delete(key)) uploads.set(key, { key, refusal });
          throw error;
        }
        await saveUpload({ key, refusal });
      }
    }
  }

  async function findOrDownload(key: string): Promise<string> {
    const localUri = await findLocalUri(key);
    if (localUri) return localUri;
    const response = await client.get<ArrayBuffer>(`/media/${key}`, {
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    const bytes = new Uint8Array(response.data);
    // A stored file is never fetched again, and a damaged one would make exports unreadable.
    if ((await computeSha256(bytes)) !== key) {
      throw new DamagedDownloadError(`the SHA-256 of the download is not its key ${key}`);
    }
    return files.write(getPath(key), bytes);
  }

  function getUri(key: string): Promise<string> {
    const request =
      uriRequests.get(key) ?? findOrDownload(key).finally(() => uriRequests.delete(key));
    uriRequests.set(key, request);
    return request;
  }

  async function downloadMissing(keys: readonly string[]): Promise<void> {
    for (const key of keys.filter((candidate) => !localKeys.has(candidate))) {
      try {
        await getUri(key);
        localKeys.add(key);
      } catch (error) {
        // A 404 means that the other device has not uploaded the image yet.
        if (getResponseStatus(error) !== 404 && !(error instanceof DamagedDownloadError))
          throw error;
      }
    }
  }

  return {
    store,
    addImage,
    getUri,
    readBytes: async (key) => files.readBytes(await getUri(key)),
    uploadPending,
    downloadMissing,
    retryUpload: (key) => saveUpload({ key, refusal: null }),
    discardUpload: removeUpload,
    removeUnreferencedFiles: (referencedKeys) =>
      files.pruneDirectory(directory, new Set([...referencedKeys, ...uploads.keys()])),
    async removeLocalFiles() {
      await files.removeDirectory(directory);
      await files.removeTemporaryFiles();
    },
  };
}
