import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { mapKeys } from 'es-toolkit';
import { strFromU8, unzipSync, zipSync } from 'fflate';

import { completeProject } from '@/actions/completion';
import { addCustomColour } from '@/actions/customColours';
import { deriveColourId } from '@/core/colour';
import {
  addTestStock,
  createTestGrid,
  createTestProject,
  CUSTOM_COLOUR,
  getProject,
} from '@test/factories';
import { createTransferContext, getSharedValues } from '@test/transfers';

import { readPackage } from '../importPackage';
import { previewPackage } from '../resolvePackage';
import { findUnavailableImages } from '../transfer';
import { createPackageBytes, createPng, createSender, importBytes, replaceText } from './archives';

const CUSTOM_ID = deriveColourId(CUSTOM_COLOUR.brand, CUSTOM_COLOUR.code);

async function createScenario() {
  const { sender, project, imageKeys } = await createSender();
  const bytes = await createPackageBytes(sender, project);
  return { sender, project, imageKeys, bytes, recipient: await createTransferContext() };
}

describe('writing', () => {
  test('leaves out the notes and images that the sender switched off', async () => {
    const { sender, project } = await createSender();

    const bytes = await createPackageBytes(sender, project, {
      includesNotes: false,
      imageKeys: [],
    });

    const entries = unzipSync(bytes);
    expect(Object.keys(entries)).toEqual(['manifest.json']);
    expect(JSON.parse(strFromU8(entries['manifest.json']))).toMatchObject({
      project: { notes: '', photoKeys: [] },
      pattern: { sourceImageKey: null, sourceCorners: null },
      images: [],
    });
  });

  test("holds none of the sender's record ids or dates", async () => {
    const { project, bytes } = await createScenario();

    const manifestText = strFromU8(unzipSync(bytes)['manifest.json']);

    expect(manifestText).not.toMatch(
      new RegExp(`${project.id}|${project.patternId}|${project.createdAt}`),
    );
  });

  test('refuses a project whose custom colour has not synced', async () => {
    const sender = await createTransferContext();
    const projectId = createTestProject(sender.database, { manualUsage: { [CUSTOM_ID]: 5 } });

    await expect(
      createPackageBytes(sender, getProject(sender.database, projectId)),
    ).rejects.toMatchObject({ problem: 'notSynced' });
  });

  test('refuses to write a package that could not be imported', async () => {
    const { sender, project } = await createSender();
    sender.media.readBytes = async () => new Uint8Array(200 * 1024 * 1024);

    await expect(createPackageBytes(sender, project)).rejects.toMatchObject({
      problem: 'tooLargeToShare',
    });
  });

  test('reports an image that is neither on the device nor on the server', async () => {
    const { sender, imageKeys } = await createSender();
    await sender.media.discardUpload(imageKeys[1]);
    await sender.media.uploadPending();
    await sender.media.removeLocalFiles();

    expect(await findUnavailableImages(sender, imageKeys)).toEqual([imageKeys[1]]);
  });
});

describe('importing', () => {
  test('makes a completed project a new one in progress', async () => {
    const { sender, project, recipient } = await createScenario();
    completeProject(sender.database, project, {
      actualUsage: project.plannedUsage,
      deductsStock: true,
    });
    const bytes = await createPackageBytes(sender, getProject(sender.database, project.id));

    const copy = await importBytes(recipient, bytes);

    expect(copy).toMatchObject({ status: 'inProgress', completion: null, timerSeconds: 0 });
    expect(copy.id).not.toBe(project.id);
    expect(copy.patternId).not.toBe(project.patternId);
    expect(recipient.database.getTables().stockChange.size).toBe(0);
  });

  test.each([false, true])(
    "keeps the recipient's values of a colour with hidden = %s",
    async (hidden) => {
      const { bytes, recipient } = await createScenario();
      const ownColour = { ...CUSTOM_COLOUR, brand: 'STUDIO', code: 'x01', hex: '#112233' };
      addCustomColour(recipient.database, { ...ownColour, hidden }, 0);

      await importBytes(recipient, bytes);

      expect([...recipient.database.getTables().colour]).toEqual([[CUSTOM_ID, ownColour]]);
    },
  );

  test("derives a colour's id from its brand and code", async () => {
    const { bytes, project, recipient } = await createScenario();

    const copy = await importBytes(
      recipient,
      replaceText(bytes, new RegExp(CUSTOM_ID, 'g'), randomUUID()),
    );

    expect(getSharedValues(copy)).toEqual(getSharedValues(project));
    expect([...recipient.database.getTables().colour.keys()]).toEqual([CUSTOM_ID]);
  });

  test("checks the swapped colours against the recipient's unreserved stock", async () => {
    const { bytes, recipient } = await createScenario();
    addTestStock(recipient.database, { A1: 2, B3: 2 });
    createTestProject(recipient.database, { pattern: createTestGrid(['A1']) });
    const { manifest } = await readPackage(recipient, await recipient.files.write('in.zip', bytes));

    const { planRows, getColour } = previewPackage(recipient.database.getTables(), manifest);

    const statuses = planRows.map((row) => [getColour(row.colourId).code, row.status]);
    expect(Object.fromEntries(statuses)).toEqual({ A1: 'short', B3: 'ok', X1: 'missing' });
  });

  test('accepts a package zipped again on a Mac', async () => {
    const { bytes, project, recipient } = await createScenario();
    const rezippedBytes = zipSync({
      __MACOSX: { Fox: { '._manifest.json': new Uint8Array(9) } },
      Fox: {
        '.DS_Store': new Uint8Array(9),
        '._manifest.json': new Uint8Array(9),
        ...unzipSync(bytes),
      },
    });

    expect(getSharedValues(await importBytes(recipient, rezippedBytes))).toEqual(
      getSharedValues(project),
    );
  });

  test('accepts a package zipped again on Windows', async () => {
    const { bytes, project, recipient } = await createScenario();
    const entries = mapKeys(unzipSync(bytes), (_, name) => `狐狸/${name}`.replaceAll('/', '\\'));

    expect(getSharedValues(await importBytes(recipient, zipSync(entries)))).toEqual(
      getSharedValues(project),
    );
  });

  // Never regenerate these files. The second is the first after `unzip` and `zip -r -fz` (ZIP64).
  test.each(['packageV1.pegwise.zip', 'packageV1Zip64.zip'])('opens %s whole', async (fileName) => {
    const { project, recipient, imageKeys } = await createScenario();

    const copy = await importBytes(recipient, readFileSync(`test/fixtures/${fileName}`));

    expect(getSharedValues(copy)).toEqual(getSharedValues(project));
    expect(recipient.database.getTables().colour.get(CUSTOM_ID)).toEqual(CUSTOM_COLOUR);
    expect(await Promise.all(imageKeys.map(recipient.media.readBytes))).toEqual(
      [100, 200].map(createPng),
    );
  });
});
