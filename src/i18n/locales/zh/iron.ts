import type { Translation } from '../../translation';
import type * as en from '../en';

export const iron: Translation<typeof en.iron> = {
  title: '熨烫指引',
  summary_one: '{{count, number}} 个区域 · 约 {{time}}',
  summary_other: '{{count, number}} 个区域 · 约 {{time}}',
  start: '开始熨烫',
  zonePosition: '区域 {{number, number}} / {{total, number}}',
  zoneCells: '第 {{rows}} 行 · 第 {{cols}} 列',
  instruction: '这里约 {{seconds}} 秒。隔着熨烫纸，轻压画小圈。',
  seconds: '{{seconds}} 秒',
  timeUp: '时间到',
  startCountdown: '开始倒计时',
  restartCountdown: '重新倒计时',
  wholePiece: '整体位置',
  ironedPercentage: '已熨 {{percentage}}%',
  reset: '从头开始',
  wasReset: '已回到开头',
  finished: '所有区域都熨好了',
  secondSide: '熨另一面',
  otherSide: '显示另一面',
  before: '开始之前',
  after: '最后几步',
  advice: {
    paper: {
      title: '盖上熨烫纸',
      text: '用熨烫纸或烘焙纸，平整地盖住所有豆子。',
    },
    dryIron: {
      title: '中温干熨',
      text: '不要开蒸汽。熨斗和豆子都很烫，请由成人操作。',
    },
    testCorner: {
      title: '先试熨一个角',
      text: '熨斗和豆子各不相同，时间仅供参考。豆子边缘连上就可以停。',
    },
    weight: {
      title: '压上重物冷却',
      text: '冷却时压一本厚书，作品就不会翘。',
    },
    peel: {
      title: '凉了再揭纸',
      text: '慢慢揭。如有豆子没粘牢，盖上纸再补熨一下。',
    },
    secondSide: {
      title: '再熨另一面',
      text: '想更结实，就从豆板上取下，左右翻面再熨一遍。',
    },
  },
  empty: {
    title: '还没有可熨烫的内容',
    message: '熨烫路线根据图纸上的豆子生成，这个作品还没有。',
  },
  locked: {
    title: '每颗豆子都熨得均匀',
    message: 'SVIP 会把作品分成熨斗大小的区域，逐个倒计时引导，不漏熨也不过熨。',
  },
};
