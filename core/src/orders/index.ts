export * from './hand-over'
export * from './quote'
export * from './schema'
export * from './states'
