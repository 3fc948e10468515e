import type { Translation } from '../../translation';
import type * as en from '../en';

export const settings: Translation<typeof en.settings> = {
  account: 'アカウント',
  preferences: '環境設定',
  general: '一般',
  language: '言語',
  deviceLanguage: '端末に合わせる',
  boardSize: '標準のプレートサイズ',
  otherBoardSize: 'その他のサイズ…',
  boardSizeHint: 'プレート1辺のピンの数です。',
  lowThreshold: '在庫少なめの基準',
  lowThresholdHint: 'この数以下の色を「少なめ」と表示します。個別に設定した色は除きます。',
  bags: '1袋の数量',
  data: '書き出しと復元',
  about: {
    title: 'アプリ情報とプライバシー',
    version: 'バージョン {{version}}',
    privacy: 'プライバシー',
    credits: 'クレジット',
    brandNotice:
      '画面の色は実際のビーズの目安です。各ブランド名は権利者に帰属し、Pegwiseとは関係ありません。',
  },
  privacy: {
    stored: {
      title: '保存するもの',
      text: 'メールアドレスまたはAppleの識別子、プラン、追加した在庫・作品・図案・画像です。端末間でそろえるため、この端末と当方のサーバーに保存します。サインインの試行を制限するため、IPアドレスも短時間保存します。',
    },
    images: {
      title: 'カメラと写真',
      text: '使うのは、撮影または選択した画像だけです。図案の読み取りは端末内で行い、作品に追加した画像だけをアップロードします。',
    },
    tracking: {
      title: '広告も追跡もありません',
      text: 'データを販売したり広告主に渡したりしません。作品は、あなたが送った相手にしか見えません。',
    },
    control: {
      title: '書き出しも削除も自由です',
      text: 'いつでもすべて書き出せます。サインアウトしてもデータはこの端末に残ります。アカウントを削除するとサーバーとこの端末から消去されます。ほかの端末ではアプリを削除してください。',
    },
  },
  credits: {
    colours: 'MARD、Perler、Hama、Artkalの色',
    colourValues: 'Artkal CとMARDの色の値',
    kits: 'MARDのセット',
    typeface: '書体',
    icons: 'アイコン',
  },
};
