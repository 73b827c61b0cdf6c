export * from './manifest'
export * from './plan-import'
