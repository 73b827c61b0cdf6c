export const firstRun = {
  skip: 'Skip',
  next: 'Next',
  start: 'Get started',
  position: 'Page {{page}} of {{total}}',
  check: {
    title: 'Check any pack',
    text: 'Scan its code to learn whether the regulator approved or recalled the batch. Packs in your cabinet are rechecked automatically.',
  },
  remind: {
    title: 'Take every dose on time',
    text: 'Reminders for the whole household work without internet. Sklyanka counts what is left and watches expiry dates.',
  },
  reserve: {
    title: 'Reserve at a pharmacy',
    text: 'Compare prices in Moscow, reserve, and pay when you collect. What you buy appears in your cabinet by itself.',
  },
}
