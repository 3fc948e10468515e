import type { Project } from '@/core/project';
import { selectColoursById } from '@/db/selectors/colours';

import { getImageEntryName, MANIFEST_NAME } from './archive';
import { ArchiveError } from './archiveError';
import { createFileName } from './fileName';
import { buildPackageManifest, MAX_PACKAGE_BYTES, type PackageOptions } from './packageManifest';
import { createStepCounter, type TransferContext } from './transfer';
import { createZipWriter } from './zip/zipWriter';

/** Returns the URI of a temporary file. */
export async function writePackage(
  context: TransferContext,
  project: Project,
  options: PackageOptions,
): Promise<string> {
  const { database, files, media } = context;
  const manifest = buildPackageManifest(project, selectColoursById(database.getTables()), options);
  const completeStep = createStepCounter(context, manifest.images.length + 1);
  const fileName = createFileName(project.title, 'pegwise.zip');
  const zip = createZipWriter(await files.createTemporaryFile(fileName));
  await zip.addCompressedText(MANIFEST_NAME, JSON.stringify(manifest));
  await completeStep();
  for (const key of manifest.images) {
    const bytes = await media.readBytes(key);
    if (zip.getUnpackedSize() + bytes.length > MAX_PACKAGE_BYTES) {
      throw new ArchiveError('tooLargeToShare', `the package exceeds ${MAX_PACKAGE_BYTES} bytes`);
    }
    await zip.addStoredBytes(getImageEntryName(key, bytes), bytes);
    await completeStep();
  }
  return zip.close();
}
