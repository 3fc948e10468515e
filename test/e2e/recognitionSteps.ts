import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import sharp from 'sharp';

import type { Corners, Point } from '@/core/homography';
import { i18n } from '@/i18n';

import { getButton } from './controls';
import { chooseFile } from './files';
import { test } from './fixtures';

/** Gives the browser of the calling file a camera that shows a test picture. */
export function enableFakeCamera() {
  test.use({
    launchOptions: async ({ launchOptions }, provide) =>
      provide({ ...launchOptions, args: ['--use-fake-device-for-media-stream'] }),
  });
}

/** The next image never finishes decoding, so its progress dialog stays open. */
export function stallImageDecoding(page: Page) {
  return page.evaluate(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toBlob = () => void (HTMLCanvasElement.prototype.toBlob = toBlob);
  });
}

export function createBlankPng(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: '#E8D8C0' } })
    .png()
    .toBuffer();
}

/** The user's steps through recognition, in the language of `t`. */
export function createRecognitionSteps(page: Page, t: TFunction = i18n.t) {
  const pressButton = (name: string) => getButton(page, name).click();

  async function chooseImage(
    buffer: Buffer,
    name = 'Sunflower.png',
    source: 'library' | 'file' = 'library',
  ) {
    await chooseFile(page, t(`images.sources.${source}`), { name, mimeType: 'image/png', buffer });
  }

  async function readChart() {
    await page.getByText(t('recognition.grid.status.fitting')).waitFor({ state: 'hidden' });
    await pressButton(t('recognition.grid.read'));
    await page.getByRole('heading', { name: t('recognition.review.title') }).waitFor();
  }

  /** Holds a corner over `point`, in the pixels of an image `imageWidth` wide. */
  async function holdCorner(name: keyof Corners, point: Point, imageWidth: number) {
    await page.getByLabel(t(`recognition.grid.corners.${name}`)).hover();
    const box = (await page.getByTestId('chart-image').boundingBox())!;
    const scale = box.width / imageWidth;
    await page.mouse.down();
    await page.mouse.move(box.x + point.x * scale, box.y + point.y * scale, { steps: 30 });
  }

  async function dragCorner(...args: Parameters<typeof holdCorner>) {
    await holdCorner(...args);
    await page.mouse.up();
  }

  return { pressButton, chooseImage, readChart, holdCorner, dragCorner };
}
