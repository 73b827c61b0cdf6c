export { doubleDoseWatch } from './model/double-doses'
export { DoubleDoseAlerts } from './ui/DoubleDoseAlerts'
