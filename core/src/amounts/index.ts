export * from './exact'
export * from './units'
