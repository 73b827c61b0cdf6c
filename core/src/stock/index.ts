export * from './stock'
