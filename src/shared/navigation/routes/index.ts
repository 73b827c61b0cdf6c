import type { NavigatorScreenParams } from '@react-navigation/native'
import type { AccountRoutes } from './account'
import type { CabinetRoutes } from './cabinet'
import type { HistoryRoutes } from './history'
import type { OrderRoutes } from './orders'
import type { PharmacyRoutes } from './pharmacy'
import type { PhotoRoutes } from './photos'
import type { ReferenceRoutes } from './reference'
import type { ReminderRoutes } from './reminders'
import type { ScheduleRoutes, TodayParams } from './schedules'
import type { SyncRoutes } from './sync'

export type TabRoutes = { Home: undefined; Today: TodayParams; More: undefined }

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  CabinetRoutes &
  HistoryRoutes &
  OrderRoutes &
  PharmacyRoutes &
  PhotoRoutes &
  ReferenceRoutes &
  ReminderRoutes &
  ScheduleRoutes &
  SyncRoutes

export type RouteName = keyof Routes
