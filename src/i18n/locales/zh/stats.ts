import type { Translation } from '../../translation';
import type * as en from '../en';

export const stats: Translation<typeof en.stats> = {
  periodLabel: '时间范围',
  periods: {
    '7': '7 天',
    '30': '30 天',
    '90': '90 天',
    '365': '一年',
  },
  dateRange: '{{first}}至{{last}}',
  beadsUsed: '用豆量',
  chartHint: {
    day: '触摸图表查看每天的用量',
    week: '触摸图表查看每周的用量',
    month: '触摸图表查看每月的用量',
  },
  projectsCompleted: '完成作品数',
  topColours: '常用颜色',
  completedProjects: '完成的作品',
  deleted: '已删除',
  empty: {
    title: '这段时间还没有完成的作品',
    message: '完成一个作品后，就能看到用了多少豆子、最常用哪些颜色。',
    action: '前往作品',
  },
  locked: {
    title: '回顾一整年',
    message: 'SVIP 可查看 90 天和一年的用豆量、颜色和用时。你完成过的作品都已经记录在内。',
  },
};
