import { readFileSync } from 'node:fs';

import { keyBy } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';

import { deleteProject } from '@/actions/projectLifecycle';
import { saveProjectNotes } from '@/actions/projects';
import { removeSwap } from '@/actions/swaps';
import { getRecordKey } from '@/core/records';
import { planRestore } from '@/core/restorePlan';
import { selectMediaKeys } from '@/db/selectors/media';
import { createTestProject, getProject } from '@test/factories';
import { createTestDevice } from '@test/testDevice';
import { createTransferContext, getRecordsByKey } from '@test/transfers';

import { seedDemoAccount } from '../../../../dev/sampleData/demoAccount';
import {
  createExportBytes,
  createPackageBytes,
  createPng,
  createSender,
  editEntries,
  expectEmptyAccount,
  replaceText,
  restoreBytes,
} from './archives';

async function createScenario() {
  const { sender: source, project, imageKeys } = await createSender();
  const bytes = await createExportBytes(source);
  return { source, project, imageKeys, bytes, target: await createTransferContext() };
}

test('gives an empty account the same records, tombstones and images', async () => {
  const { source, target, imageKeys } = await createScenario();
  seedDemoAccount(source.database);
  deleteProject(source.database, createTestProject(source.database));
  await source.syncRecords();

  const { manifest } = await restoreBytes(target, await createExportBytes(source));

  expect(manifest.recordFileCount).toBeGreaterThan(1);
  expect(getRecordsByKey(target.database)).toEqual(getRecordsByKey(source.database));
  expect(await Promise.all(imageKeys.map(target.media.readBytes))).toEqual(
    [100, 200].map(createPng),
  );
});

test('exports and restores an empty account', async () => {
  const context = await createTransferContext();

  await restoreBytes(context, await createExportBytes(context));

  expectEmptyAccount(context);
});

test('writes and uploads nothing the second time', async () => {
  const { target, bytes } = await createScenario();
  await restoreBytes(target, bytes);
  await Promise.all([target.syncRecords(), target.media.uploadPending()]);

  await restoreBytes(target, bytes);

  expect(target.database.store.getState().pendingWriteCount).toBe(0);
  expect(target.media.store.getState().uploads).toEqual([]);
});

test.each(['older', 'newer'])(
  'ends with the newer data when the %s export is restored last',
  async (last) => {
    const { source, target, project, bytes } = await createScenario();
    saveProjectNotes(source.database, project.id, 'Later notes');
    removeSwap(source.database, project, project.swaps[0]);
    const files = [bytes, await createExportBytes(source)];

    for (const file of last === 'newer' ? files : files.reverse()) await restoreBytes(target, file);

    expect(getProject(target.database, project.id)).toMatchObject({
      notes: 'Later notes',
      swaps: [],
    });
  },
);

test('lists a project deleted since the export and leaves it deleted', async () => {
  const { source, project, bytes } = await createScenario();
  deleteProject(source.database, project.id);
  const expectedRecords = getRecordsByKey(source.database);

  const { records } = await restoreBytes(source, bytes);

  expect(getRecordsByKey(source.database)).toEqual(expectedRecords);
  expect(planRestore(source.database.getAllRecords(), records).deletedProjects).toMatchObject([
    { id: project.id, title: project.title },
  ]);
});

test('brings a deleted project back on request, also on the server', async () => {
  const { source, project, bytes } = await createScenario();
  deleteProject(source.database, project.id);
  await source.syncRecords();

  await restoreBytes(source, bytes, [project.id]);
  await source.syncRecords();

  expect(getProject(source.database, project.id)).toEqual(project);
});

test('never deletes a project or a part of one that the export has deleted', async () => {
  const { source, target, project, bytes } = await createScenario();
  await restoreBytes(target, bytes);
  deleteProject(source.database, project.id);

  await restoreBytes(target, await createExportBytes(source));

  expect(getProject(target.database, project.id)).toEqual(project);
});

test('does not bring back only the newer records of a deleted project', async () => {
  const { source, target, project, bytes } = await createScenario();
  await restoreBytes(target, bytes);
  deleteProject(target.database, project.id);
  const projectRecords = source.database.getAllRecords().filter(({ type }) => type === 'project');
  source.database.writeRecords([{ ...projectRecords[0], updatedAt: '2999-01-01T00:00:00.000Z' }]);

  await restoreBytes(target, await createExportBytes(source));

  expect(target.database.getTables().project.size).toBe(0);
});

test('records which images an export omits', async () => {
  const { source, target, imageKeys } = await createScenario();

  const { manifest } = await restoreBytes(target, await createExportBytes(source, [imageKeys[0]]));

  expect(manifest).toMatchObject({ omittedImages: [imageKeys[0]], images: [imageKeys[1]] });
});

test('counts and skips a record that the server would reject', async () => {
  const { target, project, bytes } = await createScenario();

  const { invalidRecordCount } = await restoreBytes(
    target,
    replaceText(bytes, 'Iron', '\\u0000', 'records/1.json'),
  );

  expect(invalidRecordCount).toBe(1);
  expect(getProject(target.database, project.id)).toEqual({ ...project, notes: '' });
});

test('refuses an export that lacks a record file', async () => {
  const { target, bytes } = await createScenario();
  const partialBytes = editEntries(bytes, (entries) => delete entries['records/1.json']);

  await expect(restoreBytes(target, partialBytes)).rejects.toMatchObject({ problem: 'damaged' });

  expectEmptyAccount(target);
});

test('fails when storage is full, and completes when repeated', async () => {
  const { source, target, bytes } = await createScenario();
  const addImage = jest.spyOn(target.media, 'addImage').mockResolvedValue('');
  target.storage.limitWrites(0);
  await expect(restoreBytes(target, bytes)).rejects.toThrow('could not be persisted');
  addImage.mockRestore();
  const relaunchedTarget = { ...target, ...(await createTestDevice(target)) };

  await restoreBytes(relaunchedTarget, bytes);

  expect(getRecordsByKey(relaunchedTarget.database)).toEqual(getRecordsByKey(source.database));
});

test('refuses a package with a problem code of its own', async () => {
  const { source, target, project } = await createScenario();

  await expect(
    restoreBytes(target, await createPackageBytes(source, project)),
  ).rejects.toMatchObject({ problem: 'unexpectedPackage' });
});

// Never regenerate this file: users hold exports like it.
test('opens a version 1 export whole', async () => {
  const target = await createTransferContext();
  const bytes = readFileSync('test/fixtures/exportV1.zip');
  const expectedRecords = JSON.parse(strFromU8(unzipSync(bytes)['records/1.json']));

  await restoreBytes(target, bytes);

  const records = target.database.getAllRecords();
  const imageKeys = selectMediaKeys(target.database.getTables());
  expect(keyBy(records, getRecordKey)).toEqual(keyBy(expectedRecords, getRecordKey));
  expect(new Set(records.map(({ type }) => type)).size).toBe(14);
  expect(await Promise.all(imageKeys.map(target.media.readBytes))).toEqual(
    [100, 200].map(createPng),
  );
});
