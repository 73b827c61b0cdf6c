import type { ScreenGroup } from '../screen-group'

export const accountScreens: ScreenGroup = {}
