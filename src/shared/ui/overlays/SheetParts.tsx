// The library's own parts announce themselves in English. These stay silent beside our Close button.
import { useBottomSheet, type BottomSheetBackdropProps, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import { Pressable, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { makeStyles } from '@/shared/theme'

export function Backdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const styles = useStyles()
  const { close } = useBottomSheet()
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.value + 1) }))
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => close()} style={styles.scrim} />
    </Animated.View>
  )
}

export function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />
}

export function Handle() {
  return <View style={useStyles().handle} />
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.fieldBorder,
  },
}))
