import type { Translation } from '../../translation';
import type * as en from '../en';

export const account: Translation<typeof en.account> = {
  tagline: '비즈 재고와 도안, 작품을 한곳에서.',
  emailLabel: '이메일 주소',
  emailHint: '인증 코드를 보내 드려요. 처음이라면 계정이 만들어져요.',
  sendCode: '인증 코드 받기',
  appleSignIn: 'Apple로 로그인',
  sessionExpired: '다시 로그인해 주세요. 동기화되지 않은 변경 사항까지 이 기기에 그대로 있어요.',
  code: {
    title: '이메일을 확인하세요',
    message: '{{email}} 주소로 보낸 6자리 코드를 입력하세요.',
    label: '인증 코드',
    hint: '10분 동안 유효해요. 메일이 없다면 스팸함을 확인하세요.',
    submit: '로그인',
    resend: '코드 다시 받기',
    resendIn: '{{seconds}}초 후 다시 받기',
    resent: '새 코드를 보냈어요',
  },
  errors: {
    invalidEmail: 'name@example.org 형식의 이메일 주소를 입력하세요',
    incompleteCode: '6자리를 모두 입력하세요',
    invalidCode: '코드가 맞지 않아요. 가장 최근 메일을 확인하세요.',
    codeExpired: '코드가 만료됐어요. 새 코드를 받으세요.',
    tooManyAttempts: '너무 많이 틀렸어요. 새 코드를 받으세요.',
    rateLimited: '요청이 너무 많아요. {{duration}} 후에 다시 시도하세요.',
    mailUnavailable: '메일을 보내지 못했어요. 주소를 확인하거나 잠시 후 다시 시도하세요.',
    appleFailed: 'Apple로 로그인하지 못했어요. 다시 시도하거나 이메일을 사용하세요.',
    offline: '연결할 수 없어요. 인터넷을 확인하고 다시 시도하세요.',
    unknown: '문제가 생겼어요. 잠시 후 다시 시도하세요.',
  },
  appleAccount: 'Apple로 로그인됨',
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message: '다시 로그인하면 재고와 작품을 그대로 쓸 수 있어요.',
    unsentMessage_one:
      '동기화되지 않은 변경 사항이 {{count, number}}개 있어요. 이 기기에서 다시 로그인할 때까지 이 기기에만 남아요.',
    unsentMessage_other:
      '동기화되지 않은 변경 사항이 {{count, number}}개 있어요. 이 기기에서 다시 로그인할 때까지 이 기기에만 남아요.',
    unsavedMessage:
      '최근 변경 사항이 동기화되지도, 저장되지도 않았어요. 지금 로그아웃하면 사라져요.',
  },
  deletion: {
    action: '계정 삭제',
    title: '계정을 삭제할까요?',
    message:
      '재고, 작품, 도안, 사진이 영구 삭제돼요. 사본이 필요하면 먼저 내보내세요. 구독은 앱 스토어에서 따로 해지해야 해요.',
    confirm: '모두 삭제',
    done: '계정을 삭제했어요',
  },
};
