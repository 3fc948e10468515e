import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { FileWriter } from '../../device/types';

/** Bounds the time for which the CRC of a large image blocks the JavaScript thread. */
const CHUNK_BYTES = 512 * 1024;
const FASTEST_COMPRESSION = { level: 1 } as const;

export interface ZipWriter {
  addCompressedText(name: string, text: string): Promise<void>;
  addStoredBytes(name: string, bytes: Uint8Array): Promise<void>;
  getUnpackedSize(): number;
  /** Returns the file's URI. */
  close(): Promise<string>;
}

/** Writes each entry to `file` as it is added. Await one call before making the next. */
export function createZipWriter(file: FileWriter): ZipWriter {
  const pendingOutput: (Uint8Array | Error)[] = [];
  const zip = new Zip((error, chunk) => pendingOutput.push(error ?? chunk));
  let unpackedSize = 0;

  async function flushOutput(): Promise<void> {
    for (const output of pendingOutput.splice(0)) {
      if (output instanceof Error) throw output;
      await file.write(output);
    }
  }

  async function addEntry(stream: ZipPassThrough | ZipDeflate, bytes: Uint8Array): Promise<void> {
    zip.add(stream);
    unpackedSize += bytes.length;
    let offset = 0;
    do {
      const endOffset = offset + CHUNK_BYTES;
      stream.push(bytes.slice(offset, endOffset), endOffset >= bytes.length);
      await flushOutput();
      offset = endOffset;
    } while (offset < bytes.length);
  }

  return {
    addCompressedText: (name, text) =>
      addEntry(new ZipDeflate(name, FASTEST_COMPRESSION), new TextEncoder().encode(text)),
    addStoredBytes: (name, bytes) => addEntry(new ZipPassThrough(name), bytes),
    getUnpackedSize: () => unpackedSize,
    async close() {
      zip.end();
      await flushOutput();
      return file.close();
    },
  };
}
