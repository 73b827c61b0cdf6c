export * from './as-needed'
export * from './limit-form'
export * from './limits'
