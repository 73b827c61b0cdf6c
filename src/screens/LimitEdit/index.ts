export * from './LimitEditScreen'
