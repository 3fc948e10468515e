import { Inflate } from 'fflate';

import { ArchiveError } from '../archiveError';
import { findDataOffset, readZipBytes, type ZipEntry, type ZipSource } from './zipDirectory';

export const STORED = 0;
const DEFLATED = 8;
/** DEFLATE expands at most 1,032 times, so a false size is noticed within 34 MB of output. */
const INFLATE_CHUNK_BYTES = 32 * 1024;

async function inflateEntry(source: ZipSource, entry: ZipEntry, dataOffset: number) {
  const { name, packedSize, unpackedSize } = entry;
  const output = new Uint8Array(unpackedSize);
  let outputSize = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError as soon as the output exceeds the declared size.
    output.set(chunk, outputSize);
    outputSize += chunk.length;
  });
  for (let offset = 0; offset < packedSize && outputSize < unpackedSize;) {
    const length = Math.min(INFLATE_CHUNK_BYTES, packedSize - offset);
    const chunk = await readZipBytes(source, dataOffset + offset, length);
    offset += length;
    try {
      inflater.push(chunk, offset === packedSize);
    } catch (error) {
      throw new ArchiveError('damaged', `${name} cannot be inflated: ${String(error)}`);
    }
  }
  if (outputSize !== unpackedSize) {
    throw new ArchiveError('damaged', `${name} has ${outputSize} bytes, expected ${unpackedSize}`);
  }
  return output;
}

/** Returns exactly `entry.unpackedSize` bytes. The caller limits that size and checks the bytes. */
export async function readZipEntry(source: ZipSource, entry: ZipEntry): Promise<Uint8Array> {
  const { name, compressionMethod, unpackedSize } = entry;
  const dataOffset = await findDataOffset(source, entry);
  if (compressionMethod === STORED) return readZipBytes(source, dataOffset, unpackedSize);
  if (compressionMethod === DEFLATED) return inflateEntry(source, entry, dataOffset);
  throw new ArchiveError('damaged', `${name} has compression method ${compressionMethod}`);
}
