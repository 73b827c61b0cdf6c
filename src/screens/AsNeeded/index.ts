export { AsNeededScreen } from './AsNeededScreen'
