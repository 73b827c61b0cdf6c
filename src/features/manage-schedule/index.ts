export * from './ui/ItemSchedules'
export * from './ui/QuickSetUpForm'
export * from './ui/ScheduleForm'
export * from './ui/SparePackOffers'
