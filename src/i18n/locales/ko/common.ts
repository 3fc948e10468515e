import type { Translation } from '../../translation';
import type * as en from '../en';

export const common: Translation<typeof en.common> = {
  back: '뒤로',
  cancel: '취소',
  clear: '지우기',
  close: '닫기',
  delete: '삭제',
  done: '완료',
  more: '더 보기',
  next: '다음',
  ok: '확인',
  retry: '다시 시도',
  save: '저장',
  share: '공유',
  undo: '실행 취소',
  loading: '불러오는 중',
  increase: '{{label}} 늘리기',
  decrease: '{{label}} 줄이기',
  beadCount_one: '{{count, number}}개',
  beadCount_other: '{{count, number}}개',
  colourCount_one: '{{count, number}}색',
  colourCount_other: '{{count, number}}색',
  minutes: '{{minutes}}분',
  hoursAndMinutes: '{{hours}}시간 {{minutes}}분',
  tabs: {
    stock: '재고',
    projects: '작품',
    shopping: '구매',
    stats: '통계',
    settings: '설정',
  },
  validation: {
    required: '입력해 주세요',
    tooLong: '{{max, number}}자 이내로 입력해 주세요',
    integerRange: '{{min, number}}~{{max, number}} 사이의 정수를 입력해 주세요',
  },
  discard: {
    title: '변경 사항을 버릴까요?',
    message: '입력한 내용이 아직 저장되지 않았어요.',
    confirm: '버리기',
    cancel: '계속 편집',
  },
  storageError:
    '최근 변경 사항을 이 기기에 저장하지 못했어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
  shareFailed: '공유하지 못했어요. 다시 시도해 주세요.',
  crash: {
    title: '문제가 발생했어요',
    message: '재고와 작품은 그대로 저장되어 있어요. 다시 시도하거나 Pegwise를 다시 열어 주세요.',
    newerData: '이 기기의 데이터는 더 새로운 Pegwise에서 저장되었어요. 앱을 업데이트해 주세요.',
  },
  notFound: {
    title: '페이지를 찾을 수 없어요',
    message: '이 링크는 Pegwise에서 열 수 없어요.',
    action: '재고로 이동',
  },
  projectDeleted: {
    title: '이 작품은 더 이상 없어요',
    message: '이 기기 또는 다른 기기에서 삭제되었어요.',
    action: '작품으로 이동',
  },
};
