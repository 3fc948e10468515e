// What packages and exports have in common: a zip with a manifest and images named by their keys.

import { buf as computeCrc32 } from 'crc-32';
import { minBy, sumBy } from 'es-toolkit';
import * as z from 'zod';

import { MAX_IMAGE_BYTES } from '@/core/limits';
import { CELL_OUTSIDE_PALETTE } from '@/core/recordSchemas';

import { ArchiveError, type ArchiveProblem } from './archiveError';
import type { TransferContext } from './transfer';
import { readZipDirectory, type ZipEntry, type ZipSource } from './zip/zipDirectory';
import { readZipEntry } from './zip/zipEntry';

export const ZIP_MIME_TYPE = 'application/zip';
export const MANIFEST_NAME = 'manifest.json';
export const PACKAGE_FORMAT = 'pegwise-package';
export const EXPORT_FORMAT = 'pegwise-export';

const MAX_JSON_BYTES = 8 * 1024 * 1024;

const headerSchema = z.object({
  format: z.enum([PACKAGE_FORMAT, EXPORT_FORMAT]),
  version: z.unknown(),
});

type Header = z.infer<typeof headerSchema>;

export interface Archive {
  /** The sum of the declared sizes. No entry is read past its declared size. */
  unpackedSize: number;
  readJson<Value>(name: string, schema: z.ZodType<Value>): Promise<Value>;
  readImage(key: string): Promise<Uint8Array>;
}

/** The app stores JPEG and PNG images. The extension is for people who unzip the file. */
export function getImageEntryName(key: string, bytes: Uint8Array): string {
  const isPng = String.fromCharCode(...bytes.subarray(1, 4)) === 'PNG';
  return `images/${key}.${isPng ? 'png' : 'jpg'}`;
}

/** Keys `entries` by their names relative to the manifest, which a re-zip moves into a directory. */
function indexEntries(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const namedEntries = entries.map((entry) => ({ entry, name: entry.name.replace(/\\/g, '/') }));
  const manifest = minBy(
    namedEntries.filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_NAME}`)),
    ({ name }) => name.length,
  );
  if (!manifest) throw new ArchiveError('unrecognised', `the zip has no ${MANIFEST_NAME}`);
  const prefix = manifest.name.slice(0, -MANIFEST_NAME.length);
  return new Map(
    namedEntries
      .filter(({ name }) => name.startsWith(prefix))
      .map(({ name, entry }) => [name.slice(prefix.length), entry]),
  );
}

function readBoundedEntry(source: ZipSource, entry: ZipEntry, maxSize: number) {
  // Deflating incompressible bytes adds a little, so the packed size has some slack.
  if (entry.unpackedSize > maxSize || entry.packedSize > 2 * maxSize) {
    throw new ArchiveError('tooLarge', `${entry.name} exceeds ${maxSize} bytes`);
  }
  return readZipEntry(source, entry);
}

async function readJsonEntry(source: ZipSource, entry: ZipEntry | undefined): Promise<unknown> {
  if (!entry) throw new ArchiveError('damaged', 'a JSON entry that the manifest lists is absent');
  const bytes = await readBoundedEntry(source, entry, MAX_JSON_BYTES);
  if (computeCrc32(bytes) >>> 0 !== entry.crc) {
    throw new ArchiveError('damaged', `the CRC-32 of ${entry.name} is not ${entry.crc}`);
  }
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new ArchiveError('invalidData', `${entry.name} is not JSON: ${String(error)}`);
  }
}

function parseValue<Value>(value: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const problem = message === CELL_OUTSIDE_PALETTE ? 'cellOutsidePalette' : 'invalidData';
  throw new ArchiveError(problem, `${path.join('.')}: ${message}`);
}

function findHeaderProblem(manifest: unknown, expectedHeader: Header): ArchiveProblem | null {
  const header = headerSchema.safeParse(manifest).data;
  if (!header) return 'unrecognised';
  if (header.format !== expectedHeader.format) {
    return header.format === PACKAGE_FORMAT ? 'unexpectedPackage' : 'unexpectedExport';
  }
  return header.version === expectedHeader.version ? null : 'unknownVersion';
}

async function openSource({ files }: TransferContext, uri: string): Promise<ZipSource> {
  function throwUnreadable(cause: unknown): never {
    throw new ArchiveError('unreadable', `${uri} cannot be read: ${String(cause)}`);
  }
  const size = await files.getSize(uri).catch(throwUnreadable);
  // The phone also reports 0 for a file that is gone or that it may not read.
  if (!size) throwUnreadable('size is 0');
  return {
    size,
    readRange: (offset, length) => files.readRange(uri, offset, length).catch(throwUnreadable),
  };
}

/** Entry names are only lookup keys: nothing is ever written under one. */
export async function openArchive<Manifest>(
  context: TransferContext,
  uri: string,
  expectedHeader: Header,
  manifestSchema: z.ZodType<Manifest>,
): Promise<{ archive: Archive; manifest: Manifest }> {
  const source = await openSource(context, uri);
  const allEntries = await readZipDirectory(source);
  const entries = indexEntries(allEntries);
  const manifest = await readJsonEntry(source, entries.get(MANIFEST_NAME));
  const problem = findHeaderProblem(manifest, expectedHeader);
  if (problem) throw new ArchiveError(problem, `expected ${JSON.stringify(expectedHeader)}`);

  async function readImage(key: string): Promise<Uint8Array> {
    const entry = entries.get(`images/${key}.jpg`) ?? entries.get(`images/${key}.png`);
    if (!entry) throw new ArchiveError('missingImage', `the zip has no image ${key}`);
    const bytes = await readBoundedEntry(source, entry, MAX_IMAGE_BYTES);
    if ((await context.computeSha256(bytes)) !== key) {
      throw new ArchiveError('damagedImage', `the SHA-256 of ${entry.name} is not its key`);
    }
    return bytes;
  }

  return {
    manifest: parseValue(manifest, manifestSchema),
    archive: {
      unpackedSize: sumBy(allEntries, (entry) => entry.unpackedSize),
      readJson: async (name, schema) =>
        parseValue(await readJsonEntry(source, entries.get(name)), schema),
      readImage,
    },
  };
}
