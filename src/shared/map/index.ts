export { PinMap } from './PinMap'
export type { MapPin } from './pins'
export { readMetroStations } from './stations'
