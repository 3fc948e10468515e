export const account = {
  tagline: 'Beads, patterns and projects in one place.',
  emailLabel: 'Email address',
  emailHint: 'We email you a code. New here? This creates your account.',
  sendCode: 'Send a code',
  appleSignIn: 'Sign in with Apple',
  sessionExpired:
    'Please sign in again. Everything on this device is safe, including changes that have not synced.',
  code: {
    title: 'Check your email',
    message: 'Enter the 6-digit code that we sent to {{email}}.',
    label: 'Code',
    hint: 'It works for 10 minutes. No email? Look in your spam folder.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way',
  },
  errors: {
    invalidEmail: 'Enter an email address, like name@example.org',
    incompleteCode: 'Enter all 6 digits',
    invalidCode: 'That code is not right. Check the latest email and try again.',
    codeExpired: 'That code has expired. Send a new one.',
    tooManyAttempts: 'Too many wrong tries. Send a new code.',
    rateLimited: 'Too many requests. Try again in {{duration}}.',
    mailUnavailable: 'The email could not be sent. Check the address, or try again shortly.',
    appleFailed: 'Apple could not sign you in. Try again, or use your email address.',
    offline: 'No connection. Check your internet and try again.',
    unknown: 'That did not work. Try again in a moment.',
  },
  appleAccount: 'Signed in with Apple',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your stock and projects will be here when you sign in again.',
    unsentMessage_one:
      '{{count, number}} change has not synced. It stays on this device only, until you sign in here again.',
    unsentMessage_other:
      '{{count, number}} changes have not synced. They stay on this device only, until you sign in here again.',
    unsavedMessage:
      'Your latest changes are neither synced nor saved on this device. Signing out now loses them.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your stock, projects, patterns and photos will be deleted for good. Export your data first if you want a copy. A subscription must be cancelled separately, in your app store.',
    confirm: 'Delete everything',
    done: 'Your account has been deleted',
  },
};
