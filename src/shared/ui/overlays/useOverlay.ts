import { useEffect, useEffectEvent, useId } from 'react'
import { BackHandler, Keyboard, Platform } from 'react-native'
import { create } from 'zustand'

const useOverlays = create<{ ids: string[] }>(() => ({ ids: [] }))

/** True while a sheet or dialog lies over the screen, or over the given overlay. */
export const useIsCovered = (overlayId?: string) => useOverlays(({ ids }) => ids.length > 0 && ids.at(-1) !== overlayId)

/** For as long as the caller is mounted, it covers the screen and takes Android's Back button. Gives its id. */
export function useOverlay(onBack: () => void) {
  const id = useId()
  const handleBack = useEffectEvent(() => {
    onBack()
    return true
  })

  useEffect(() => {
    Keyboard.dismiss()
    useOverlays.setState(({ ids }) => ({ ids: [...ids, id] }))
    const listener =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', () => handleBack()) : undefined
    return () => {
      listener?.remove()
      useOverlays.setState(({ ids }) => ({ ids: ids.filter(other => other !== id) }))
    }
  }, [id])
  return id
}
