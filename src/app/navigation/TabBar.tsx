import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { behindSignIn } from '@/features/sign-in'
import { CabinetScreen } from '@/screens/Cabinet'
import { HomeScreen } from '@/screens/Home'
import { MoreScreen } from '@/screens/More'
import { TodayScreen } from '@/screens/Today'
import { t as translate, useT } from '@/shared/i18n'
import type { TabRoutes } from '@/shared/navigation'
import { useTheme } from '@/shared/theme'
import { Icon, type IconName, Logo, Row, Text } from '@/shared/ui'

const Tab = createBottomTabNavigator<TabRoutes>()
const BAR_HEIGHT = 58

const iconPair =
  (chosen: IconName, idle: IconName): BottomTabNavigationOptions['tabBarIcon'] =>
  ({ focused, color }) => <Icon name={focused ? chosen : idle} color={color} size={26} />

const homeIcon = iconPair('home-variant', 'home-variant-outline')
const todayIcon = iconPair('calendar-check', 'calendar-check-outline')
const cabinetIcon = iconPair('medical-bag', 'first-aid-kit')
const moreIcon = iconPair('dots-horizontal-circle', 'dots-horizontal-circle-outline')

const brand = () => (
  <Row>
    <Logo size={30} />
    <Text role='heading' variant='heading' allowFontScaling={false}>
      {translate('common.appName')}
    </Text>
  </Row>
)

export function TabBar() {
  const t = useT()
  const { colors, typography } = useTheme()
  const { bottom } = useSafeAreaInsets()
  return (
    <Tab.Navigator
      screenOptions={{
        headerTitleStyle: typography.heading,
        headerTitleAllowFontScaling: false,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        tabBarInactiveTintColor: colors.secondary,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen
        name='Home'
        component={HomeScreen}
        options={{ title: t('home.tabs.home'), headerTitle: brand, tabBarIcon: homeIcon }}
      />
      <Tab.Screen
        name='Today'
        component={TodayScreen}
        options={{ title: t('home.tabs.today'), tabBarIcon: todayIcon }}
      />
      <Tab.Screen
        name='Cabinet'
        component={CabinetScreen}
        layout={behindSignIn}
        options={{ title: t('cabinet.title'), tabBarIcon: cabinetIcon }}
      />
      <Tab.Screen name='More' component={MoreScreen} options={{ title: t('home.tabs.more'), tabBarIcon: moreIcon }} />
    </Tab.Navigator>
  )
}
