import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { ApiClient } from '@/services/api/client';

/** Uploads a plain PNG and a plain JPEG to the account, and returns their keys. */
export function uploadTestImages(client: ApiClient) {
  const uploadImage = async (format: 'png' | 'jpeg') => {
    const image = sharp({ create: { width: 64, height: 48, channels: 3, background: '#E8853D' } });
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(await image.toFormat(format).toBuffer())]));
    return (await client.postForm<{ key: string }>('/media', form)).data.key;
  };
  return Promise.all([uploadImage('png'), uploadImage('jpeg')]);
}

export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return { name: download.suggestedFilename(), path: await download.path() };
}

export async function chooseFile(page: Page, buttonName: string, path: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await chooser.setFiles(path);
}
