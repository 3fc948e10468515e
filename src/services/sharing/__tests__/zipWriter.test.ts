import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';

import { createMemoryFiles } from '@test/memoryFiles';

import { readZipDirectory } from '../zip/zipDirectory';
import { createZipWriter } from '../zip/zipWriter';

test.each([0, 5, 1_200_001])('declares the CRC-32 and size of %i stored bytes', async (size) => {
  const files = createMemoryFiles();
  const bytes = randomBytes(size);
  const zip = createZipWriter(await files.createTemporaryFile('test.zip'));

  await zip.addStoredBytes('entry', bytes);
  const uri = await zip.close();

  const entries = await readZipDirectory({
    size: await files.getSize(uri),
    readRange: (offset, length) => files.readRange(uri, offset, length),
  });
  expect(entries).toMatchObject([{ crc: crc32(bytes), packedSize: size, unpackedSize: size }]);
});
