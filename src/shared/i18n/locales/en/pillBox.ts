export const pillBox = {
  title: 'Pill box',
  firstDay: 'The week starts',
  progress: '{{done}} of {{total}} laid out',
  total: '{{amount}} for the week',
  forTheWeek: 'For the week',
  tick: 'Laid out: {{name}}',
  untick: 'Not laid out yet: {{name}}',
  outside: 'Not in the box',
  goodUntil: 'This pack is good only until {{day}}',
  short: 'Not enough in this pack: {{amount}} left',
  warned: 'The regulator has warned of this batch. See the app',
  print: 'Print or share',
  failed: 'Could not make the file. Check that the phone has free space and try again.',
  empty: {
    title: '{{name}}: nothing is scheduled for these seven days',
    hint: 'The week’s grid is made from the schedules.',
  },
}
