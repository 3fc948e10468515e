import { strToU8, unzipSync, zipSync } from 'fflate';

import { createTransferContext } from '@test/transfers';

import {
  createExportBytes,
  createPackageBytes,
  createPng,
  createSender,
  editEntries,
  expectEmptyAccount,
  importBytes,
  replaceText,
} from './archives';

const MB = 1024 * 1024;
/** In a directory header, the unpacked size lies this far before the name. */
const SIZE_TO_NAME_DISTANCE = 22;

let bytes: Uint8Array;
let exportBytes: Uint8Array;
let lastImageName: string;

beforeAll(async () => {
  const { sender, project, imageKeys } = await createSender();
  bytes = await createPackageBytes(sender, project);
  exportBytes = await createExportBytes(sender);
  lastImageName = `images/${imageKeys[1]}.png`;
});

async function expectRefusal(refusedBytes: Uint8Array, problem: string) {
  const recipient = await createTransferContext();
  await expect(importBytes(recipient, refusedBytes)).rejects.toMatchObject({ problem });
  expectEmptyAccount(recipient);
}

function declareSize(zipBytes: Uint8Array, entryName: string, size: number) {
  const buffer = Buffer.from(zipBytes);
  buffer.writeUInt32LE(size, buffer.lastIndexOf(entryName) - SIZE_TO_NAME_DISTANCE);
  return buffer;
}

test.each([
  ['an unknown version', '"version":1', '"version":2,"layers":[]', 'unknownVersion'],
  ['a cell above the palette', '"cells":[0', '"cells":[3', 'cellOutsidePalette'],
  ['a cell below the palette', '"cells":[0', '"cells":[-2', 'cellOutsidePalette'],
  ['a fractional cell', '"cells":[0', '"cells":[0.5', 'invalidData'],
  ['cells that are no array', /"cells":\[.*?\]/, '"cells":null', 'invalidData'],
  ['too few cells', '"cells":[0,', '"cells":[', 'invalidData'],
  ['an unknown field', '"cols":3', '"cols":3,"depth":1', 'invalidData'],
  ['NUL in the title', 'Fox', '\\u0000', 'invalidData'],
  ['a lone surrogate in a brand', 'Studio', '\\ud83e', 'invalidData'],
  ['an unlisted colour', /"colours":\[\{.*?\},/, '"colours":[', 'invalidData'],
  ['an unlisted image', /"images":\[".*?",/, '"images":[', 'invalidData'],
  ['one colour under two ids', '"code":"B2"', '"code":"a01"', 'invalidData'],
  ['two swaps of one colour', /"swaps":\[(\{.*?\})/, '"swaps":[$1,$1', 'invalidData'],
  ['a pattern with a colour list', '"manualUsage":null', '"manualUsage":{}', 'invalidData'],
  ['a path as an image key', /[0-9a-f]{64}/g, '../../session', 'invalidData'],
  ['a manifest that is not JSON', '{', '', 'invalidData'],
  ["another app's manifest", 'pegwise-package', 'other', 'unrecognised'],
])('refuses %s', (_, search, replacement, problem) =>
  expectRefusal(replaceText(bytes, search, replacement), problem),
);

test('refuses an empty file', () => expectRefusal(new Uint8Array(), 'unreadable'));

test('refuses a file that is not a zip', () => expectRefusal(createPng(0), 'unrecognised'));

test('refuses a zip without a manifest', () =>
  expectRefusal(zipSync({ 'a.txt': strToU8('a') }), 'unrecognised'));

test('refuses a truncated zip', () => expectRefusal(bytes.slice(0, -30), 'damaged'));

test('refuses an export with a problem code of its own', () =>
  expectRefusal(exportBytes, 'unexpectedExport'));

test('refuses a valid manifest whose CRC-32 differs', () => {
  const buffer = Buffer.from(zipSync(unzipSync(bytes), { level: 0 }));
  buffer.write('Box', buffer.indexOf('Fox'));
  return expectRefusal(buffer, 'damaged');
});

test('refuses a missing image', () =>
  expectRefusal(
    editEntries(bytes, (entries) => delete entries[lastImageName]),
    'missingImage',
  ));

test('refuses an image whose SHA-256 is not its key', () =>
  expectRefusal(
    editEntries(bytes, (entries) => (entries[lastImageName] = createPng(1))),
    'damagedImage',
  ));

test('refuses more than 200 MB by the declared sizes alone', () => {
  const paddedBytes = editEntries(bytes, (entries) => (entries.padding = new Uint8Array(1)));
  return expectRefusal(declareSize(paddedBytes, 'padding', 200 * MB), 'tooLarge');
});

test('refuses a manifest of more than 8 MB', () =>
  expectRefusal(declareSize(bytes, 'manifest.json', 8 * MB + 1), 'tooLarge'));

test('refuses an image that the server would refuse for its size', () =>
  expectRefusal(declareSize(bytes, lastImageName, 20 * MB + 1), 'tooLarge'));

test('refuses an entry that inflates past its declared size', () => {
  const inflatedBytes = editEntries(
    bytes,
    (entries) => (entries[lastImageName] = new Uint8Array(MB)),
  );
  return expectRefusal(declareSize(inflatedBytes, lastImageName, 100), 'damaged');
});

test('writes no record if an image cannot be stored', async () => {
  const recipient = await createTransferContext();
  recipient.media.addImage = () => Promise.reject(new Error('no space left on device'));

  await expect(importBytes(recipient, bytes)).rejects.toThrow('no space');

  expectEmptyAccount(recipient);
});
