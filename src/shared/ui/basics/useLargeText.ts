import { useWindowDimensions } from 'react-native'

/** True when text is so large for the screen that things set side by side should be stacked. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < 290
}
