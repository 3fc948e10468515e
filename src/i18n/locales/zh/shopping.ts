import type { Translation } from '../../translation';
import type * as en from '../en';

export const shopping: Translation<typeof en.shopping> = {
  summary_one: '{{count, number}} 个作品缺 {{colours}}',
  summary_other: '{{count, number}} 个作品缺 {{colours}}',
  emptyTitle: '什么都不缺。',
  emptyMessage: '计划中的作品所需的豆子不够时，会显示在这里。',
  emptyAction: '前往作品',
  bagCount_one: '{{count, number}} 包',
  bagCount_other: '{{count, number}} 包',
  runningLow: '库存偏少',
  lowCount_one: '另有 {{count, number}} 种颜色',
  lowCount_other: '另有 {{count, number}} 种颜色',
  hideLow: '收起',
  beadsLeft: '剩余 {{stock, number}} 颗',
  markBought: '标记已购',
  menu: {
    title: '分享清单',
    share: '发送给卖家',
    copy: '复制为文字',
    copied: '清单已复制',
  },
  textLine: '{{colour}}：{{beads}}（{{bags}}）',
  purchase: {
    title: '买了多少？',
    roundUp: '向上取整到整包',
    field: '购买的 {{colour}} 颗数',
    remaining: '还有 {{remaining, number}} 颗留在清单上',
    invalid: '请检查 {{codes}} 的数量。',
    submit_one: '将 {{count, number}} 颗加入库存',
    submit_other: '将 {{count, number}} 颗加入库存',
    done_one: '已将 {{count, number}} 颗加入库存',
    done_other: '已将 {{count, number}} 颗加入库存',
  },
};
