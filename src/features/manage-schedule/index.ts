export * from './ui/ItemSchedules'
export { SparePackOffers } from './ui/SparePackOffer'
export * from './ui/ScheduleForm'
