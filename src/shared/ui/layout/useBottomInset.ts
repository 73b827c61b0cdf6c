import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The room that the home bar takes from this screen. A tab bar already clears it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets()
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0
}
