import { uniq } from 'es-toolkit';
import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { addCustomColour } from '@/actions/customColours';
import { swapColour } from '@/actions/swaps';
import { BUILT_IN_COLOURS } from '@/core/catalogue';
import { SURFACE_FINISHES } from '@/core/colour';
import { convertRgbToHex } from '@/core/colourSpace';
import type { Project } from '@/core/project';
import { selectColourLookup } from '@/db/selectors/colours';
import { createTestProject, getProject } from '@test/factories';
import { createTransferContext, getSharedValues } from '@test/transfers';

import { ArchiveError } from '../archiveError';
import type { TransferContext } from '../transfer';
import { createPackageBytes, expectEmptyAccount, importBytes } from './archives';

const SEED = 8128;

const createTextArbitrary = (minLength: number, maxLength: number) =>
  fc.string({ unit: 'binary', minLength, maxLength }).filter((text) => !text.includes('\0'));

const colourArbitrary = fc.record({
  brand: createTextArbitrary(1, 40),
  code: createTextArbitrary(1, 20),
  name: createTextArbitrary(0, 60),
  hex: fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255)).map(convertRgbToHex),
  surfaceFinish: fc.constantFrom(...SURFACE_FINISHES),
  beadSizeMm: fc.constantFrom(2.6, 5, 10),
  hidden: fc.constant(false),
});

/** Zip signatures within a stored image mislead a reader that scans for them. */
const imageArbitrary = fc
  .tuple(
    fc.uint8Array({ minLength: 1 }),
    fc.constantFrom('', 'PK\x03\x04', 'PK\x05\x06', 'PK\x07\x08'),
  )
  .map(([bytes, signature]) => Uint8Array.from([...bytes, ...Buffer.from(signature), ...bytes]));

const designArbitrary = fc.record({
  title: createTextArbitrary(1, 100),
  notes: createTextArbitrary(0, 200),
  hasPattern: fc.boolean(),
  cols: fc.integer({ min: 1, max: 30 }),
  rows: fc.integer({ min: 1, max: 30 }),
  cellValues: fc.array(fc.nat(1000), { minLength: 1, maxLength: 50 }),
  builtInIds: fc.array(fc.constantFrom(...BUILT_IN_COLOURS.keys()), { minLength: 1 }),
  customColours: fc.array(colourArbitrary, { maxLength: 4 }),
  swapIndices: fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 4 }),
  images: fc.array(imageArbitrary, { maxLength: 3 }),
});

type Design = typeof designArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function addDesign({ database, media }: TransferContext, design: Design) {
  const { title, notes, cols, rows, cellValues } = design;
  const customIds = design.customColours.map((colour) => addCustomColour(database, colour, 1));
  const palette = uniq([...design.builtInIds, ...customIds]);
  const photoKeys = uniq(await Promise.all(design.images.map(media.addImage)));
  const getValue = (index: number) => cellValues[index % cellValues.length];
  const cells = Array.from(
    { length: cols * rows },
    (_, index) => (getValue(index) % (palette.length + 1)) - 1,
  );
  const content = design.hasPattern
    ? { pattern: { cols, rows, palette, cells, sourceImageKey: photoKeys[0] ?? null } }
    : { manualUsage: Object.fromEntries(palette.map((id, index) => [id, getValue(index)])) };
  const projectId = createTestProject(database, { title, notes, photoKeys, ...content });
  for (const indices of design.swapIndices) {
    const [fromId, toId] = indices.map((index) => palette[index % palette.length]);
    swapColour(database, getProject(database, projectId), fromId, toId);
  }
  return getProject(database, projectId);
}

async function readContents({ database, media }: TransferContext, project: Project) {
  return {
    ...getSharedValues(project),
    colours: Object.keys(project.plannedUsage).sort().map(selectColourLookup(database.getTables())),
    images: await Promise.all(project.photoKeys.map(media.readBytes)),
  };
}

async function shareDesign(design: Design) {
  const sender = await createTransferContext();
  const project = await addDesign(sender, design);
  return {
    bytes: await createPackageBytes(sender, project),
    expectedContents: await readContents(sender, project),
    recipient: await createTransferContext(),
  };
}

const damageArbitrary = fc.record({
  kind: fc.constantFrom('flip', 'flip', 'overwrite', 'insert', 'remove', 'truncate'),
  position: fc.noBias(fc.nat()),
  values: fc.array(fc.nat(255), { minLength: 1, maxLength: 8 }),
});

function damageBytes(bytes: Uint8Array, { kind = '', position = 0, values = [0] }) {
  const damagedBytes = [...bytes];
  const offset = position % bytes.length;
  if (kind === 'flip') damagedBytes[offset] ^= 1 << (values[0] % 8);
  if (kind === 'overwrite') damagedBytes.splice(offset, values.length, ...values);
  if (kind === 'insert') damagedBytes.splice(offset, 0, ...values);
  if (kind === 'remove') damagedBytes.splice(offset, values.length);
  if (kind === 'truncate') damagedBytes.splice(offset);
  return Uint8Array.from(damagedBytes);
}

test('any project survives a package unchanged', async () => {
  const property = fc.asyncProperty(designArbitrary, async (design) => {
    const { bytes, expectedContents, recipient } = await shareDesign(design);

    const copy = await importBytes(recipient, bytes);

    expect(await readContents(recipient, copy)).toEqual(expectedContents);
  });

  await fc.assert(property, { seed: SEED, numRuns: 200 });
});

test('a damaged package either imports whole or changes nothing', async () => {
  const outcomes = new Set();
  const property = fc.asyncProperty(
    designArbitrary,
    damageArbitrary,
    fc.boolean(),
    async (design, damage, isStored) => {
      const { bytes, expectedContents, recipient } = await shareDesign(design);
      // In an uncompressed manifest, damage can leave valid JSON.
      const intactBytes = isStored ? zipSync(unzipSync(bytes), { level: 0 }) : bytes;

      const result = await importBytes(recipient, damageBytes(intactBytes, damage)).catch(
        (error) => {
          if (error instanceof ArchiveError) return error.problem;
          throw error;
        },
      );

      if (typeof result === 'string') expectEmptyAccount(recipient);
      else expect(await readContents(recipient, result)).toEqual(expectedContents);
      outcomes.add(typeof result === 'string' ? result : 'imported');
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 600 });

  expect([...outcomes]).toEqual(expect.arrayContaining(['imported', 'damaged', 'damagedImage']));
});
