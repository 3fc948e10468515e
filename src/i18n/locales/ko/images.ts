import type { Translation } from '../../translation';
import type * as en from '../en';

export const images: Translation<typeof en.images> = {
  sources: { library: '사진에서 선택', camera: '사진 찍기', file: '파일 선택' },
  openSettings: '설정',
  errors: {
    photosDenied: '사진 접근 권한이 없어요. 설정에서 허용하거나 파일을 선택해 주세요.',
    cameraDenied: '카메라 권한이 없어요. 설정에서 허용하거나 파일을 선택해 주세요.',
    tooManyBytes: '이미지가 {{megabytes}}MB를 넘어요. 더 작은 이미지를 선택해 주세요.',
    tooManyPixels: '이미지가 {{megapixels}}메가픽셀을 넘어요. 더 작은 이미지를 선택해 주세요.',
    notAnImage: '이미지로 열 수 없는 파일이에요. PNG, JPEG, WebP, HEIC를 사용해 주세요.',
    failed: '열지 못했어요. 다시 시도해 주세요.',
  },
  camera: {
    hint: '빛이 고른 곳에서 바로 위에서 찍어 주세요',
    shutter: '촬영',
    torchOn: '조명 켜기',
    torchOff: '조명 끄기',
    startFailed: '카메라를 켜지 못했어요. 닫고 다시 시도하거나 저장된 이미지를 선택해 주세요.',
    captureFailed: '사진을 찍지 못했어요. 다시 시도해 주세요.',
  },
};
