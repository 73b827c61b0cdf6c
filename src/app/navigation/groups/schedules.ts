import type { ScreenGroup } from '../screen-group'

export const scheduleScreens: ScreenGroup = {}
