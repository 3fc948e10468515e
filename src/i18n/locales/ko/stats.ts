import type { Translation } from '../../translation';
import type * as en from '../en';

export const stats: Translation<typeof en.stats> = {
  periodLabel: '기간',
  periods: {
    '7': '7일',
    '30': '30일',
    '90': '90일',
    '365': '1년',
  },
  dateRange: '{{first}} ~ {{last}}',
  beadsUsed: '사용한 비즈',
  chartHint: {
    day: '차트를 터치하면 일별 수량이 보여요',
    week: '차트를 터치하면 주별 수량이 보여요',
    month: '차트를 터치하면 월별 수량이 보여요',
  },
  projectsCompleted: '완성한 작품 수',
  topColours: '많이 쓴 색상',
  completedProjects: '완성한 작품',
  deleted: '삭제됨',
  empty: {
    title: '이 기간에 완성한 작품이 없어요',
    message: '작품을 완성하면 사용한 비즈 수와 자주 쓰는 색상을 볼 수 있어요.',
    action: '작품으로 이동',
  },
  locked: {
    title: '한 해를 돌아보세요',
    message:
      'SVIP에서는 90일과 1년 동안의 비즈, 색상, 시간을 볼 수 있어요. 지금까지 만든 작품도 모두 집계되어 있어요.',
  },
};
