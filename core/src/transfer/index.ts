export * from './manifest'
export * from './plan-import'
export * from './restore'
