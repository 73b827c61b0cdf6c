import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native'
import { isEqual } from 'es-toolkit'
import type { Routes, TabRoutes } from './routes'

/** Every screen, the tabs included. */
export type Destinations = Routes & TabRoutes

const TABS: readonly string[] = ['Home', 'Today', 'Cabinet', 'More'] satisfies (keyof TabRoutes)[]

export const navigationRef = createNavigationContainerRef<Routes>()
let waiting: [name: string, params?: object] | undefined

function actionFor(name: string, params?: object) {
  // A tab stays mounted. A new params object tells it that it was opened again.
  if (TABS.includes(name)) return CommonActions.navigate('Tabs', { screen: name, params: { ...params } }, { pop: true })
  const shown = navigationRef.getCurrentRoute()
  // Handing new params to the form on top would throw away what is typed in it.
  if (shown?.name === name && !isEqual(shown.params, params)) return StackActions.push(name, params)
  return CommonActions.navigate(name, params, { pop: name === 'Tabs' })
}

/** Works outside React, and before the screens are up, as when a notification starts the app. */
export function navigate<Name extends keyof Destinations>(name: Name, params?: Destinations[Name]) {
  waiting = [name, params]
  resumeNavigation()
}

export function resumeNavigation() {
  if (!waiting || !navigationRef.isReady()) return
  navigationRef.dispatch(actionFor(...waiting))
  waiting = undefined
}
