export * from './api/registry'
export * from './model/known-verdicts'
