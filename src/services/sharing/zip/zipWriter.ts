import { buf as computeCrc32 } from 'crc-32';
import { Zip, ZipDeflate, type ZipInputFile } from 'fflate';

import type { FileWriter } from '../../device/types';
import { STORED } from './zipEntry';

/** Bounds the time for which the CRC of a large image blocks the JavaScript thread. */
const CHUNK_BYTES = 512 * 1024;
const FASTEST_COMPRESSION = { level: 1 } as const;

interface ZipWriter {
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

  async function addCompressedText(name: string, text: string): Promise<void> {
    const entry = new ZipDeflate(name, FASTEST_COMPRESSION);
    zip.add(entry);
    entry.push(new TextEncoder().encode(text), true);
    unpackedSize += entry.size;
    await flushOutput();
  }

  // Not `ZipPassThrough`: without a JIT, fflate's CRC-32 would be most of the time of an export.
  async function addStoredBytes(name: string, bytes: Uint8Array): Promise<void> {
    const entry: ZipInputFile = { filename: name, size: bytes.length, crc: 0, compression: STORED };
    zip.add(entry);
    unpackedSize += entry.size;
    let offset = 0;
    do {
      const chunk = bytes.slice(offset, offset + CHUNK_BYTES);
      offset += chunk.length;
      entry.crc = computeCrc32(chunk, entry.crc);
      entry.ondata?.(null, chunk, offset === bytes.length);
      await flushOutput();
    } while (offset < bytes.length);
  }

  return {
    addCompressedText,
    addStoredBytes,
    getUnpackedSize: () => unpackedSize,
    async close() {
      zip.end();
      await flushOutput();
      return file.close();
    },
  };
}
