export { ScanSummaryScreen } from './ScanSummaryScreen'
