import type { Translation } from '../../translation';
import type * as en from '../en';

export const paywall: Translation<typeof en.paywall> = {
  title: 'サブスクリプション',
  heading: '作りたい図案を、ぜんぶ',
  message: '在庫、買い物リスト、同期、書き出しはずっと無料です。',
  subscribedHeading: '{{tier}}をご利用中です',
  tiers: {
    free: '無料',
    vip: 'VIP',
    svip: 'SVIP',
  },
  currentTier: '利用中',
  limits: {
    activeProjects: {
      title: 'もっと作品を作りましょう',
      message:
        '無料プランでは未完成の作品は{{limit}}件までです。どれかを完成させるか、アップグレードで無制限にできます。',
    },
    dailyRecognitions: {
      title: '今日も続けて読み取り',
      message:
        '無料プランで読み取れる図案は1日{{limit}}枚です。明日また使うか、アップグレードして続けられます。',
    },
    highlights: {
      title: 'もっと多くの色を強調',
      message:
        '無料プランで同時に強調できるのは{{limit}}色です。アップグレードすると一度にもっと並べられます。',
    },
    sharing: {
      title: '作品を共有しましょう',
      message: 'アップグレードすると、図案や色ごと作品をほかのPegwiseユーザーに送れます。',
    },
    ironGuide: {
      title: 'いつもムラなくアイロン',
      message: 'SVIPなら、作品に合わせたルートとエリアごとの時間を案内します。',
    },
    statsDays: {
      title: '1年間を振り返る',
      message: 'SVIPなら{{limit}}日より前の統計も見られます。',
    },
  },
  features: {
    activeProjects: '未完成の作品',
    dailyRecognitions: '1日の読み取り',
    highlights: '強調できる色数',
    sharing: '作品の共有',
    ironGuide: 'アイロンガイド',
    statsDays: '統計の日数',
  },
  unlimited: '無制限',
  included: 'あり',
  notIncluded: 'なし',
  periodLabel: 'お支払い周期',
  periods: {
    month: '月額',
    year: '年額',
    lifetime: '買い切り',
  },
  purchase: {
    month: '{{tier}}にする · {{price}}/月',
    year: '{{tier}}にする · {{price}}/年',
    lifetime: '{{tier}}を買い切り · {{price}}',
  },
  renewalTerms: 'ストアで解約するまで自動更新されます。終了しても、作ったものはすべて残ります。',
  lifetimeTerms: 'お支払いは一度だけで、更新はありません。',
  validUntil: '{{date}}まで',
  endedOn: '{{tier}}は{{date}}に終了しました',
  restore: '購入を復元',
  activated: '{{tier}}が有効になりました',
  notices: {
    unavailable:
      '購入はまだご利用いただけません。付与されたプランがある場合は、ここで復元できます。',
    offline: 'オフラインです。購入や復元には接続が必要です。',
    offersFailed: '価格を読み込めませんでした。',
    pending: '購入は承認待ちです。承認されると自動で有効になります。',
    cancelled: '購入をキャンセルしました。請求はありません。',
    purchaseFailed:
      '購入を完了できませんでした。もう一度お試しください。請求された場合は復元してください。',
    restoreFailed: '購入を復元できませんでした。もう一度お試しください。',
    nothingToRestore: 'このアカウントに復元できる購入はありません。',
  },
};
