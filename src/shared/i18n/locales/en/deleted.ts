export const deleted = {
  title: 'Recently deleted',
  hint: 'Medicines, schedules, prescriptions and other records can be restored for {{days}} days after they are deleted.',
  empty: 'No deleted records',
  with: 'Comes back with {{belongings}}.',
  daysLeft_one: 'Kept for {{count}} more day.',
  daysLeft_other: 'Kept for {{count}} more days.',
  restore: 'Restore',
  restoreNamed: 'Restore {{name}}',
  restored: 'Restored',
  hasKeptEdit: 'Has changes from another phone',
  keptEdit: {
    title: 'Restore {{name}}?',
    message: 'It was deleted on one phone and changed on another. The changes are kept.',
    leave: 'Leave deleted',
  },
  meanwhile: 'This record has been deleted. Saving brings it back with your changes.',
  inFile: {
    title: 'The file holds deleted records',
    message: 'They were deleted in this account. Restore the ones that you need.',
    paused: 'The schedule comes back paused.',
    more: 'Show more',
  },
}
