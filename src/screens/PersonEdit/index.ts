export { PersonEditScreen } from './PersonEditScreen'
