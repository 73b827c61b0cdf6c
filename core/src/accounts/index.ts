export * from './address'
export * from './schema'
