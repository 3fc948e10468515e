import type { Translation } from '../../translation';
import type * as en from '../en';

export const images: Translation<typeof en.images> = {
  sources: { library: '写真から選ぶ', camera: '写真を撮る', file: 'ファイルを選ぶ' },
  openSettings: '設定',
  errors: {
    photosDenied:
      '写真へのアクセスが許可されていません。設定で許可するか、ファイルを選んでください。',
    cameraDenied: 'カメラの使用が許可されていません。設定で許可するか、ファイルを選んでください。',
    tooManyBytes: '画像が{{megabytes}} MBを超えています。小さい画像を選んでください。',
    tooManyPixels: '画像が{{megapixels}}メガピクセルを超えています。小さい画像を選んでください。',
    notAnImage: 'このファイルは画像として開けません。PNG、JPEG、WebP、HEICを使ってください。',
    failed: '開けませんでした。もう一度お試しください。',
  },
  camera: {
    hint: '明るさが均一な場所で真上から撮影',
    shutter: '撮影',
    torchOn: 'ライトをつける',
    torchOff: 'ライトを消す',
    startFailed: 'カメラを起動できませんでした。閉じてやり直すか、保存済みの画像を選んでください。',
    captureFailed: '撮影できませんでした。もう一度お試しください。',
  },
};
