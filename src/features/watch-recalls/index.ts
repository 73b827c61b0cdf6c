export * from './model/watch'
export * from './ui/RecallAlerts'
export * from './ui/WatchStatus'
export { RecallsElsewhere } from './ui/RecallsElsewhere'
