import { useEffect } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { makeStyles } from '@/shared/theme'
import { Icon } from '../basics/Icon'
import { Text } from '../basics/Text'
import { Touchable } from '../basics/Touchable'
import { useAnnouncement } from '../basics/useAnnouncement'
import { useLargeText } from '../basics/useLargeText'
import { hideToast, useToastStore, type Toast } from './toast'

const READING_MS = 4000
const ACTING_MS = 10_000
/** Clears a pinned footer and the tab bar: Undo must never land under a finger meant for them. */
const LIFT = 144

const kindIcons = { success: 'check-circle', error: 'alert-circle', info: 'information' } as const

export function ToastHost() {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const toast = useToastStore(state => state.toast)

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(hideToast, toast.action || toast.kind === 'error' ? ACTING_MS : READING_MS)
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  return (
    <KeyboardStickyView
      pointerEvents='box-none'
      offset={{ opened: bottom }}
      style={[styles.place, { bottom: bottom + LIFT }]}
    >
      <ToastBar {...toast} />
    </KeyboardStickyView>
  )
}

function ToastBar({ message, kind = 'success', action }: Toast) {
  const styles = useStyles()
  const isLargeText = useLargeText()
  useAnnouncement(message)
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      style={[styles.bar, !isLargeText && styles.inRow, kind === 'error' && styles.failure]}
    >
      <View style={styles.words}>
        <Icon name={kindIcons[kind]} size={20} tone='onFill' />
        <Text variant='small' tone='onFill' numberOfLines={5}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={() => {
            hideToast()
            action.onPress()
          }}
          style={styles.action}
        >
          <Text variant='strong' tone='onFill' style={kind !== 'error' && styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius, shadows, sizes, spacing, tones }) => ({
  place: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, zIndex: 2 },
  bar: { borderRadius: radius.card, backgroundColor: colors.toast, boxShadow: shadows.floating },
  inRow: { flexDirection: 'row' },
  failure: { backgroundColor: tones.red.fill },
  words: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 14 },
  action: { alignItems: 'flex-end', justifyContent: 'center', minHeight: sizes.target, paddingHorizontal: spacing.md },
  actionLabel: { color: colors.toastAction },
}))
