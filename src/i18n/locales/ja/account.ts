import type { Translation } from '../../translation';
import type * as en from '../en';

export const account: Translation<typeof en.account> = {
  tagline: '在庫も図案も作品も、これひとつで。',
  emailLabel: 'メールアドレス',
  emailHint: '確認コードをお送りします。初めての方はアカウントが作成されます。',
  sendCode: 'コードを送信',
  appleSignIn: 'Appleでサインイン',
  sessionExpired:
    'もう一度サインインしてください。未同期の変更も含め、この端末のデータは残っています。',
  code: {
    title: 'メールをご確認ください',
    message: '{{email}}に送信した6桁のコードを入力してください。',
    label: '確認コード',
    hint: '有効期限は10分です。届かない場合は迷惑メールをご確認ください。',
    submit: 'サインイン',
    resend: 'コードを再送信',
    resendIn: '{{seconds}}秒後に再送信できます',
    resent: '新しいコードを送信しました',
  },
  errors: {
    invalidEmail: 'name@example.orgのような形式で入力してください',
    incompleteCode: '6桁すべて入力してください',
    invalidCode: 'コードが違います。最新のメールを確認してください。',
    codeExpired: 'コードの有効期限が切れました。再送信してください。',
    tooManyAttempts: '入力ミスが多すぎます。コードを再送信してください。',
    rateLimited: 'リクエストが多すぎます。{{duration}}後にお試しください。',
    mailUnavailable:
      'メールを送信できませんでした。アドレスを確認するか、しばらくしてからお試しください。',
    appleFailed:
      'Appleでサインインできませんでした。もう一度試すか、メールアドレスをお使いください。',
    offline: '接続できません。通信環境を確認してください。',
    unknown: 'うまくいきませんでした。しばらくしてからお試しください。',
  },
  appleAccount: 'Appleでサインイン中',
  signOut: {
    action: 'サインアウト',
    title: 'サインアウトしますか？',
    message: 'もう一度サインインすれば、在庫も作品もそのまま使えます。',
    unsentMessage_one:
      '未同期の変更が{{count, number}}件あります。この端末で再度サインインするまで、ほかの端末には届きません。',
    unsentMessage_other:
      '未同期の変更が{{count, number}}件あります。この端末で再度サインインするまで、ほかの端末には届きません。',
    unsavedMessage: '最新の変更は同期も保存もされていません。今サインアウトすると失われます。',
  },
  deletion: {
    action: 'アカウントを削除',
    title: 'アカウントを削除しますか？',
    message:
      '在庫、作品、図案、写真は完全に削除されます。残したい場合は先に書き出してください。サブスクリプションはストアで別途解約が必要です。',
    confirm: 'すべて削除',
    done: 'アカウントを削除しました',
  },
};
