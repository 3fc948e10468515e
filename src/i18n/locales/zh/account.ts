import type { Translation } from '../../translation';
import type * as en from '../en';

export const account: Translation<typeof en.account> = {
  tagline: '拼豆库存、图纸和作品，都在这里。',
  emailLabel: '邮箱地址',
  emailHint: '我们会发送验证码。首次使用将自动创建账号。',
  sendCode: '发送验证码',
  appleSignIn: '通过 Apple 登录',
  sessionExpired: '请重新登录。本机的所有内容都还在，包括尚未同步的更改。',
  code: {
    title: '请查收邮件',
    message: '请输入发送到 {{email}} 的 6 位验证码。',
    label: '验证码',
    hint: '10 分钟内有效。没收到？请查看垃圾邮件。',
    submit: '登录',
    resend: '重新发送验证码',
    resendIn: '{{seconds}} 秒后可重新发送',
    resent: '新的验证码已发送',
  },
  errors: {
    invalidEmail: '请输入有效的邮箱地址，如 name@example.org',
    incompleteCode: '请输入完整的 6 位数字',
    invalidCode: '验证码不正确，请查看最新的邮件后重试。',
    codeExpired: '验证码已过期，请重新发送。',
    tooManyAttempts: '错误次数过多，请重新发送验证码。',
    rateLimited: '请求过于频繁，请在 {{duration}}后重试。',
    mailUnavailable: '邮件发送失败。请检查地址，或稍后重试。',
    appleFailed: '无法通过 Apple 登录。请重试，或使用邮箱登录。',
    offline: '没有网络连接，请检查网络后重试。',
    unknown: '操作未成功，请稍后重试。',
  },
  appleAccount: '已通过 Apple 登录',
  signOut: {
    action: '退出登录',
    title: '要退出登录吗？',
    message: '再次登录后，你的库存和作品都还在。',
    unsentMessage_one:
      '有 {{count, number}} 项更改尚未同步。在你于本机重新登录之前，它们只保存在本机。',
    unsentMessage_other:
      '有 {{count, number}} 项更改尚未同步。在你于本机重新登录之前，它们只保存在本机。',
    unsavedMessage: '最近的更改既未同步，也未保存到本机。现在退出会丢失这些更改。',
  },
  deletion: {
    action: '删除账号',
    title: '要删除账号吗？',
    message:
      '你的库存、作品、图纸和照片将被永久删除。如需留存，请先导出数据。会员订阅需在应用商店另行取消。',
    confirm: '全部删除',
    done: '账号已删除',
  },
};
