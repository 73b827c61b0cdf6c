import type { ScreenGroup } from '../screen-group'

export const pharmacyScreens: ScreenGroup = {}
