import type { Translation } from '../../translation';
import type * as en from '../en';

export const images: Translation<typeof en.images> = {
  sources: { library: '从相册选择', camera: '拍照', file: '选择文件' },
  openSettings: '去设置',
  errors: {
    photosDenied: 'Pegwise 没有相册权限。请在设置中允许访问，或改为选择文件。',
    cameraDenied: 'Pegwise 没有相机权限。请在设置中允许访问，或改为选择文件。',
    tooManyBytes: '图片超过 {{megabytes}} MB，请选择小一些的图片。',
    tooManyPixels: '图片像素超过 {{megapixels}} MP，请选择小一些的图片。',
    notAnImage: '这个文件不是 Pegwise 能打开的图片。请使用 PNG、JPEG、WebP 或 HEIC。',
    failed: '无法打开，请重试。',
  },
  camera: {
    hint: '请在光线均匀处从正上方拍摄',
    shutter: '拍摄',
    torchOn: '打开补光灯',
    torchOff: '关闭补光灯',
    startFailed: '相机未能启动。请关闭后重试，或选择已保存的图片。',
    captureFailed: '拍摄失败，请重试。',
  },
};
