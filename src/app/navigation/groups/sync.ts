import type { ScreenGroup } from '../screen-group'

export const syncScreens: ScreenGroup = {}
