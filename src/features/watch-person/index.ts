export { CareAlertForm } from './ui/CareAlertForm'
export { CareAlertRows } from './ui/CareAlertRows'
export { UnconfirmedAlerts } from './ui/UnconfirmedAlerts'
export { Watchers } from './ui/Watchers'
