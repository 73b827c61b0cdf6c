import { type CheckResult, headlineOf, isSerious } from '@sklyanka/core'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useFormat, useT } from '@/shared/i18n'
import { spacing, type Tone, useTheme } from '@/shared/theme'
import { Gradient, Icon, type IconName, Stack, Text, useAnnouncement } from '@/shared/ui'
import { wordReason } from '../model/word-reason'
import { verdictLooks } from './VerdictBadge'

interface VerdictBannerProps {
  tone: Tone
  /** Without one, the banner shows that the answer is on its way. */
  icon?: IconName
  title: string
  text: string | undefined
  /** Under another banner, which matters more. */
  minor?: boolean
  /** On the tone's tint, for an answer that is no cause for worry and no approval either. */
  calm?: boolean
  reason?: string
}

export function VerdictBanner({ tone, icon, title, text, minor, calm, reason }: VerdictBannerProps) {
  const { colors, tones } = useTheme()
  useAnnouncement(title)
  const ink = calm ? 'text' : 'onFill'
  const frame = { role: 'region', 'aria-label': title } as const
  const style = [styles.banner, minor && styles.minor]
  const content = (
    <Stack gap='xs' align='center'>
      {icon ? (
        !minor && <Icon name={icon} size={52} tone={calm ? tone : ink} />
      ) : (
        <ActivityIndicator aria-hidden size='large' color={colors.onFill} style={styles.spinner} />
      )}
      <Text role='heading' variant={minor ? 'heading' : 'title'} tone={ink} centered maxFontSizeMultiplier={1.25}>
        {title}
      </Text>
      {text ? (
        <Text variant={minor ? 'small' : calm ? 'body' : 'strong'} tone={ink} centered maxFontSizeMultiplier={1.5}>
          {text}
        </Text>
      ) : null}
      {reason ? (
        <Text tone={ink} centered maxFontSizeMultiplier={1.5}>
          {reason}
        </Text>
      ) : null}
    </Stack>
  )
  return calm ? (
    <View {...frame} style={[style, { backgroundColor: tones[tone].tint }]}>
      {content}
    </View>
  ) : (
    <Gradient {...frame} tone={tone} style={style}>
      {content}
    </Gradient>
  )
}

interface AnswerBannerProps extends Pick<VerdictBannerProps, 'minor'> {
  answer: CheckResult
}

/** The one thing to know about a pack. A warning is never made minor. */
export function AnswerBanner({ answer, minor }: AnswerBannerProps) {
  const t = useT()
  const format = useFormat()
  const headline = headlineOf(answer)
  const look = { ...verdictLooks[headline], title: t(`recall.verdicts.${headline}`) }

  if (headline === 'recalled' || headline === 'suspended') {
    const since = answer.statusDate && t(`recall.since.${headline}`, { day: format.day(answer.statusDate) })
    return <VerdictBanner {...look} text={since} reason={wordReason(answer)} />
  }
  if (headline === 'approved' || headline === 'not_found' || headline === 'no_recall') {
    const text = t(`recall.summary.${answer.cautions.length > 0 ? 'cautioned' : headline}`)
    if (minor) return <VerdictBanner {...look} minor calm tone='grey' text={text} />
    return <VerdictBanner {...look} text={text} calm={headline === 'no_recall'} />
  }
  return (
    <VerdictBanner
      {...look}
      text={t(`recall.titles.${headline}`)}
      reason={
        headline === 'similar_batch'
          ? t('recall.summary.similar', { own: answer.batch, other: answer.cautions.find(isSerious)?.batch })
          : undefined
      }
    />
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: 20 },
  minor: { paddingVertical: 12 },
  spinner: { height: 52 },
})
