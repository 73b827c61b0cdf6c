import { StyleSheet, View, type ViewProps } from 'react-native'
import { useIsCovered } from './useOverlay'

interface CoverableProps extends ViewProps {
  /** Given by a sheet, which only a later overlay covers. */
  overlayId?: string
}

/** Fills its parent, and hides from VoiceOver and TalkBack while a sheet or dialog lies over it. */
export function Coverable({ overlayId, style, ...rest }: CoverableProps) {
  const isCovered = useIsCovered(overlayId)
  return (
    <View
      // If React Native flattened this view, opening a sheet would move the native screens to a new parent.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={[styles.whole, style]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({ whole: { flex: 1 } })
