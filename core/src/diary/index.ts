export * from './chart'
export * from './reading-form'
export * from './reminders'
export * from './timeline'
