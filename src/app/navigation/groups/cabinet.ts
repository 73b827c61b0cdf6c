import type { ScreenGroup } from '../screen-group'

export const cabinetScreens: ScreenGroup = {}
