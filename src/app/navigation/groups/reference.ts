import type { ScreenGroup } from '../screen-group'

export const referenceScreens: ScreenGroup = {}
