import { SettingsScreen } from '@/screens/Settings'
import { SignInScreen } from '@/screens/SignIn'
import type { ScreenGroup } from '../screen-group'

export const accountScreens: ScreenGroup = {
  SignIn: { component: SignInScreen, title: 'account.title' },
  Settings: { component: SettingsScreen, title: 'settings.title' },
}
