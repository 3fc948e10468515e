import type { Translation } from '../../translation';
import type * as en from '../en';

export const settings: Translation<typeof en.settings> = {
  account: '계정',
  preferences: '환경설정',
  general: '일반',
  language: '언어',
  deviceLanguage: '기기 설정 따르기',
  boardSize: '기본 보드 크기',
  otherBoardSize: '다른 크기…',
  boardSizeHint: '보드 한 변의 핀 개수예요.',
  lowThreshold: '재고 부족 기준',
  lowThresholdHint: '이 수량 이하이면 부족으로 표시돼요. 따로 설정한 색상은 제외돼요.',
  bags: '봉지 크기',
  data: '내보내기 및 복원',
  about: {
    title: '앱 정보 및 개인정보',
    version: '버전 {{version}}',
    privacy: '개인정보',
    credits: '크레딧',
    brandNotice:
      '화면의 색상은 실제 비즈와 다를 수 있어요. 브랜드 이름은 각 소유자의 것이며 Pegwise와 관련이 없어요.',
  },
  privacy: {
    stored: {
      title: '보관하는 정보',
      text: '이메일 주소 또는 Apple 식별자, 구독 정보, 직접 추가한 재고·작품·도안·이미지예요. 기기 간 동기화를 위해 이 기기와 서버에 저장돼요. 로그인 시도를 제한하기 위해 IP 주소도 잠시 보관해요.',
    },
    images: {
      title: '카메라와 사진',
      text: '직접 찍거나 고른 사진만 사용해요. 도안 인식은 기기에서 이루어지고, 작품에 추가한 사진만 업로드돼요.',
    },
    tracking: {
      title: '광고와 추적 없음',
      text: '데이터를 판매하거나 광고주에게 보내지 않아요. 작품은 직접 보낸 사람만 볼 수 있어요.',
    },
    control: {
      title: '언제든 내보내고 삭제',
      text: '언제든 모두 내보낼 수 있어요. 로그아웃해도 데이터는 이 기기에 남아요. 계정을 삭제하면 서버와 이 기기에서 지워지고, 다른 기기에서는 앱을 삭제하면 지워져요.',
    },
  },
  credits: {
    colours: 'MARD, Perler, Hama, Artkal 색상',
    colourValues: 'Artkal C 및 MARD 색상 값',
    kits: 'MARD 세트',
    typeface: '글꼴',
    icons: '아이콘',
  },
};
