export const simple = {
  title: 'Simple mode',
  hint: 'One person’s doses, very large, with one button',
  enter: {
    whose: 'Whose doses to show',
    question: 'Turn on the simple mode?',
    message: 'This phone will show only what to take now, and one button. Reminders still come.',
    viewer:
      'This phone will show only what to take now. There will be no button, since you can only view this household.',
    confirm: 'Turn on',
  },
  leave: {
    label: 'Leave the simple mode',
    how: 'To return to the full app, hold the lock for 2 seconds.',
    question: 'Return to the full app?',
    confirm: 'Return',
    stay: 'Stay here',
  },
  soon: 'Due soon',
  unmarked: 'Not marked',
  nothingNow: 'Nothing to take now',
  recorded: 'Recorded',
  planned: 'Planned: {{amount}}',
  takenAnyway: 'I took it anyway',
  undo: { label: 'Pressed by mistake', question: 'Not taken yet?', confirm: 'Remove the mark', keep: 'Keep the mark' },
}
