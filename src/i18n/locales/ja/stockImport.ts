import type { Translation } from '../../translation';
import type * as en from '../en';

export const stockImport: Translation<typeof en.stockImport> = {
  title: '在庫を読み込む',
  defaultBrand: 'ブランドの記載がない行のブランド',
  chooseFile: 'CSVを選ぶ',
  removeFile: 'ファイルを外す',
  paste: '貼り付け',
  clipboardEmpty: '貼り付けるテキストがありません。先にリストをコピーしてください。',
  fileFailed: 'ファイルを開けませんでした。もう一度お試しください。',
  text: 'リスト',
  textHint: '1行に1色ずつ、色番号か色名のあとに個数・袋数・グラムを書きます。',
  placeholder: '{{first}} 500\n{{second}} 2袋\n{{third}} 15g',
  noRows: 'このリストには色が見つかりませんでした。',
  newColour: '新しい色',
  countChange: '{{before, number}} → {{after, number}}',
  submitEmpty: '読み込む',
  submit_one: '{{count, number}}色を読み込む',
  submit_other: '{{count, number}}色を読み込む',
  imported_one: '{{count, number}}色を読み込みました',
  imported_other: '{{count, number}}色を読み込みました',
  problemCount_one: '読み取れない行が{{count, number}}行あります',
  problemCount_other: '読み取れない行が{{count, number}}行あります',
  line: '{{lineNumber}}行目：{{text}}',
  problems: {
    missingCount: '個数がありません。',
    invalidCount: '「{{value}}」は量として読めません。500、2袋、15gのように書いてください。',
    negativeCount: '「{{value}}」はマイナスです。',
    fractionalCount: '「{{value}}」は整数ではありません。袋やグラムなら単位を付けてください。',
    ambiguousCount: '「{{value}}」は2通りに読めます。1200や1.2のように数を1つだけ書いてください。',
    countTooLarge: 'この色の個数が{{max, number}}個を超えます。',
    missingColour: '色番号がありません。',
    unknownColour: '「{{value}}」という色はありません。ブランドと色番号を確認してください。',
    invalidCustomColour:
      '新しい色に「{{value}}」は使えません。長すぎるか、カラーコード・質感・サイズとして無効です。',
    extraCells: '見出しよりセルが多い行です。数は1200のようにカンマなしで書いてください。',
    unbalancedQuote: '引用符が閉じていません。以降の行も読み取れていない可能性があります。',
  },
  refusals: {
    tooLarge: 'リストが{{megabytes, number}} MBを超えています。分割してください。',
    tooManyRows: 'リストが{{rows, number}}行を超えています。分割してください。',
    notUtf8:
      'UTF-8のテキストではありません。表計算アプリで「CSV UTF-8」として保存し、選び直してください。',
    unknownUnit:
      '個数の列の見出しに、個・グラム・袋以外の単位があります。かっこ内を変更するか削除してください。',
    duplicateColumn:
      '同じ意味の列が2つあります（個数が2列など）。どちらかを削除するか名前を変えてください。',
  },
};
