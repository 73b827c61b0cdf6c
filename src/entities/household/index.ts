export * from './model/useIsLoaded'
export * from './ui/NotLoadedAlert'
export * from './ui/WhenLoaded'
export { useSyncProblem } from './model/useSyncProblem'
