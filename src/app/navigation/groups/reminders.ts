import type { ScreenGroup } from '../screen-group'

export const reminderScreens: ScreenGroup = {}
