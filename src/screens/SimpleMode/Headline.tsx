import { StyleSheet } from 'react-native'
import type { PictureName } from '@/shared/drawings'
import { spacing, type Tone } from '@/shared/theme'
import { Picture, Stack, Text, useAnnouncement } from '@/shared/ui'

interface HeadlineProps {
  title: string
  hint?: string
  tone?: Tone
  picture?: PictureName
  announce?: boolean
}

export function Headline({ title, hint, tone, picture, announce }: HeadlineProps) {
  useAnnouncement(announce ? title : undefined)
  return (
    <Stack gap='xs' style={picture && styles.pictured}>
      {picture && <Picture name={picture} width={200} />}
      <Text role='heading' variant='poster' tone={tone} centered={!!picture}>
        {title}
      </Text>
      {hint ? <Text variant='large'>{hint}</Text> : null}
    </Stack>
  )
}

const styles = StyleSheet.create({
  pictured: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.md },
})
