import type { ScreenGroup } from '../screen-group'

export const historyScreens: ScreenGroup = {}
