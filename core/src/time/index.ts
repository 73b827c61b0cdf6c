export * from './calendar'
export * from './schemas'
export * from './zone'
