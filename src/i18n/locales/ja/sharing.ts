import type { Translation } from '../../translation';
import type * as en from '../en';

export const sharing: Translation<typeof en.sharing> = {
  title: '共有・印刷',
  format: '形式',
  sourceImage: '元画像',
  checking: 'ファイルを確認しています…',
  swapCount_one: '色の置き換え{{count, number}}件',
  swapCount_other: '色の置き換え{{count, number}}件',
  photoCount_one: '写真{{count, number}}枚',
  photoCount_other: '写真{{count, number}}枚',
  package: {
    label: 'パッケージ',
    description: 'Pegwiseで開けるコピーを送ります。含まれる内容：',
    locked: 'パッケージの送信はVIPの機能です。図案の印刷は無料です。',
    pattern: '図案と使う色',
    sourceImageHint: '図案のもとになった画像',
    photos: '写真',
    privacy: 'アカウント、在庫、進み具合、制作時間は含まれません。',
    action: 'パッケージを共有',
    progress: 'パッケージを作成しています…',
  },
  print: {
    label: '印刷用PDF',
    description: '全体図に続いて、プレートごとに色番号、座標、ビーズの数を載せます。',
    boardsHint: 'プレートは図案の画面で変更できます',
    tiled: 'プレートが用紙より大きいため、{{total, number}}枚に分けて印刷します',
    paper: '用紙',
    papers: {
      a4: 'A4',
      letter: 'レター',
    },
    trueSize: '原寸大',
    trueSizeHint: '{{pitch, number}} mmビーズ用の透明プレートの下に敷けます',
    trueSizeAdvice: '「用紙に合わせる」ではなく100%で印刷し、目盛りを定規で確かめてください。',
    noBeads: 'この図案にはまだビーズがありません。先に図案に追加してください。',
    tooManyBoards: 'プレートが多すぎて印刷できません。図案の画面で大きいプレートを選んでください。',
    action: 'PDFを作成',
    failed: 'PDFを作成できませんでした。もう一度お試しください。',
  },
  pdf: {
    boards_one: '{{size}} × {{size}}のプレート{{count, number}}枚',
    boards_other: '{{size}} × {{size}}のプレート{{count, number}}枚',
    board: 'プレート {{number}} / {{total}}',
    part: '分割 {{number}} / {{total}}',
    cols: '{{first}}〜{{last}}列',
    rows: '{{first}}〜{{last}}行',
    scale: '100%で印刷すると{{length}} mm · ピン間隔{{pitch, number}} mm',
  },
  import: {
    title: '共有された作品を開く',
    message:
      '受け取ったファイル（名前の末尾が .pegwise.zip）を選んでください。追加する前に、作品の内容と在庫が足りるかを確認できます。',
    pick: 'ファイルを選ぶ',
    pickAnother: '別のファイルを選ぶ',
    addedColours_one: '色の一覧に{{count, number}}色を追加します：{{names}}',
    addedColours_other: '色の一覧に{{count, number}}色を追加します：{{names}}',
    action: '自分の作品に追加',
    progress: '作品を読み込んでいます…',
    added: '作品に追加しました',
  },
  counts: {
    projects: '作品',
    stockChanges: '在庫の履歴',
    images: '画像',
  },
  export: {
    title: '手元にコピーを残す',
    message:
      '在庫、作品、図案、写真、設定を1つのzipファイルにまとめます。ファイルがあれば誰でも読めるので、安全な場所に保管してください。',
    action: 'すべてのデータを書き出す',
    progress: 'データを書き出しています…',
  },
  restore: {
    title: '書き出したデータを復元',
    message:
      'このアカウントにないものを追加します。重複することはなく、新しい変更はそのまま残ります。',
    pick: '書き出したファイルを選ぶ',
    exportedAt: '{{date}}に書き出し',
    hasNewData:
      '復元すると、このアカウントにないものを追加し、古いものを更新します。新しい変更はそのまま残ります。',
    nothingNew: 'このファイルに、アカウントより新しいデータはありません。',
    omittedImages_one:
      '書き出し時に取得できなかった画像{{count, number}}枚は、このファイルに入っていません。',
    omittedImages_other:
      '書き出し時に取得できなかった画像{{count, number}}枚は、このファイルに入っていません。',
    invalidRecords_one:
      '読み取れない{{count, number}}件は復元されません。新しいPegwiseで作られた場合は、アプリを更新してもう一度復元してください。',
    invalidRecords_other:
      '読み取れない{{count, number}}件は復元されません。新しいPegwiseで作られた場合は、アプリを更新してもう一度復元してください。',
    deletedProjects_one:
      'このファイルには削除済みの作品が{{count, number}}件あります。下でオンにしない限り、削除されたままです。',
    deletedProjects_other:
      'このファイルには削除済みの作品が{{count, number}}件あります。下でオンにしない限り、削除されたままです。',
    recover: '元に戻す作品',
    action: '復元',
    progress: 'データを復元しています…',
    wait: '復元が終わるまでこの画面でお待ちください',
    done: 'データを復元しました',
  },
  unavailableImages: {
    title_one: '画像{{count, number}}枚がこの端末にありません',
    title_other: '画像{{count, number}}枚がこの端末にありません',
    message_one:
      'ダウンロードできませんでした。含めるには、インターネットに接続し、画像を追加した端末でPegwiseを開いてから、もう一度お試しください。',
    message_other:
      'ダウンロードできませんでした。含めるには、インターネットに接続し、画像を追加した端末でPegwiseを開いてから、もう一度お試しください。',
    confirm_one: '画像なしで続ける',
    confirm_other: '画像なしで続ける',
  },
  problems: {
    failed: '完了できませんでした。端末の空き容量を確認して、もう一度お試しください。',
    unreadable: 'ファイルを開けませんでした。この端末に保存してから、ここで選んでください。',
    unrecognised:
      'Pegwiseで作られたファイルではありません。Pegwiseで共有または書き出したzipファイルを選んでください。',
    damaged:
      'ファイルが壊れているか、途中で切れています。もう一度ダウンロードするか、新しいコピーを入手してください。',
    tooLarge:
      'ファイルが大きすぎます。パッケージは展開後{{packageMb}} MBまで、画像は1枚{{imageMb}} MBまでです。',
    unknownVersion:
      'このバージョンのPegwiseでは読めないファイルです。アプリを更新して、もう一度お試しください。',
    unexpectedPackage:
      'これは書き出したデータではなく、共有された作品です。「作品 › 新しい作品 › パッケージを読み込む」から開いてください。',
    unexpectedExport:
      'これは共有された作品ではなく、アカウント全体を書き出したデータです。「設定 › 書き出しと復元」から復元してください。',
    invalidData:
      'ファイルの内容に正しくない部分があります。編集された可能性があるため、新しいコピーを入手してください。',
    cellOutsidePalette:
      '図案に、ファイルに載っていない色が使われています。もう一度共有してもらってください。',
    missingImage: 'ファイルに入っているはずの画像がありません。新しいコピーを入手してください。',
    damagedImage:
      'ファイル内の画像が壊れているか、変更されています。新しいコピーを入手してください。',
    tooLargeToShare:
      'パッケージが{{packageMb}} MBを超えます。写真を外して、もう一度お試しください。',
    notSynced:
      'この作品の一部がまだこの端末に届いていません。同期してから、もう一度お試しください。',
  },
};
