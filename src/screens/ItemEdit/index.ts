export { ItemEditScreen } from './ItemEditScreen'
