import { compact } from 'es-toolkit';
import { encode } from 'fast-png';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import type { Project } from '@/core/project';
import { getProject } from '@test/factories';
import { createFullProject, createTransferContext } from '@test/transfers';

import { readExport, writeExport } from '../exportFile';
import { importPackage, readPackage } from '../importPackage';
import { restoreExport } from '../restoreExport';
import type { TransferContext } from '../transfer';
import { writePackage } from '../writePackage';

export function createPng(brightness: number) {
  return encode({ width: 2, height: 2, data: new Uint8Array(16).fill(brightness) }).slice();
}

export async function createSender() {
  const sender = await createTransferContext();
  const imageKeys = await Promise.all([100, 200].map(createPng).map(sender.media.addImage));
  return { sender, imageKeys, project: createFullProject(sender.database, imageKeys) };
}

export async function createPackageBytes(context: TransferContext, project: Project, options = {}) {
  const imageKeys = compact([project.pattern?.sourceImageKey, ...project.photoKeys]);
  const uri = await writePackage(context, project, { includesNotes: true, imageKeys, ...options });
  return context.files.readBytes(uri);
}

export async function importBytes(context: TransferContext, bytes: Uint8Array) {
  const verifiedPackage = await readPackage(context, await context.files.write('in.zip', bytes));
  return getProject(context.database, await importPackage(context, verifiedPackage));
}

export async function createExportBytes(context: TransferContext, omittedImages: string[] = []) {
  return context.files.readBytes(await writeExport(context, omittedImages));
}

export async function restoreBytes(
  context: TransferContext,
  bytes: Uint8Array,
  recoveredProjectIds: string[] = [],
) {
  const verifiedExport = await readExport(context, await context.files.write('in.zip', bytes));
  await restoreExport(context, verifiedExport, recoveredProjectIds);
  return verifiedExport;
}

export function editEntries(bytes: Uint8Array, edit: (entries: Unzipped) => unknown) {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries);
}

export function replaceText(
  bytes: Uint8Array,
  search: string | RegExp,
  replacement: string,
  entryName = 'manifest.json',
) {
  return editEntries(bytes, (entries) => {
    const text = strFromU8(entries[entryName]);
    expect(text).toMatch(search);
    entries[entryName] = strToU8(text.replace(search, replacement));
  });
}

export function expectEmptyAccount({ database, media }: TransferContext) {
  expect(database.getAllRecords()).toEqual([]);
  expect(media.store.getState().uploads).toEqual([]);
}
