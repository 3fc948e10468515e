import type { Translation } from '../../translation';
import type * as en from '../en';

export const paywall: Translation<typeof en.paywall> = {
  title: '구독',
  heading: '만들고 싶은 도안을 마음껏',
  message: '재고, 구매 목록, 동기화, 내보내기는 언제나 무료예요.',
  subscribedHeading: '{{tier}} 이용 중',
  tiers: {
    free: '무료',
    vip: 'VIP',
    svip: 'SVIP',
  },
  currentTier: '이용 중',
  limits: {
    activeProjects: {
      title: '더 많은 작품을 시작하세요',
      message:
        '무료 플랜에서는 미완성 작품을 {{limit}}개까지 둘 수 있어요. 하나를 완성하거나 업그레이드해서 제한 없이 만드세요.',
    },
    dailyRecognitions: {
      title: '오늘 도안을 더 인식하세요',
      message:
        '무료 플랜에서는 하루에 도안 {{limit}}장을 인식할 수 있어요. 내일 다시 하거나 업그레이드해서 바로 계속하세요.',
    },
    highlights: {
      title: '더 많은 색상을 강조하세요',
      message:
        '무료 플랜에서는 한 번에 {{limit}}가지 색상을 강조할 수 있어요. 업그레이드하면 한 번에 더 많이 놓을 수 있어요.',
    },
    sharing: {
      title: '작품을 공유하세요',
      message: '업그레이드하면 도안과 색상이 담긴 작품을 다른 Pegwise 사용자에게 보낼 수 있어요.',
    },
    ironGuide: {
      title: '언제나 고르게 다림질하세요',
      message: 'SVIP는 작품에 맞는 다림질 경로와 구역별 시간을 안내해요.',
    },
    statsDays: {
      title: '한 해를 돌아보세요',
      message: 'SVIP에서는 최근 {{limit}}일 이전의 통계도 볼 수 있어요.',
    },
  },
  features: {
    activeProjects: '미완성 작품',
    dailyRecognitions: '하루 도안 인식',
    highlights: '강조 색상',
    sharing: '작품 공유',
    ironGuide: '다림질 가이드',
    statsDays: '통계 일수',
  },
  unlimited: '무제한',
  included: '포함',
  notIncluded: '미포함',
  periodLabel: '결제 주기',
  periods: {
    month: '월간',
    year: '연간',
    lifetime: '평생',
  },
  purchase: {
    month: '{{tier}} 시작 · 월 {{price}}',
    year: '{{tier}} 시작 · 연 {{price}}',
    lifetime: '평생 {{tier}} 구매 · {{price}}',
  },
  renewalTerms: '앱 스토어에서 해지할 때까지 자동 갱신돼요. 구독이 끝나도 만든 것은 모두 남아요.',
  lifetimeTerms: '한 번만 결제하면 갱신할 필요가 없어요.',
  validUntil: '{{date}}까지',
  endedOn: '{{tier}}가 {{date}}에 끝났어요',
  restore: '구매 복원',
  activated: '{{tier}}가 적용됐어요',
  notices: {
    unavailable: '아직 구매할 수 없어요. 받은 구독이 있다면 여기에서 복원하세요.',
    offline: '오프라인 상태예요. 구매하거나 복원하려면 인터넷에 연결하세요.',
    offersFailed: '가격을 불러오지 못했어요.',
    pending: '구매가 승인을 기다리고 있어요. 승인되면 자동으로 적용돼요.',
    cancelled: '구매를 취소했어요. 결제되지 않았어요.',
    purchaseFailed: '구매를 완료하지 못했어요. 다시 시도하거나, 결제됐다면 구매를 복원하세요.',
    restoreFailed: '구매를 복원하지 못했어요. 다시 시도하세요.',
    nothingToRestore: '이 계정에는 복원할 구독이 없어요.',
  },
};
