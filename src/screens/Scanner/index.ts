export { ScannerScreen } from './ScannerScreen'
