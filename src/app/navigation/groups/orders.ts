import type { ScreenGroup } from '../screen-group'

export const orderScreens: ScreenGroup = {}
