import type { ScreenGroup } from '../screen-group'

export const photoScreens: ScreenGroup = {}
