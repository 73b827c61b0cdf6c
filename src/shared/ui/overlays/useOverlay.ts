import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Keyboard, Platform } from 'react-native'
import { create } from 'zustand'

const useOverlayCount = create(() => 0)

/** True while a sheet or dialog lies over the screen. */
export const useIsCovered = () => useOverlayCount(count => count > 0)

/** For as long as the caller is mounted, it covers the screen and takes Android's Back button. */
export function useOverlay(onBack: () => void) {
  const handleBack = useEffectEvent(() => {
    onBack()
    return true
  })

  useEffect(() => {
    Keyboard.dismiss()
    useOverlayCount.setState(count => count + 1)
    const listener =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', () => handleBack()) : undefined
    return () => {
      listener?.remove()
      useOverlayCount.setState(count => count - 1)
    }
  }, [])
}
