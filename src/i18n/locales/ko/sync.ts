import type { Translation } from '../../translation';
import type * as en from '../en';

export const sync: Translation<typeof en.sync> = {
  title: '동기화 상태',
  syncNow: '지금 동기화',
  status: {
    synced: '최신 상태',
    syncing: '동기화 중…',
    offline: '오프라인',
    error: '동기화 안 됨',
    needsReview: '확인 필요',
  },
  explanation: {
    synced: '이 기기의 모든 내용이 계정에 저장됐어요.',
    syncing: '최근 변경 사항을 주고받는 중이에요.',
    offline: '계속 사용하세요. 다시 연결되면 자동으로 동기화돼요.',
    error: '서버가 혼잡하거나 기기 저장 공간이 부족할 수 있어요. 계속 다시 시도할게요.',
    needsReview: '이 기기에만 있는 변경 사항이 있어요. 각각 어떻게 할지 선택하세요.',
  },
  lastSync: '마지막 동기화',
  pendingWrites: '대기 중인 변경 사항',
  pendingUploads: '대기 중인 이미지',
  notSynced: '동기화되지 않은 항목',
  banner: {
    offline: '오프라인이에요. 변경 사항은 나중에 동기화돼요.',
    error: '동기화할 수 없어요. 다시 시도하는 중…',
    problems_one: '변경 사항 {{count, number}}개를 동기화하지 못했어요',
    problems_other: '변경 사항 {{count, number}}개를 동기화하지 못했어요',
    review: '확인',
  },
  firstSync: {
    title: '데이터를 가져오는 중',
    message: '기기마다 처음 한 번만 필요해요. 그다음부터는 오프라인에서도 쓸 수 있어요.',
    progress_one: '지금까지 {{count, number}}개',
    progress_other: '지금까지 {{count, number}}개',
    offline:
      '재고와 작품을 가져오려면 처음 한 번은 인터넷이 필요해요. 다시 연결되면 이어서 진행돼요.',
  },
  records: {
    colour: '내 색상',
    stockItem: '색상 설정',
    stockChange: '재고 변동',
    project: '작품',
    projectNotes: '메모',
    completion: '완성 기록',
    timerRun: '타이머',
    pattern: '도안',
    patternProgress: '도안 진행 상황',
    placedRow: '놓은 비즈',
    swap: '대체 색상',
    shoppingItem: '구매 목록',
    recognitionUsage: '오늘의 인식 횟수',
    settings: '설정',
  },
  image: '이미지',
  causes: {
    superseded: '다른 기기의 최신 수정 내용이 이 버전을 대체했어요.',
    invalidData: '서버가 이 변경 사항을 거부했어요. 다시 수정하거나 버리세요.',
    unknownType: '서버가 아직 이런 변경을 지원하지 않아요. 나중에 다시 시도하세요.',
    payloadTooLarge: '너무 커서 동기화할 수 없어요.',
    quotaExceeded:
      '계정의 이미지 저장 공간이 가득 찼어요. 삭제한 사진의 공간은 30일 후에 확보돼요.',
    unsupportedMediaType: '이 형식의 이미지는 동기화할 수 없어요.',
  },
  restore: {
    action: '복원',
    title: '이 버전으로 복원할까요?',
    message: '모든 기기의 현재 버전이 이 버전으로 바뀌어요.',
  },
  discard: {
    action: '버리기',
    title: '이 변경 사항을 버릴까요?',
    message: '이 기기에만 있어서 되돌릴 수 없어요.',
    uploadTitle: '이 이미지의 동기화를 그만둘까요?',
    uploadMessage: '이 기기에는 남지만 다른 기기에서는 볼 수 없어요.',
  },
};
