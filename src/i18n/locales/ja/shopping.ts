import type { Translation } from '../../translation';
import type * as en from '../en';

export const shopping: Translation<typeof en.shopping> = {
  summary_one: '{{count, number}}作品で{{colours}}が不足',
  summary_other: '{{count, number}}作品で{{colours}}が不足',
  emptyTitle: '足りないものはありません。',
  emptyMessage: '計画中の作品に足りないビーズがあると、ここに表示されます。',
  emptyAction: '作品を見る',
  bagCount_one: '{{count, number}}袋',
  bagCount_other: '{{count, number}}袋',
  runningLow: '在庫少なめ',
  lowCount_one: 'ほか{{count, number}}色',
  lowCount_other: 'ほか{{count, number}}色',
  hideLow: '閉じる',
  beadsLeft: '残り{{stock, number}}個',
  markBought: '購入済みにする',
  menu: {
    title: 'リストを共有',
    share: 'お店に送る',
    copy: 'テキストをコピー',
    copied: 'リストをコピーしました',
  },
  textLine: '{{colour}}：{{beads}}（{{bags}}）',
  purchase: {
    title: 'いくつ買いましたか？',
    roundUp: '袋単位に切り上げる',
    field: '購入した{{colour}}の個数',
    remaining: '{{remaining, number}}個はリストに残ります',
    invalid: '{{codes}}の個数を確認してください。',
    submit_one: '{{count, number}}個を在庫に追加',
    submit_other: '{{count, number}}個を在庫に追加',
    done_one: '{{count, number}}個を在庫に追加しました',
    done_other: '{{count, number}}個を在庫に追加しました',
  },
};
