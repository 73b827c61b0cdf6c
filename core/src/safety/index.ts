export * from './forecast'
export * from './ingredients'
export * from './overlap'
export * from './spare-pack'
