export { chooseCity, getCity, startCityKeeping, useCity } from './model/city'
export * from './model/whereabouts'
export * from './ui/CityGate'
export * from './ui/CityRow'
