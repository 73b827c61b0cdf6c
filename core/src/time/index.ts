export * from './calendar'
export * from './read-day'
export * from './schemas'
export * from './zone'
