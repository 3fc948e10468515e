import { buildColourWrite } from '@/actions/colourRecords';
import { createProject } from '@/actions/projects';

import { openArchive, type Archive } from './archive';
import { ArchiveError } from './archiveError';
import {
  MAX_PACKAGE_BYTES,
  PACKAGE_HEADER,
  packageManifestSchema,
  type PackageManifest,
} from './packageManifest';
import { resolvePackage } from './resolvePackage';
import { createStepCounter, type TransferContext } from './transfer';

export interface VerifiedPackage {
  archive: Archive;
  manifest: PackageManifest;
}

/** Verifies the whole package, with one image in memory at a time. It writes nothing. */
export async function readPackage(context: TransferContext, uri: string): Promise<VerifiedPackage> {
  const { archive, manifest } = await openArchive(
    context,
    uri,
    PACKAGE_HEADER,
    packageManifestSchema,
  );
  if (archive.unpackedSize > MAX_PACKAGE_BYTES) {
    const message = `unpackedSize is ${archive.unpackedSize}, expected at most ${MAX_PACKAGE_BYTES}`;
    throw new ArchiveError('tooLarge', message);
  }
  const completeStep = createStepCounter(context, manifest.images.length);
  for (const key of manifest.images) {
    await archive.readImage(key);
    await completeStep();
  }
  return { archive, manifest };
}

/** Returns the new project's id. The records are written last, so a failure leaves none. */
export async function importPackage(
  context: TransferContext,
  { archive, manifest }: VerifiedPackage,
): Promise<string> {
  const { database, media } = context;
  const completeStep = createStepCounter(context, manifest.images.length);
  for (const key of manifest.images) {
    await media.addImage(await archive.readImage(key));
    await completeStep();
  }
  const { project, pattern, swaps, addedColours } = resolvePackage(database.getTables(), manifest);
  const colourWrites = addedColours.map((colour) => buildColourWrite({ ...colour, hidden: false }));
  return createProject(database, { ...project, pattern, swaps }, colourWrites);
}
