export type ReminderRoutes = {
  ReminderSettings: undefined
  People: undefined
  PersonEdit: { personId?: string } | undefined
}
