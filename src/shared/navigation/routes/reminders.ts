export type ReminderRoutes = {
  ReminderSettings: undefined
  People: undefined
}
