export * from './ui/LimitForm'
