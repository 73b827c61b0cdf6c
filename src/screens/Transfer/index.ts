export { TransferScreen } from './TransferScreen'
