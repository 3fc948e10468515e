import { format } from 'date-fns/format';
import { difference } from 'es-toolkit';
import * as z from 'zod';

import { getRecordKey, type SyncRecord } from '@/core/records';
import { mediaKeySchema, syncRecordSchema, timestampSchema } from '@/core/recordSchemas';
import { selectMediaKeys } from '@/db/selectors/media';

import {
  EXPORT_FORMAT,
  getImageEntryName,
  MANIFEST_NAME,
  openArchive,
  type Archive,
} from './archive';
import { createStepCounter, type TransferContext } from './transfer';
import { createZipWriter } from './zip/zipWriter';

const EXPORT_HEADER = { format: EXPORT_FORMAT, version: 1 } as const;
/** A record file is written or validated in one step, between which the screen renders. */
const RECORD_FILE_LENGTH = 64 * 1024;

const exportManifestSchema = z.strictObject({
  format: z.literal(EXPORT_HEADER.format),
  version: z.literal(EXPORT_HEADER.version),
  exportedAt: timestampSchema,
  recordFileCount: z.int().min(0),
  images: z.array(mediaKeySchema),
  omittedImages: z.array(mediaKeySchema),
});
const recordFileSchema = z.array(z.unknown());

type ExportManifest = z.infer<typeof exportManifestSchema>;

export interface VerifiedExport {
  archive: Archive;
  manifest: ExportManifest;
  records: SyncRecord[];
  /** Records that fail validation, as those of a newer release do. They are not in `records`. */
  invalidRecordCount: number;
}

function getRecordFileName(fileNumber: number): string {
  return `records/${fileNumber}.json`;
}

/** The parameter's type makes `tsc` fail if the schema lacks a type or value of `SyncRecord`. */
function serialiseRecord(record: z.infer<typeof syncRecordSchema>): string {
  const { type, id, updatedAt, deleted, data } = record;
  return JSON.stringify({ type, id, updatedAt, deleted, data });
}

function* splitIntoRecordFiles(records: readonly SyncRecord[]): Generator<string[]> {
  let lines: string[] = [];
  let length = 0;
  for (const record of records) {
    const line = serialiseRecord(record);
    lines.push(line);
    length += line.length;
    if (length < RECORD_FILE_LENGTH) continue;
    yield lines;
    lines = [];
    length = 0;
  }
  if (lines.length > 0) yield lines;
}

/** Writes every record, tombstones included, and returns the URI of a temporary file. */
export async function writeExport(
  context: TransferContext,
  omittedImages: string[] = [],
): Promise<string> {
  const { database, files, media } = context;
  const now = database.getNow();
  const records = database.getAllRecords();
  const images = difference(selectMediaKeys(database.getTables()), omittedImages);
  // The records and the images each take half of the progress bar.
  const completeStep = createStepCounter(context, images.length > 0 ? 2 : 1);
  const fileName = `Pegwise-export-${format(now, 'yyyy-MM-dd')}.zip`;
  const zip = createZipWriter(await files.createTemporaryFile(fileName));

  let recordFileCount = 0;
  for (const lines of splitIntoRecordFiles(records)) {
    const bytes = new TextEncoder().encode(`[${lines.join(',\n')}]`);
    // Deflating would double the time of an export and of its restore, and images set its size.
    await zip.addStoredBytes(getRecordFileName(++recordFileCount), bytes);
    await completeStep(lines.length / records.length);
  }
  for (const key of images) {
    const bytes = await media.readBytes(key);
    await zip.addStoredBytes(getImageEntryName(key, bytes), bytes);
    await completeStep(1 / images.length);
  }
  const manifest: ExportManifest = {
    ...EXPORT_HEADER,
    exportedAt: now.toISOString(),
    recordFileCount,
    images,
    omittedImages,
  };
  await zip.addCompressedText(MANIFEST_NAME, JSON.stringify(manifest));
  return zip.close();
}

/** Verifies the whole export, with one image in memory at a time. It writes nothing. */
export async function readExport(context: TransferContext, uri: string): Promise<VerifiedExport> {
  const { archive, manifest } = await openArchive(
    context,
    uri,
    EXPORT_HEADER,
    exportManifestSchema,
  );
  const completeStep = createStepCounter(
    context,
    manifest.recordFileCount + manifest.images.length,
  );
  const records = new Map<string, SyncRecord>();
  let invalidRecordCount = 0;
  for (let fileNumber = 1; fileNumber <= manifest.recordFileCount; fileNumber++) {
    for (const value of await archive.readJson(getRecordFileName(fileNumber), recordFileSchema)) {
      const record = syncRecordSchema.safeParse(value).data;
      if (record) records.set(getRecordKey(record), record);
      else invalidRecordCount++;
    }
    await completeStep();
  }
  for (const key of manifest.images) {
    await archive.readImage(key);
    await completeStep();
  }
  return { archive, manifest, records: [...records.values()], invalidRecordCount };
}
