export * from './ui/RecentMedicines'
export * from './ui/RepeatChip'
