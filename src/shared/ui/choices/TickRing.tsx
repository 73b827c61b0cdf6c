import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { playHaptic } from '@/shared/haptics'
import { radius, useTheme } from '@/shared/theme'
import { Icon } from '../basics/Icon'
import { Touchable } from '../basics/Touchable'
import { useTransitionTo } from '../basics/useTransitionTo'

const TARGET = 48
const RING = 36
const TONES = { pending: 'grey', due: 'green', missed: 'red', skipped: 'grey', taken: 'green' } as const

interface TickRingProps {
  state: keyof typeof TONES
  /** What a press does, with the medicine's name. The row beside the ring says the state in words. */
  label: string
  /** Without it the ring only shows the state. */
  onPress?: () => void
}

/** Only a taken dose has a tick, so that one still to be taken never looks done. */
export function TickRing({ state, label, onPress }: TickRingProps) {
  const { colors, tones } = useTheme()
  const { text, tint } = tones[TONES[state]]
  const ticked = useTransitionTo(Number(state === 'taken'))
  const growth = useAnimatedStyle(() => ({ opacity: ticked.get(), transform: [{ scale: 0.5 + ticked.get() / 2 }] }))

  const ring = (
    <>
      <View
        style={[
          styles.ring,
          styles.outline,
          { borderColor: text, backgroundColor: state === 'pending' ? colors.clear : tint },
        ]}
      >
        {state === 'skipped' && <Icon name='minus' size={20} tone='grey' />}
      </View>
      <Animated.View style={[styles.ring, { backgroundColor: tones.green.fill }, growth]}>
        <Icon name='check-bold' size={20} tone='onFill' />
      </Animated.View>
    </>
  )
  if (!onPress) return <View style={styles.target}>{ring}</View>

  function handlePress() {
    playHaptic('tick')
    onPress?.()
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} style={styles.target}>
      {ring}
    </Touchable>
  )
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const
const styles = StyleSheet.create({
  target: { ...centred, width: TARGET, height: TARGET },
  ring: { ...centred, position: 'absolute', width: RING, height: RING, borderRadius: radius.round },
  outline: { borderWidth: 2 },
})
