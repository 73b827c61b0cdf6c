import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'
import type { RouteName, Routes, TabRoutes } from './routes'

export * from './navigate'
export type { RouteName, Routes, TabRoutes }
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>
export type TabProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>()
