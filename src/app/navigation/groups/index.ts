import type { ScreenGroup } from '../screen-group'
import { accountScreens } from './account'
import { cabinetScreens } from './cabinet'
import { historyScreens } from './history'
import { orderScreens } from './orders'
import { pharmacyScreens } from './pharmacy'
import { photoScreens } from './photos'
import { referenceScreens } from './reference'
import { reminderScreens } from './reminders'
import { scheduleScreens } from './schedules'
import { syncScreens } from './sync'

export const stackScreens: ScreenGroup = {
  ...accountScreens,
  ...cabinetScreens,
  ...historyScreens,
  ...orderScreens,
  ...pharmacyScreens,
  ...photoScreens,
  ...referenceScreens,
  ...reminderScreens,
  ...scheduleScreens,
  ...syncScreens,
}
