export { pendingChecks } from './model/answer'
export * from './model/ask'
export * from './model/useLiveCheck'
export * from './ui/VerdictCard'
