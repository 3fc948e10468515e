import type { Translation } from '../../translation';
import type * as en from '../en';

export const shopping: Translation<typeof en.shopping> = {
  summary_one: '작품 {{count, number}}개에 {{colours}} 부족',
  summary_other: '작품 {{count, number}}개에 {{colours}} 부족',
  emptyTitle: '부족한 것이 없어요.',
  emptyMessage: '계획에 있는 작품에 비즈가 모자라면 여기에 표시돼요.',
  emptyAction: '작품으로 이동',
  bagCount_one: '{{count, number}}봉지',
  bagCount_other: '{{count, number}}봉지',
  runningLow: '얼마 남지 않음',
  lowCount_one: '그 외 {{count, number}}색',
  lowCount_other: '그 외 {{count, number}}색',
  hideLow: '접기',
  beadsLeft: '{{stock, number}}개 남음',
  markBought: '구매 완료',
  menu: {
    title: '목록 공유',
    share: '판매자에게 보내기',
    copy: '텍스트로 복사',
    copied: '목록을 복사했어요',
  },
  textLine: '{{colour}}: {{beads}} ({{bags}})',
  purchase: {
    title: '얼마나 샀나요?',
    roundUp: '봉지 단위로 올림',
    field: '구매한 {{colour}} 개수',
    remaining: '{{remaining, number}}개는 목록에 남아요',
    invalid: '{{codes}} 수량을 확인해 주세요.',
    submit_one: '{{count, number}}개를 재고에 추가',
    submit_other: '{{count, number}}개를 재고에 추가',
    done_one: '{{count, number}}개를 재고에 추가했어요',
    done_other: '{{count, number}}개를 재고에 추가했어요',
  },
};
