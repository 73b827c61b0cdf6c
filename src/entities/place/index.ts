export * from './model/use-places'
