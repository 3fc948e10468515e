// Reads a zip's central directory by ranges. fflate cannot: `unzipSync` needs the whole file in
// memory, and `Unzip` ends a streamed entry at any bytes that look like a zip signature.
// The field offsets are those of the ZIP specification (APPNOTE.TXT).

import { ArchiveError } from '../archiveError';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;

type Structure = typeof LOCAL_HEADER;

export interface ZipSource {
  size: number;
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

/** The values are as declared by the file, and may be false. */
export interface ZipEntry {
  name: string;
  compressionMethod: number;
  crc: number;
  packedSize: number;
  unpackedSize: number;
  headerOffset: number;
}

export function readZipBytes(source: ZipSource, offset: number, length: number) {
  if (offset + length > source.size) {
    throw new ArchiveError('damaged', `range ends at ${offset + length}, size is ${source.size}`);
  }
  return source.readRange(offset, length);
}

async function readView(source: ZipSource, offset: number, length: number): Promise<DataView> {
  const bytes = await readZipBytes(source, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads a little-endian unsigned integer. */
function readInteger(view: DataView, offset: number, byteCount: 2 | 4 | 8): number {
  if (offset + byteCount > view.byteLength) {
    throw new ArchiveError('damaged', `field at ${offset} exceeds ${view.byteLength} bytes`);
  }
  if (byteCount === 2) return view.getUint16(offset, true);
  const highBits = byteCount === 8 ? view.getUint32(offset + 4, true) : 0;
  return view.getUint32(offset, true) + highBits * 2 ** 32;
}

function hasStructure(view: DataView, offset: number, { signature, size }: Structure): boolean {
  const isInside = offset >= 0 && offset + size <= view.byteLength;
  return isInside && view.getUint32(offset, true) === signature;
}

function assertStructure(view: DataView, offset: number, structure: Structure): void {
  if (hasStructure(view, offset, structure)) return;
  throw new ArchiveError('damaged', `expected signature 0x${structure.signature.toString(16)}`);
}

async function readStructure(source: ZipSource, offset: number, structure: Structure) {
  const view = await readView(source, offset, structure.size);
  assertStructure(view, 0, structure);
  return view;
}

async function locateDirectory(source: ZipSource): Promise<{ offset: number; size: number }> {
  const tailSize = Math.min(source.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_BYTES);
  const tail = await readView(source, source.size - tailSize, tailSize);
  let endOffset = tailSize - END_RECORD.size;
  while (endOffset >= 0 && !hasStructure(tail, endOffset, END_RECORD)) endOffset--;
  if (endOffset < 0) {
    const head = await readView(source, 0, Math.min(source.size, LOCAL_HEADER.size));
    const isTruncatedZip = hasStructure(head, 0, LOCAL_HEADER);
    throw new ArchiveError(isTruncatedZip ? 'damaged' : 'unrecognised', 'no zip end record');
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (hasStructure(tail, locatorOffset, ZIP64_LOCATOR)) {
    const recordOffset = readInteger(tail, locatorOffset + 8, 8);
    const record = await readStructure(source, recordOffset, ZIP64_END_RECORD);
    return { size: readInteger(record, 40, 8), offset: readInteger(record, 48, 8) };
  }
  return {
    size: readInteger(tail, endOffset + 12, 4),
    offset: readInteger(tail, endOffset + 16, 4),
  };
}

/** Replaces each of `values` that is `ZIP64_MARKER` with the next value of the ZIP64 extra field. */
function resolveZip64Values(view: DataView, extraOffset: number, values: number[]): number[] {
  if (!values.includes(ZIP64_MARKER)) return values;
  let offset = extraOffset;
  while (readInteger(view, offset, 2) !== ZIP64_EXTRA_ID) {
    offset += 4 + readInteger(view, offset + 2, 2);
  }
  let valueIndex = 0;
  return values.map((value) =>
    value === ZIP64_MARKER ? readInteger(view, offset + 4 + 8 * valueIndex++, 8) : value,
  );
}

function parseEntry(view: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  assertStructure(view, offset, DIRECTORY_HEADER);
  const readField = (fieldOffset: number, byteCount: 2 | 4) =>
    readInteger(view, offset + fieldOffset, byteCount);
  const nameOffset = offset + DIRECTORY_HEADER.size;
  const extraOffset = nameOffset + readField(28, 2);
  const nameBytes = new Uint8Array(view.buffer, view.byteOffset).subarray(nameOffset, extraOffset);
  const [unpackedSize, packedSize, headerOffset] = resolveZip64Values(view, extraOffset, [
    readField(24, 4),
    readField(20, 4),
    readField(42, 4),
  ]);
  const entry = {
    name: new TextDecoder().decode(nameBytes),
    compressionMethod: readField(10, 2),
    crc: readField(16, 4),
    packedSize,
    unpackedSize,
    headerOffset,
  };
  return { entry, nextOffset: extraOffset + readField(30, 2) + readField(32, 2) };
}

export async function readZipDirectory(source: ZipSource): Promise<ZipEntry[]> {
  const { offset, size } = await locateDirectory(source);
  if (size > MAX_DIRECTORY_BYTES) {
    throw new ArchiveError('damaged', `directory size ${size} exceeds ${MAX_DIRECTORY_BYTES}`);
  }
  const view = await readView(source, offset, size);
  const entries: ZipEntry[] = [];
  let entryOffset = 0;
  while (entryOffset < size) {
    const { entry, nextOffset } = parseEntry(view, entryOffset);
    entries.push(entry);
    entryOffset = nextOffset;
  }
  return entries;
}

export async function findDataOffset(source: ZipSource, entry: ZipEntry): Promise<number> {
  const header = await readStructure(source, entry.headerOffset, LOCAL_HEADER);
  const nameAndExtraSize = readInteger(header, 26, 2) + readInteger(header, 28, 2);
  return entry.headerOffset + LOCAL_HEADER.size + nameAndExtraSize;
}
