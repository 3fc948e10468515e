import type { FileChooser, Page } from '@playwright/test';
import sharp from 'sharp';

import type { ApiClient } from '@/services/api/client';

/** Returns the image's key. */
export async function uploadImage(client: ApiClient, buffer: Buffer) {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(buffer)]));
  return (await client.postForm<{ key: string }>('/media', form)).data.key;
}

/** Uploads a plain PNG and a plain JPEG to the account, and returns their keys. */
export function uploadTestImages(client: ApiClient) {
  const uploadPlainImage = async (format: 'png' | 'jpeg') => {
    const image = sharp({ create: { width: 64, height: 48, channels: 3, background: '#E8853D' } });
    return uploadImage(client, await image.toFormat(format).toBuffer());
  };
  return Promise.all([uploadPlainImage('png'), uploadPlainImage('jpeg')]);
}

export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return { name: download.suggestedFilename(), path: await download.path() };
}

export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await chooser.setFiles(file);
}
