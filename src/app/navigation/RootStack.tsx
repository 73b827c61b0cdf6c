import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { type ReactElement, useEffect } from 'react'
import { ScreenForEditors } from '@/entities/household'
import { behindSignIn, type LockedArea } from '@/features/sign-in'
import { useT } from '@/shared/i18n'
import { navigate, type RouteName, type Routes } from '@/shared/navigation'
import { useLoginLapsed, useShouldAskConsent } from '@/shared/session'
import { typography } from '@/shared/theme'
import { MainScreen } from './MainScreen'
import { type ScreenEntry, stackScreens } from './screens'

const Stack = createNativeStackNavigator<Routes>()
const entries = Object.entries(stackScreens) as [RouteName, ScreenEntry<RouteName>][]
const { fontSize, fontWeight } = typography.heading

const FORMS: RouteName[] = [
  'AsNeeded',
  'BringRecords',
  'LimitEdit',
  'PersonEdit',
  'PrescriptionEdit',
  'QuickSetUp',
  'ReadingEdit',
  'ReadingReminderEdit',
  'ScheduleEditor',
]

const layoutOf =
  (name: RouteName, area: LockedArea) =>
  ({ children }: { children: ReactElement }) =>
    behindSignIn(area)({ children: FORMS.includes(name) ? <ScreenForEditors>{children}</ScreenForEditors> : children })

export function RootStack() {
  const t = useT()
  const isLapsed = useLoginLapsed()
  const shouldAskConsent = useShouldAskConsent()
  useEffect(() => {
    if (isLapsed || shouldAskConsent) navigate('SignIn')
  }, [isLapsed, shouldAskConsent])

  return (
    <Stack.Navigator
      screenOptions={{ headerTitleStyle: { fontSize, fontWeight }, headerBackButtonDisplayMode: 'minimal' }}
    >
      <Stack.Screen name='Tabs' component={MainScreen} options={{ headerShown: false, title: t('common.appName') }} />
      {entries.map(([name, { component, title, needsAccount, options }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          layout={needsAccount && layoutOf(name, needsAccount)}
          options={{ title: t(title), ...options }}
        />
      ))}
    </Stack.Navigator>
  )
}
