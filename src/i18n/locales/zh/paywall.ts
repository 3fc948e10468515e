import type { Translation } from '../../translation';
import type * as en from '../en';

export const paywall: Translation<typeof en.paywall> = {
  title: '会员',
  heading: '想拼多少，就拼多少',
  message: '库存、补货清单、同步和导出始终免费。',
  subscribedHeading: '你已是 {{tier}}',
  tiers: {
    free: '免费版',
    vip: 'VIP',
    svip: 'SVIP',
  },
  currentTier: '当前',
  limits: {
    activeProjects: {
      title: '开始更多作品',
      message: '免费版最多保留 {{limit}} 个未完成的作品。先完成一个，或升级后不限数量。',
    },
    dailyRecognitions: {
      title: '今天继续识别图纸',
      message: '免费版每天可识别 {{limit}} 张图纸。明天再来，或升级后立即继续。',
    },
    highlights: {
      title: '高亮更多颜色',
      message: '免费版可同时高亮 {{limit}} 种颜色。升级后一次能拼更多颜色。',
    },
    sharing: {
      title: '分享你的作品',
      message: '升级后可将作品连同图纸和用色发给其他 Pegwise 用户。',
    },
    ironGuide: {
      title: '每次都熨得均匀',
      message: 'SVIP 会为作品规划熨烫路线，并为每个区域计时。',
    },
    statsDays: {
      title: '回顾一整年',
      message: 'SVIP 可查看 {{limit}} 天以前的统计。',
    },
  },
  features: {
    activeProjects: '未完成的作品',
    dailyRecognitions: '每日识别图纸',
    highlights: '高亮颜色',
    sharing: '分享作品',
    ironGuide: '熨烫指引',
    statsDays: '统计天数',
  },
  unlimited: '不限',
  included: '包含',
  notIncluded: '不包含',
  periodLabel: '付费周期',
  periods: {
    month: '月付',
    year: '年付',
    lifetime: '永久',
  },
  purchase: {
    month: '开通 {{tier}} · {{price}}/月',
    year: '开通 {{tier}} · {{price}}/年',
    lifetime: '开通永久 {{tier}} · {{price}}',
  },
  renewalTerms: '自动续订，可随时在应用商店取消。到期后，你的所有内容都会保留。',
  lifetimeTerms: '一次付费，无需续订。',
  validUntil: '有效期至 {{date}}',
  endedOn: '{{tier}} 已于 {{date}}到期',
  restore: '恢复购买',
  activated: '{{tier}} 已生效',
  notices: {
    unavailable: '暂未开放购买。如果你已获得会员，可在此恢复。',
    offline: '当前离线。联网后才能购买或恢复会员。',
    offersFailed: '无法加载价格。',
    pending: '购买正在等待确认，通过后会自动生效。',
    cancelled: '已取消购买，未扣款。',
    purchaseFailed: '购买未完成。请重试；如已扣款，请恢复购买。',
    restoreFailed: '无法恢复购买，请重试。',
    nothingToRestore: '此账号没有可恢复的会员。',
  },
};
