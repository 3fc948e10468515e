import type { Translation } from '../../translation';
import type * as en from '../en';

export const stats: Translation<typeof en.stats> = {
  periodLabel: '期間',
  periods: {
    '7': '7日',
    '30': '30日',
    '90': '90日',
    '365': '1年',
  },
  dateRange: '{{first}}〜{{last}}',
  beadsUsed: '使ったビーズ',
  chartHint: {
    day: 'グラフに触れると日ごとの数を表示',
    week: 'グラフに触れると週ごとの数を表示',
    month: 'グラフに触れると月ごとの数を表示',
  },
  projectsCompleted: '完成した作品数',
  topColours: 'よく使う色',
  completedProjects: '完成した作品',
  deleted: '削除済み',
  empty: {
    title: 'この期間に完成した作品はありません',
    message: '作品を完成させると、使ったビーズの数やよく使う色がわかります。',
    action: '作品を見る',
  },
  locked: {
    title: '1年間を振り返る',
    message:
      'SVIPでは90日と1年のビーズ数、色、時間を確認できます。これまでの作品もすべて集計済みです。',
  },
};
