export { CareAlertScreen } from './CareAlertScreen'
