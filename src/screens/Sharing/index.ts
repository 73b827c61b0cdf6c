export { SharingScreen } from './SharingScreen'
