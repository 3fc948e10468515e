import type { Translation } from '../../translation';
import type * as en from '../en';

export const iron: Translation<typeof en.iron> = {
  title: 'アイロンガイド',
  summary_one: '{{count, number}}エリア · 約{{time}}',
  summary_other: '{{count, number}}エリア · 約{{time}}',
  start: 'アイロンを始める',
  zonePosition: 'エリア {{number, number}} / {{total, number}}',
  zoneCells: '{{rows}}行 · {{cols}}列',
  instruction: 'ここは約{{seconds}}秒。ペーパーの上から、軽く小さな円を描きます。',
  seconds: '{{seconds}}秒',
  timeUp: '時間です',
  startCountdown: 'カウントダウンを開始',
  restartCountdown: 'カウントダウンをやり直す',
  wholePiece: '作品全体',
  ironedPercentage: '{{percentage}}% 完了',
  reset: '最初からやり直す',
  wasReset: '最初に戻りました',
  finished: 'すべてのエリアが終わりました',
  secondSide: '裏面へ進む',
  otherSide: '反対の面を表示',
  before: '始める前に',
  after: '仕上げ',
  advice: {
    paper: {
      title: 'ペーパーをかぶせる',
      text: 'アイロンペーパーかクッキングシートで全体を平らに覆います。',
    },
    dryIron: {
      title: '中温・スチームなし',
      text: 'アイロンもビーズも熱くなるので、大人が行ってください。',
    },
    testCorner: {
      title: 'まず端で試す',
      text: '時間は目安で、アイロンやブランドで変わります。ふちがつながれば十分です。',
    },
    weight: {
      title: '重しをのせて冷ます',
      text: '厚い本をのせておくと、反らずに冷めます。',
    },
    peel: {
      title: '冷めてからペーパーをはがす',
      text: 'ゆっくりはがし、ついていない所はペーパーを戻してかけ直します。',
    },
    secondSide: {
      title: '裏面にもかける',
      text: '丈夫にしたいときは、プレートから外して左右に裏返し、同じようにかけます。',
    },
  },
  empty: {
    title: 'アイロンをかける所がありません',
    message: 'ルートは図案のビーズから作られますが、この作品にはまだありません。',
  },
  locked: {
    title: 'すみずみまで均一に',
    message:
      'SVIPでは作品をアイロンの大きさのエリアに分け、カウントダウンつきで順に案内します。かけ忘れや溶かしすぎを防げます。',
  },
};
