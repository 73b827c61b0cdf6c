import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ForEditors } from '@/entities/household'
import { HouseholdBar } from '@/features/share-household'
import { behindSignIn } from '@/features/sign-in'
import { CabinetScreen } from '@/screens/Cabinet'
import { HomeScreen } from '@/screens/Home'
import { MoreScreen } from '@/screens/More'
import { TodayScreen } from '@/screens/Today'
import { t as translate, useT } from '@/shared/i18n'
import { navigate, type TabRoutes } from '@/shared/navigation'
import { useCanEdit } from '@/shared/records'
import { useTheme } from '@/shared/theme'
import { Icon, type IconName, Logo, Row, Text } from '@/shared/ui'
import { CreateButton } from './CreateButton'

const Tab = createBottomTabNavigator<TabRoutes>()
const BAR_HEIGHT = 58
const ROOM_BESIDE_CENTRE = 30

const ICONS: Record<keyof TabRoutes, { chosen: IconName; idle: IconName }> = {
  Home: { chosen: 'home-variant', idle: 'home-variant-outline' },
  Today: { chosen: 'calendar-check', idle: 'calendar-check-outline' },
  Cabinet: { chosen: 'briefcase-plus', idle: 'first-aid-kit' },
  More: { chosen: 'dots-horizontal-circle', idle: 'dots-horizontal-circle-outline' },
}

const iconOf =
  (tab: keyof TabRoutes): BottomTabNavigationOptions['tabBarIcon'] =>
  ({ focused, color }) => <Icon name={ICONS[tab][focused ? 'chosen' : 'idle']} color={color} size={26} />

const brand = () => (
  <Row>
    <Logo size={30} />
    <Text role='heading' variant='heading' allowFontScaling={false}>
      {translate('common.appName')}
    </Text>
  </Row>
)

/** The create button sits between the tabs, where it can cover no text. */
function barWithCreateButton(props: BottomTabBarProps) {
  const route = props.state.routes[props.state.index]
  const params: TabRoutes['Cabinet'] = route?.params
  return (
    <>
      <HouseholdBar onSwitched={() => navigate(route?.name as keyof TabRoutes)} />
      <View>
        <BottomTabBar {...props} />
        <View style={styles.centre}>
          <ForEditors>
            <CreateButton placeId={params?.placeId} />
          </ForEditors>
        </View>
      </View>
    </>
  )
}

export function TabBar() {
  const t = useT()
  const { colors, typography } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const room = useCanEdit() ? ROOM_BESIDE_CENTRE : 0
  return (
    <Tab.Navigator
      tabBar={barWithCreateButton}
      screenOptions={({ route }) => ({
        tabBarIcon: iconOf(route.name),
        headerTitleStyle: typography.heading,
        headerTitleAllowFontScaling: false,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        tabBarInactiveTintColor: colors.secondary,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      })}
    >
      <Tab.Screen name='Home' component={HomeScreen} options={{ title: t('home.tabs.home'), headerTitle: brand }} />
      <Tab.Screen
        name='Today'
        component={TodayScreen}
        layout={behindSignIn('doses')}
        options={{ title: t('home.tabs.today'), tabBarItemStyle: { marginRight: room } }}
      />
      <Tab.Screen
        name='Cabinet'
        component={CabinetScreen}
        layout={behindSignIn('cabinet')}
        options={{ title: t('cabinet.title'), tabBarItemStyle: { marginLeft: room } }}
      />
      <Tab.Screen name='More' component={MoreScreen} options={{ title: t('home.tabs.more') }} />
    </Tab.Navigator>
  )
}

const styles = StyleSheet.create({ centre: { position: 'absolute', top: 5, alignSelf: 'center', zIndex: 1 } })
