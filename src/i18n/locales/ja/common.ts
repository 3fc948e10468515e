import type { Translation } from '../../translation';
import type * as en from '../en';

export const common: Translation<typeof en.common> = {
  back: '戻る',
  cancel: 'キャンセル',
  clear: 'クリア',
  close: '閉じる',
  delete: '削除',
  done: '完了',
  more: 'その他の操作',
  next: '次へ',
  ok: 'OK',
  retry: '再試行',
  save: '保存',
  share: '共有',
  undo: '元に戻す',
  loading: '読み込み中',
  increase: '{{label}}を増やす',
  decrease: '{{label}}を減らす',
  beadCount_one: '{{count, number}}個',
  beadCount_other: '{{count, number}}個',
  colourCount_one: '{{count, number}}色',
  colourCount_other: '{{count, number}}色',
  minutes: '{{minutes}}分',
  hoursAndMinutes: '{{hours}}時間{{minutes}}分',
  tabs: {
    stock: '在庫',
    projects: '作品',
    shopping: '買い物',
    stats: '統計',
    settings: '設定',
  },
  validation: {
    required: '入力してください',
    tooLong: '{{max, number}}文字以内で入力してください',
    integerRange: '{{min, number}}〜{{max, number}}の整数を入力してください',
  },
  discard: {
    title: '変更を破棄しますか？',
    message: '入力した内容はまだ保存されていません。',
    confirm: '破棄',
    cancel: '編集を続ける',
  },
  storageError:
    '最新の変更をこの端末に保存できませんでした。空き容量を増やして再試行してください。',
  shareFailed: '共有できませんでした。もう一度お試しください。',
  crash: {
    title: '問題が発生しました',
    message: '在庫と作品は保存されています。再試行するか、Pegwiseを再起動してください。',
    newerData:
      'この端末のデータは新しいバージョンのPegwiseで保存されています。アプリを更新してください。',
  },
  notFound: {
    title: 'ページが見つかりません',
    message: 'このリンクはPegwiseでは開けません。',
    action: '在庫へ',
  },
  projectDeleted: {
    title: 'この作品はありません',
    message: 'この端末か、ほかの端末で削除されました。',
    action: '作品を見る',
  },
};
