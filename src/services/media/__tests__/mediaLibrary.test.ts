import { computeSha256 } from '@test/fakeApi';
import { createTestDevice, TEST_EMAIL } from '@test/testDevice';

const IMAGE = Uint8Array.of(1, 2, 3);
const OTHER_IMAGE = Uint8Array.of(4);

test('reads an image offline before it is uploaded', async () => {
  const { api, media } = await createTestDevice();
  api.isOffline = true;

  const key = await media.addImage(IMAGE);

  expect(await media.readBytes(key)).toEqual(IMAGE);
});

test('uploads an image that was queued before a relaunch', async () => {
  const device = await createTestDevice();
  const key = await device.media.addImage(IMAGE);
  const { api, media } = await createTestDevice(device);

  await media.uploadPending();

  expect(api.getAccount(TEST_EMAIL).media.get(key)).toEqual(IMAGE);
  expect(media.store.getState().uploads).toEqual([]);
});

test.each([
  [413, 'payloadTooLarge'],
  [413, 'quotaExceeded'],
  [415, 'unsupportedMediaType'],
])('keeps the file and stops sending it after %i %s', async (status, code) => {
  const { api, media } = await createTestDevice();
  api.overrides['/media'] = () => ({ status, data: { code } });
  const key = await media.addImage(IMAGE);

  await media.uploadPending();
  await media.uploadPending();

  expect(media.store.getState().uploads).toEqual([{ key, refusal: code }]);
  expect(await media.readBytes(key)).toEqual(IMAGE);
  expect(api.countRequests('/media')).toBe(1);
});

test('uploads a refused image when it is retried', async () => {
  const { api, media } = await createTestDevice();
  api.overrides['/media'] = () => ({ status: 413 });
  const key = await media.addImage(IMAGE);
  await media.uploadPending();
  api.overrides = {};

  await media.retryUpload(key);
  await media.uploadPending();

  expect(api.getAccount(TEST_EMAIL).media.has(key)).toBe(true);
});

test('does not let an upload that always fails block the others', async () => {
  const { api, media } = await createTestDevice();
  api.overrides['/media'] = (handleRequest, { data }) =>
    data.get('file').size === IMAGE.length ? { status: 500 } : handleRequest();
  const failingKey = await media.addImage(IMAGE);
  await media.addImage(OTHER_IMAGE);

  await expect(media.uploadPending()).rejects.toThrow();
  await expect(media.uploadPending()).rejects.toThrow();

  expect(media.store.getState().uploads).toEqual([{ key: failingKey, refusal: null }]);
});

test('keeps an upload that a proxy answers with an HTML page', async () => {
  const { api, media } = await createTestDevice();
  api.overrides['/media'] = () => ({ status: 200, headers: { 'content-type': 'text/html' } });
  await media.addImage(IMAGE);

  await expect(media.uploadPending()).rejects.toThrow('HTML');

  expect(media.store.getState().uploads).toHaveLength(1);
});

test('downloads an image once for parallel and later readers', async () => {
  const { api, media } = await createTestDevice();
  const key = await computeSha256(IMAGE);
  api.getAccount(TEST_EMAIL).media.set(key, IMAGE);

  await Promise.all([media.getUri(key), media.getUri(key)]);

  expect(await media.readBytes(key)).toEqual(IMAGE);
  expect(api.countRequests(`/media/${key}`)).toBe(1);
});

test('skips an image that is not uploaded yet and downloads it next time', async () => {
  const { api, media } = await createTestDevice();
  const key = await computeSha256(IMAGE);
  await media.downloadMissing([key]);
  api.getAccount(TEST_EMAIL).media.set(key, IMAGE);

  await media.downloadMissing([key]);

  api.isOffline = true;
  expect(await media.readBytes(key)).toEqual(IMAGE);
});

test('does not store a download whose SHA-256 is not its key', async () => {
  const { api, media } = await createTestDevice();
  const key = await computeSha256(IMAGE);
  api.getAccount(TEST_EMAIL).media.set(key, IMAGE.slice(0, -1));
  await expect(media.getUri(key)).rejects.toThrow('SHA-256');
  api.getAccount(TEST_EMAIL).media.set(key, IMAGE);

  expect(await media.readBytes(key)).toEqual(IMAGE);
});

test('does not let a damaged download block the others', async () => {
  const { api, media } = await createTestDevice();
  const [damagedKey, key] = await Promise.all([IMAGE, OTHER_IMAGE].map(computeSha256));
  api.getAccount(TEST_EMAIL).media.set(damagedKey, IMAGE.slice(0, -1)).set(key, OTHER_IMAGE);

  await media.downloadMissing([damagedKey, key]);

  api.isOffline = true;
  expect(await media.readBytes(key)).toEqual(OTHER_IMAGE);
});
