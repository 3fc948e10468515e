import { compact, pick, uniq } from 'es-toolkit';
import * as z from 'zod';

import { findBuiltInColour } from '@/core/catalogue';
import { deriveColourId, type Colour } from '@/core/colour';
import { MAX_PHOTO_COUNT, MAX_PROJECT_COLOUR_COUNT } from '@/core/limits';
import { EMPTY_CELL } from '@/core/pattern';
import { getUnswappedColourIds, isPatternPending, type Project } from '@/core/project';
import type { ColourData, PatternData, SwapData } from '@/core/records';
import * as schemas from '@/core/recordSchemas';

import { PACKAGE_FORMAT } from './archive';
import { ArchiveError } from './archiveError';

export const PACKAGE_HEADER = { format: PACKAGE_FORMAT, version: 1 } as const;
export const MAX_PACKAGE_BYTES = 200 * 1024 * 1024;

/** `id` only links the parts of one manifest; `resolveColourId` gives the colour's identity. */
type PackageColour = Omit<ColourData, 'hidden'> & { id: string };

export interface PackageDesign {
  project: Pick<Project, 'title' | 'notes' | 'photoKeys' | 'manualUsage'>;
  pattern: PatternData | null;
  swaps: Omit<SwapData, 'projectId'>[];
}

export type PackageManifest = typeof PACKAGE_HEADER &
  PackageDesign & { colours: PackageColour[]; images: string[] };

export interface PackageOptions {
  includesNotes: boolean;
  /** Those of the project's photos and source image that go into the package. */
  imageKeys: readonly string[];
}

export function resolveColourId({ brand, code }: PackageColour): string {
  return findBuiltInColour(brand, code)?.id ?? deriveColourId(brand, code);
}

function listColourIds({ project, pattern, swaps }: PackageDesign): string[] {
  return uniq([
    ...(pattern?.palette ?? []),
    ...Object.keys(project.manualUsage ?? {}),
    ...swaps.flatMap((swap) => [swap.fromColourId, swap.toColourId]),
  ]);
}

function listImageKeys({ project, pattern }: PackageDesign): string[] {
  return uniq(compact([pattern?.sourceImageKey, ...project.photoKeys]));
}

function areReferencesListed(manifest: PackageManifest): boolean {
  const colourIds = new Set(manifest.colours.map(({ id }) => id));
  const imageKeys = listImageKeys(manifest);
  return (
    listColourIds(manifest).every((colourId) => colourIds.has(colourId)) &&
    imageKeys.length === manifest.images.length &&
    imageKeys.every((key) => manifest.images.includes(key))
  );
}

function areListsUnique({ project, pattern, swaps, colours }: PackageManifest): boolean {
  return [
    colours.map(({ id }) => id),
    colours.map(resolveColourId),
    swaps.map((swap) => swap.fromColourId),
    pattern?.palette ?? [],
    project.photoKeys,
  ].every((values) => new Set(values).size === values.length);
}

export const packageManifestSchema = z
  .strictObject({
    format: z.literal(PACKAGE_HEADER.format),
    version: z.literal(PACKAGE_HEADER.version),
    project: schemas.projectSchema
      .pick({ title: true, photoKeys: true, manualUsage: true })
      .extend({ notes: schemas.notesSchema }),
    pattern: schemas.patternSchema.nullable(),
    swaps: z.array(schemas.swapSchema.omit({ projectId: true })).max(MAX_PROJECT_COLOUR_COUNT),
    colours: z
      .array(schemas.colourSchema.omit({ hidden: true }).extend({ id: schemas.idSchema }))
      // Each of a project's colours can have a substitute.
      .max(2 * MAX_PROJECT_COLOUR_COUNT, { abort: true }),
    images: z.array(schemas.mediaKeySchema).max(MAX_PHOTO_COUNT + 1, { abort: true }),
  })
  .refine(({ project, pattern }) => !pattern || !project.manualUsage, 'has pattern and manualUsage')
  .refine(areReferencesListed, 'colours or images does not list what the project refers to')
  .refine(
    areListsUnique,
    'lists a colour, swap or photo twice',
  ) satisfies z.ZodType<PackageManifest>;

/** Leaves out the swaps of colours that have since been edited out of the project. */
export function listEffectiveSwaps(project: Project): SwapData[] {
  const colourIds = new Set(getUnswappedColourIds(project));
  return project.swaps.filter((swap) => colourIds.has(swap.fromColourId));
}

function buildPattern(project: Project, imageKeys: readonly string[]): PatternData | null {
  const { pattern } = project;
  if (!pattern) return null;
  const palette = getUnswappedColourIds(project);
  const paletteIndices = pattern.palette.map((colourId) => palette.indexOf(colourId));
  const hasImage = imageKeys.includes(pattern.sourceImageKey ?? '');
  return {
    cols: pattern.cols,
    rows: pattern.rows,
    palette,
    cells: pattern.cells.map((cell) => (cell === EMPTY_CELL ? cell : paletteIndices[cell])),
    sourceImageKey: hasImage ? pattern.sourceImageKey : null,
    sourceCorners: hasImage ? pattern.sourceCorners : null,
  };
}

/** Names every field that it copies, so that nothing else of the sender's can reach a package. */
export function buildPackageManifest(
  project: Project,
  coloursById: ReadonlyMap<string, Colour>,
  { includesNotes, imageKeys }: PackageOptions,
): PackageManifest {
  if (isPatternPending(project)) {
    throw new ArchiveError('notSynced', `pattern ${project.patternId} is not on this device`);
  }
  const design = {
    project: {
      title: project.title,
      notes: includesNotes ? project.notes : '',
      photoKeys: project.photoKeys.filter((key) => imageKeys.includes(key)),
      manualUsage: project.pattern ? null : project.manualUsage,
    },
    pattern: buildPattern(project, imageKeys),
    swaps: listEffectiveSwaps(project).map((swap) =>
      pick(swap, ['fromColourId', 'toColourId', 'deltaE']),
    ),
  };
  const colours = listColourIds(design).map((colourId) => {
    const colour = coloursById.get(colourId);
    if (!colour) throw new ArchiveError('notSynced', `colour ${colourId} is not on this device`);
    return pick(colour, ['id', 'brand', 'code', 'name', 'hex', 'surfaceFinish', 'beadSizeMm']);
  });
  return { ...PACKAGE_HEADER, ...design, colours, images: listImageKeys(design) };
}
