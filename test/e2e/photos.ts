import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import sharp from 'sharp';

import { chooseFile } from './files';

/** A JPEG as a phone's camera saves it: 12 megapixels, with a location. */
export function createTestPhoto(background: string): Promise<Buffer> {
  return sharp({ create: { width: 4000, height: 3000, channels: 3, background } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

/** Adds a photo on Project detail, and waits until its thumbnail is shown. */
export async function addPhoto(page: Page, t: TFunction, buffer: Buffer) {
  const addButton = page.getByRole('button', { name: t('projects.photos.add') });
  await addButton.waitFor();
  const total = (await page.getByRole('img').count()) + 1;
  await addButton.click();
  await chooseFile(page, t('images.sources.library'), {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  const name = t('projects.photos.position', { number: total, total });
  await page.getByRole('img', { name }).waitFor();
}
