import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useT } from '@/shared/i18n'
import { makeStyles, spacing } from '@/shared/theme'
import { Button } from '../basics/Button'
import { Text } from '../basics/Text'
import { useAnnouncement } from '../basics/useAnnouncement'
import { useLargeText } from '../basics/useLargeText'
import { Stack } from '../layout/Stack'
import { useQuestions, type OpenQuestion } from './dialog'
import { useOverlay } from './useOverlay'

export function DialogHost() {
  const question = useQuestions(state => state.waiting[0])
  return question ? <Dialog {...question} /> : null
}

// Not a Modal: while one is closing, iOS refuses to present the picker or share sheet that an answer may open.
function Dialog({ title, message, choices, cancelLabel, answer }: OpenQuestion) {
  const t = useT()
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const isLargeText = useLargeText()
  const handleCancel = () => answer()
  useOverlay(handleCancel)
  useAnnouncement(title)
  return (
    <View
      role='alertdialog'
      aria-modal
      aria-label={title}
      onAccessibilityEscape={handleCancel}
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        { paddingTop: top + spacing.md, paddingBottom: bottom + spacing.md },
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={handleCancel} style={StyleSheet.absoluteFill} />
      <View style={[styles.dialog, isLargeText && styles.wide]}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps='handled'
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={styles.words}
        >
          <Text role='heading' variant='heading'>
            {title}
          </Text>
          {message ? (
            <Text variant={isLargeText ? 'small' : 'body'} tone='secondary'>
              {message}
            </Text>
          ) : null}
          {/* They scroll with the words, so that nobody answers a warning of which they saw only the start. */}
          <Stack gap='sm' style={styles.answers}>
            {choices.map(({ value, label, destructive, risky }, index) => (
              <Button
                key={value}
                label={label}
                variant={index === 0 ? 'filled' : 'outlined'}
                tone={destructive ? 'red' : risky ? 'amber' : 'green'}
                onPress={() => answer(index)}
              />
            ))}
            <Button variant='text' tone='grey' label={cancelLabel ?? t('common.cancel')} onPress={handleCancel} />
          </Stack>
        </ScrollView>
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius, shadows }) => ({
  scrim: {
    zIndex: 3,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.hero,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  wide: { maxWidth: '100%', padding: 12, paddingBottom: spacing.xs },
  answers: { paddingTop: spacing.md },
  words: { gap: spacing.sm },
}))
