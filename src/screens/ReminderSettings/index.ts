export { ReminderSettingsScreen } from './ReminderSettingsScreen'
