export * from './classify'
export * from './dispensing'
export * from './schema'
