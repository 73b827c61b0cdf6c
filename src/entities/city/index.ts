export { chooseCity, cityKeeping, getCity, useCity } from './model/city'
export * from './model/whereabouts'
export * from './ui/CityGate'
export * from './ui/CityRow'
