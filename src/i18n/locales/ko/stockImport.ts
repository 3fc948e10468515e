import type { Translation } from '../../translation';
import type * as en from '../en';

export const stockImport: Translation<typeof en.stockImport> = {
  title: '재고 가져오기',
  defaultBrand: '브랜드가 없는 줄에 쓸 브랜드',
  chooseFile: 'CSV 파일 선택',
  removeFile: '파일 제거',
  paste: '붙여넣기',
  clipboardEmpty: '붙여 넣을 텍스트가 없어요. 먼저 목록을 복사해 주세요.',
  fileFailed: '파일을 열 수 없어요. 다시 시도해 주세요.',
  text: '목록',
  textHint: '한 줄에 한 색상씩, 번호나 이름 뒤에 개수·봉지·그램을 적어 주세요.',
  placeholder: '{{first}} 500\n{{second}} 2봉지\n{{third}} 15g',
  noRows: '목록에서 색상을 찾지 못했어요.',
  newColour: '새 색상',
  countChange: '{{before, number}} → {{after, number}}',
  submitEmpty: '가져오기',
  submit_one: '{{count, number}}색 가져오기',
  submit_other: '{{count, number}}색 가져오기',
  imported_one: '{{count, number}}색을 가져왔어요',
  imported_other: '{{count, number}}색을 가져왔어요',
  problemCount_one: '읽을 수 없는 줄 {{count, number}}개',
  problemCount_other: '읽을 수 없는 줄 {{count, number}}개',
  line: '{{lineNumber}}번째 줄: {{text}}',
  problems: {
    missingCount: '수량이 없어요.',
    invalidCount: '‘{{value}}’은(는) 수량이 아니에요. 500, 2봉지, 15g처럼 적어 주세요.',
    negativeCount: '‘{{value}}’은(는) 0보다 작아요.',
    fractionalCount: '‘{{value}}’은(는) 정수가 아니에요. 봉지나 그램이면 단위를 붙여 주세요.',
    ambiguousCount: '‘{{value}}’은(는) 두 가지로 읽혀요. 1200, 1.2처럼 숫자 하나만 적어 주세요.',
    countTooLarge: '이 색상이 {{max, number}}개를 넘게 돼요.',
    missingColour: '색상 번호가 없어요.',
    unknownColour: '‘{{value}}’ 색상을 찾을 수 없어요. 브랜드와 번호를 확인해 주세요.',
    invalidCustomColour:
      '새 색상에 ‘{{value}}’은(는) 쓸 수 없어요. 너무 길거나 올바른 HEX 값, 질감, 크기가 아니에요.',
    extraCells: '머리글보다 칸이 많아요. 숫자는 1200처럼 쉼표 없이 적어 주세요.',
    unbalancedQuote: '따옴표가 닫히지 않아 다음 줄들도 빠졌을 수 있어요.',
  },
  refusals: {
    tooLarge: '목록이 {{megabytes, number}}MB를 넘어요. 나누어서 가져와 주세요.',
    tooManyRows: '목록이 {{rows, number}}줄을 넘어요. 나누어서 가져와 주세요.',
    notUtf8:
      'UTF-8 텍스트가 아니에요. 스프레드시트 앱에서 ‘CSV UTF-8’로 저장한 뒤 다시 선택해 주세요.',
    unknownUnit: '수량 열 제목의 괄호 안 내용이 개, 그램, 봉지가 아니에요. 바꾸거나 지워 주세요.',
    duplicateColumn:
      '수량 열이 둘인 경우처럼 뜻이 같은 열이 두 개 있어요. 하나를 지우거나 이름을 바꿔 주세요.',
  },
};
