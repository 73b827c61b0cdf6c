import { PeopleScreen } from '@/screens/People'
import { PersonEditScreen } from '@/screens/PersonEdit'
import { ReminderSettingsScreen } from '@/screens/ReminderSettings'
import type { ScreenGroup } from '../screen-group'

export const reminderScreens: ScreenGroup = {
  ReminderSettings: { component: ReminderSettingsScreen, title: 'reminders.screen.title' },
  People: { component: PeopleScreen, title: 'people.title', needsAccount: true },
  PersonEdit: { component: PersonEditScreen, title: 'people.editTitle', needsAccount: true },
}
