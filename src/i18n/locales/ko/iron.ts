import type { Translation } from '../../translation';
import type * as en from '../en';

export const iron: Translation<typeof en.iron> = {
  title: '다림질 가이드',
  summary_one: '{{count, number}}개 구역 · 약 {{time}}',
  summary_other: '{{count, number}}개 구역 · 약 {{time}}',
  start: '다림질 시작',
  zonePosition: '구역 {{number, number}} / {{total, number}}',
  zoneCells: '{{rows}}행 · {{cols}}열',
  instruction: '여기는 약 {{seconds}}초. 종이 위에서 가볍게 작은 원을 그리세요.',
  seconds: '{{seconds}}초',
  timeUp: '시간 종료',
  startCountdown: '카운트다운 시작',
  restartCountdown: '카운트다운 다시 시작',
  wholePiece: '작품 전체',
  ironedPercentage: '{{percentage}}% 완료',
  reset: '처음부터 다시',
  wasReset: '처음으로 돌아왔어요',
  finished: '모든 구역을 다렸어요',
  secondSide: '뒷면 다리기',
  otherSide: '반대쪽 면 보기',
  before: '시작하기 전에',
  after: '마무리',
  advice: {
    paper: {
      title: '종이를 덮으세요',
      text: '다림질 종이나 종이 포일로 비즈 전체를 평평하게 덮어요.',
    },
    dryIron: {
      title: '스팀 없이 중간 온도로',
      text: '다리미와 비즈가 뜨거워지니 어른이 해 주세요.',
    },
    testCorner: {
      title: '모서리부터 다려 보세요',
      text: '다리미와 브랜드마다 달라 시간은 참고용이에요. 가장자리가 붙으면 멈추세요.',
    },
    weight: {
      title: '무거운 것으로 눌러 식히세요',
      text: '두꺼운 책을 올려 두면 휘지 않고 식어요.',
    },
    peel: {
      title: '식은 뒤 종이를 떼세요',
      text: '천천히 떼세요. 덜 붙은 곳은 종이를 덮고 다시 다려요.',
    },
    secondSide: {
      title: '뒷면도 다리세요',
      text: '더 튼튼하게 하려면 보드에서 떼어 좌우로 뒤집은 뒤 한 번 더 다려요.',
    },
  },
  empty: {
    title: '아직 다릴 곳이 없어요',
    message: '경로는 도안의 비즈로 만들어지는데, 이 작품에는 아직 없어요.',
  },
  locked: {
    title: '모든 비즈를 고르게',
    message:
      'SVIP는 작품을 다리미 크기의 구역으로 나누고 카운트다운과 함께 안내해요. 빠뜨리거나 너무 녹이는 일을 줄여 줘요.',
  },
};
