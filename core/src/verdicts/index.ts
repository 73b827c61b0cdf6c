export * from './batch'
export * from './schema'
