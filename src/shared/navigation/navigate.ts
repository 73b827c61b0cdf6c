import { CommonActions, createNavigationContainerRef } from '@react-navigation/native'
import type { Routes, TabRoutes } from './routes'

/** Every screen, the tabs included. */
export type Destinations = Routes & TabRoutes

const TABS: readonly string[] = ['Home', 'Today', 'More'] satisfies (keyof TabRoutes)[]

export const navigationRef = createNavigationContainerRef<Routes>()
let waiting: CommonActions.Action | undefined

/** Works outside React, and before the screens are up, as when a notification starts the app. */
export function navigate<Name extends keyof Destinations>(name: Name, params?: Destinations[Name]) {
  waiting = TABS.includes(name)
    ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
    : CommonActions.navigate(name, params, { pop: name === 'Tabs' })
  resumeNavigation()
}

export function resumeNavigation() {
  if (!waiting || !navigationRef.isReady()) return
  navigationRef.dispatch(waiting)
  waiting = undefined
}
