export * from './quote'
export * from './schema'
export * from './states'
