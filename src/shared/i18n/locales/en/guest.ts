export const guest = {
  how: 'Free, with no password: we send a code.',
  cabinet: {
    title: 'Every medicine at home, looked after',
    first: 'Hear if a batch is recalled',
    second: 'Get a warning before a pack expires',
    third: 'Always know how much is left',
  },
  doses: {
    title: 'Never lose track of a dose',
    first: 'Reminders come even offline',
    second: 'Tick a dose, and the stock follows',
    third: 'A schedule for everyone at home',
  },
  history: {
    title: 'The whole treatment at a glance',
    first: 'A calendar of taken and missed doses',
    second: 'Statistics for each medicine',
    third: 'A PDF report for the doctor',
  },
  people: {
    title: 'Look after the whole family',
    first: 'Each has their own schedules and prescriptions',
    second: 'See whose dose is due',
    third: 'A doctor’s report for each person',
  },
  prescriptions: {
    title: 'Prescriptions always with you',
    first: 'Their photos, with your note',
    second: 'See how long each is valid',
    third: 'They open even offline',
  },
  purchases: {
    title: 'Buy before it runs out',
    first: 'See what is running low',
    second: 'Learn how many packs you need',
    third: 'Reserve the whole list at Moscow pharmacies',
  },
  orders: {
    title: 'Reserve at Moscow pharmacies',
    first: 'Get the cheapest or the nearest basket',
    second: 'Pay at the pharmacy when you collect',
    third: 'What you buy appears in your cabinet',
  },
  data: {
    title: 'Your records stay safe',
    first: 'The same on all your phones',
    second: 'At hand even offline',
    third: 'Export them to one file at any time',
  },
}
