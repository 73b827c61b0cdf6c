export const settings = {
  title: 'Settings',
  notifications: 'Notifications',
  expiryWarning: 'Expiry warning',
  daysAhead_one: '{{count}} day ahead',
  daysAhead_other: '{{count}} days ahead',
  language: 'Language',
  languages: { system: 'As on the phone', ru: 'Русский', en: 'English' },
  theme: 'Theme',
  themes: { system: 'As on the phone', light: 'Light', dark: 'Dark' },
  account: 'Account',
  signOut: {
    title: 'Sign out',
    hint: 'Your records stay in the account',
    sending: 'Sending your latest changes…',
    question: 'Sign out?',
    consequence:
      'Reminders will stop on this phone, and your records and photos will be cleared from it. They stay in your account.',
    unsent_one: '{{count}} change has not reached your account and will be lost. Reminders will stop on this phone.',
    unsent_other:
      '{{count}} changes have not reached your account and will be lost. Reminders will stop on this phone.',
    anyway: 'Sign out anyway',
  },
  deleteAccount: {
    title: 'Delete account',
    hint: 'With all records and photos',
    question: 'Delete your account?',
    consequence:
      'Your cabinet, schedules, history, prescriptions and photos will be deleted from the server and from all your phones. Reminders stop and open reservations are cancelled. This cannot be undone.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted',
    failed: 'The server did not confirm the deletion. Check your connection and try again.',
  },
}
