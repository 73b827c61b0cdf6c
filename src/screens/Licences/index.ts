export { LicencesScreen } from './LicencesScreen'
