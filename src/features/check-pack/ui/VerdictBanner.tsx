import { ActivityIndicator, StyleSheet } from 'react-native'
import { spacing, type Tone, useTheme } from '@/shared/theme'
import { Gradient, Icon, type IconName, Stack, Text, useAnnouncement } from '@/shared/ui'

interface VerdictBannerProps {
  tone: Tone
  /** Without one, the banner shows that the answer is on its way. */
  icon?: IconName
  title: string
  text: string | undefined
  /** Under another banner, which matters more. */
  minor?: boolean
  reason?: string
}

export function VerdictBanner({ tone, icon, title, text, minor, reason }: VerdictBannerProps) {
  const { colors } = useTheme()
  useAnnouncement(title)
  return (
    <Gradient tone={tone} role='region' aria-label={title} style={[styles.banner, minor && styles.minor]}>
      <Stack gap='xs' align='center'>
        {icon ? (
          !minor && <Icon name={icon} size={52} tone='onFill' />
        ) : (
          <ActivityIndicator aria-hidden size='large' color={colors.onFill} style={styles.spinner} />
        )}
        <Text role='heading' variant={minor ? 'heading' : 'title'} tone='onFill' centered maxFontSizeMultiplier={1.25}>
          {title}
        </Text>
        {text ? (
          <Text variant={minor ? 'small' : 'strong'} tone='onFill' centered maxFontSizeMultiplier={1.5}>
            {text}
          </Text>
        ) : null}
        {reason ? (
          <Text tone='onFill' centered maxFontSizeMultiplier={1.5}>
            {reason}
          </Text>
        ) : null}
      </Stack>
    </Gradient>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: 20 },
  minor: { paddingVertical: 12 },
  spinner: { height: 52 },
})
