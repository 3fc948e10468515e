import type { Translation } from '../../translation';
import type * as en from '../en';

export const sharing: Translation<typeof en.sharing> = {
  title: '공유 또는 인쇄',
  format: '형식',
  sourceImage: '원본 이미지',
  checking: '파일을 확인하는 중…',
  swapCount_one: '대체 색상 {{count, number}}개',
  swapCount_other: '대체 색상 {{count, number}}개',
  photoCount_one: '사진 {{count, number}}장',
  photoCount_other: '사진 {{count, number}}장',
  package: {
    label: '패키지',
    description: 'Pegwise에서 열 수 있는 사본을 보내요. 포함되는 내용:',
    locked: '패키지 보내기는 VIP 기능이에요. 도안 인쇄는 무료예요.',
    pattern: '도안과 색상',
    sourceImageHint: '도안을 만들 때 쓴 이미지',
    photos: '사진',
    privacy: '계정, 재고, 진행 상황, 작업 시간은 포함되지 않아요.',
    action: '패키지 공유',
    progress: '패키지를 만드는 중…',
  },
  print: {
    label: '인쇄용 PDF',
    description: '전체 그림에 이어 보드마다 색상 번호, 좌표, 비즈 개수가 실려요.',
    boardsHint: '보드는 도안 화면에서 바꿀 수 있어요',
    tiled: '보드가 용지보다 커서 {{total, number}}장으로 나누어 인쇄해요',
    paper: '용지',
    papers: {
      a4: 'A4',
      letter: '레터',
    },
    trueSize: '실제 크기',
    trueSizeHint: '{{pitch, number}} mm 비즈용 투명 보드 밑에 깔 수 있어요',
    trueSizeAdvice: '‘페이지에 맞춤’이 아닌 100%로 인쇄한 뒤 눈금을 자로 확인하세요.',
    noBeads: '이 도안에는 아직 인쇄할 비즈가 없어요. 먼저 도안에 추가해 주세요.',
    tooManyBoards: '보드가 너무 많아 인쇄할 수 없어요. 도안에서 더 큰 보드를 선택해 주세요.',
    action: 'PDF 만들기',
    failed: 'PDF를 만들지 못했어요. 다시 시도해 주세요.',
  },
  pdf: {
    boards_one: '{{size}} × {{size}} 보드 {{count, number}}개',
    boards_other: '{{size}} × {{size}} 보드 {{count, number}}개',
    board: '보드 {{number}} / {{total}}',
    part: '부분 {{number}} / {{total}}',
    cols: '{{first}}~{{last}}열',
    rows: '{{first}}~{{last}}행',
    scale: '100%로 인쇄하면 {{length}} mm · 핀 간격 {{pitch, number}} mm',
  },
  import: {
    title: '공유받은 작품 열기',
    message:
      '받은 파일(이름이 .pegwise.zip으로 끝나요)을 선택하세요. 추가하기 전에 작품 내용과 재고가 충분한지 확인할 수 있어요.',
    pick: '파일 선택',
    pickAnother: '다른 파일 선택',
    addedColours_one: '내 목록에 색상 {{count, number}}개를 추가해요: {{names}}',
    addedColours_other: '내 목록에 색상 {{count, number}}개를 추가해요: {{names}}',
    action: '내 작품에 추가',
    progress: '작품을 가져오는 중…',
    added: '내 작품에 추가했어요',
  },
  counts: {
    projects: '작품',
    stockChanges: '재고 기록',
    images: '이미지',
  },
  export: {
    title: '내 사본 보관하기',
    message:
      '재고, 작품, 도안, 사진, 설정을 zip 파일 하나에 담아요. 파일이 있으면 누구나 볼 수 있으니 안전한 곳에 보관하세요.',
    action: '모든 데이터 내보내기',
    progress: '데이터를 내보내는 중…',
  },
  restore: {
    title: '내보낸 데이터 복원',
    message: '이 계정에 없는 내용을 추가해요. 중복되지 않고, 더 최근에 바꾼 내용은 그대로 남아요.',
    pick: '내보낸 파일 선택',
    exportedAt: '{{date}}에 내보냄',
    hasNewData:
      '복원하면 이 계정에 없는 내용을 추가하고 오래된 내용을 업데이트해요. 더 최근에 바꾼 내용은 그대로 남아요.',
    nothingNew: '이 파일에는 계정보다 새로운 내용이 없어요.',
    omittedImages_one: '내보낼 때 가져올 수 없었던 이미지 {{count, number}}장은 이 파일에 없어요.',
    omittedImages_other:
      '내보낼 때 가져올 수 없었던 이미지 {{count, number}}장은 이 파일에 없어요.',
    invalidRecords_one:
      '읽을 수 없는 항목 {{count, number}}개는 복원되지 않아요. 더 새로운 Pegwise에서 만든 것이라면 앱을 업데이트한 뒤 다시 복원해 주세요.',
    invalidRecords_other:
      '읽을 수 없는 항목 {{count, number}}개는 복원되지 않아요. 더 새로운 Pegwise에서 만든 것이라면 앱을 업데이트한 뒤 다시 복원해 주세요.',
    deletedProjects_one:
      '이 파일에는 삭제한 작품이 {{count, number}}개 있어요. 아래에서 켜지 않으면 삭제된 상태로 남아요.',
    deletedProjects_other:
      '이 파일에는 삭제한 작품이 {{count, number}}개 있어요. 아래에서 켜지 않으면 삭제된 상태로 남아요.',
    recover: '되살릴 작품',
    action: '복원',
    progress: '데이터를 복원하는 중…',
    wait: '복원이 끝날 때까지 이 화면에서 기다려 주세요',
    done: '데이터를 복원했어요',
  },
  unavailableImages: {
    title_one: '이미지 {{count, number}}장이 이 기기에 없어요',
    title_other: '이미지 {{count, number}}장이 이 기기에 없어요',
    message_one:
      '다운로드하지 못했어요. 포함하려면 인터넷에 연결하고 이미지를 추가한 기기에서 Pegwise를 연 뒤 다시 시도해 주세요.',
    message_other:
      '다운로드하지 못했어요. 포함하려면 인터넷에 연결하고 이미지를 추가한 기기에서 Pegwise를 연 뒤 다시 시도해 주세요.',
    confirm_one: '빼고 계속하기',
    confirm_other: '빼고 계속하기',
  },
  problems: {
    failed: '완료하지 못했어요. 기기의 저장 공간을 확인한 뒤 다시 시도해 주세요.',
    unreadable: '파일을 열지 못했어요. 이 기기에 저장한 뒤 여기에서 선택해 주세요.',
    unrecognised:
      'Pegwise에서 만든 파일이 아니에요. Pegwise에서 공유하거나 내보낸 zip 파일을 선택해 주세요.',
    damaged: '파일이 손상되었거나 일부가 빠졌어요. 다시 다운로드하거나 새 사본을 받아 주세요.',
    tooLarge:
      '파일이 너무 커요. 패키지는 압축을 풀었을 때 {{packageMb}}MB, 이미지는 한 장에 {{imageMb}}MB까지예요.',
    unknownVersion:
      '이 버전의 Pegwise에서는 읽을 수 없는 파일이에요. 앱을 업데이트한 뒤 다시 시도해 주세요.',
    unexpectedPackage:
      '내보낸 데이터가 아니라 공유받은 작품이에요. ‘작품 › 새 작품 › 패키지 가져오기’에서 열어 주세요.',
    unexpectedExport:
      '공유받은 작품이 아니라 계정 전체를 내보낸 파일이에요. ‘설정 › 내보내기 및 복원’에서 복원해 주세요.',
    invalidData:
      '파일 내용 중 올바르지 않은 부분이 있어요. 수정되었을 수 있으니 새 사본을 받아 주세요.',
    cellOutsidePalette: '도안에 파일에 없는 색상이 쓰였어요. 다시 공유해 달라고 요청해 주세요.',
    missingImage: '파일에 있어야 할 이미지가 없어요. 새 사본을 받아 주세요.',
    damagedImage: '파일 속 이미지가 손상되었거나 바뀌었어요. 새 사본을 받아 주세요.',
    tooLargeToShare: '패키지가 {{packageMb}}MB를 넘어요. 사진을 빼고 다시 시도해 주세요.',
    notSynced: '이 작품의 일부가 아직 이 기기에 없어요. 동기화한 뒤 다시 시도해 주세요.',
  },
};
