export * from './model/watch'
export * from './ui/RecallAlerts'
export * from './ui/WatchStatus'
