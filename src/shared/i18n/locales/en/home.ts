export const home = {
  tabs: { home: 'Home', today: 'Today', more: 'More' },
  startFailed: {
    title: 'Your data could not be opened',
    hint: 'Nothing has been deleted. Free some space on the phone and try again.',
  },
}
