import { ReduceMotion, useDerivedValue, withTiming } from 'react-native-reanimated'

export const TRANSITION_MS = 200
export const TRANSITION = { duration: TRANSITION_MS, reduceMotion: ReduceMotion.System }

/** Follows `target` with a short transition, or at once where the phone asks for reduced motion. */
export const useTransitionTo = (target: number) => useDerivedValue(() => withTiming(target, TRANSITION))
