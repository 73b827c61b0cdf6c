export { MonographScreen } from './MonographScreen'
