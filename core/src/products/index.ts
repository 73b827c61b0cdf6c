export * from './gtin'
export * from './schema'
