export * from './model/usePlaces'
