export const account = {
  title: 'Sign-in',
  heading: 'Sign in to Sklyanka',
  why: 'Your cabinet, schedules, prescriptions and orders are kept in your account. No password: we send a code.',
  lapsed: 'Please sign in again. Your records and reminders are still on this phone.',
  another: {
    question: 'Sign in to another account?',
    consequence:
      'The records on this phone belong to {{address}}. In another account they are hidden and their reminders stop, until you sign in to that one again.',
    confirm: 'Switch account',
  },
  channel: 'Where to send the code',
  email: {
    name: 'E-mail',
    label: 'E-mail address',
    invalid: 'Enter an address such as name@example.ru',
    change: 'Use another address',
  },
  phone: {
    name: 'Phone',
    label: 'Phone number',
    invalid: 'Enter the whole number, such as +7 900 000-00-00',
    change: 'Use another number',
  },
  getCode: 'Get a code',
  enterCode: 'Enter the code',
  codeSent: 'We sent six digits to {{address}}. They work for 10 minutes.',
  code: 'Code',
  wrongCode: 'Wrong or expired code. Check the digits or ask for a new one.',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'New code in {{seconds}} s',
  problems: {
    unreachable: 'The server cannot be reached. Check your connection and try again.',
    delivery_failed: 'The code could not be sent. Check the address and try again.',
    channel_unavailable: 'This way of signing in is not available. Choose the other one.',
    too_many_requests: 'Too many attempts. Wait 10 minutes and try again.',
  },
}
