export * from './purchases'
