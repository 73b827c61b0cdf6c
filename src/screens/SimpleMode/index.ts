export { SimpleModeScreen } from './SimpleModeScreen'
