import { useEffect } from 'react'
import type { ViewProps } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { TRANSITION } from './useTransitionTo'

const RISE = 8

/** Fades its content in when it is first drawn. */
export function Appear({ style, ...rest }: ViewProps) {
  const shown = useSharedValue(0)
  useEffect(() => shown.set(withTiming(1, TRANSITION)), [shown])
  const entrance = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: RISE * (1 - shown.get()) }],
  }))
  return <Animated.View style={[style, entrance]} {...rest} />
}
