export * from './model/useIsLoaded'
export * from './ui/NotLoadedAlert'
export * from './ui/WhenLoaded'
