import type { DoseTally } from '@sklyanka/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { percentInWords } from '@/entities/history'
import { useT } from '@/shared/i18n'
import { ProgressBar, Row, Stack, Text, useLargeText } from '@/shared/ui'

interface AdherenceRowProps {
  name: string
  tally: DoseTally
  tag?: ReactNode
}

export function AdherenceRow({ name, tally, tag }: AdherenceRowProps) {
  const t = useT()
  const isLargeText = useLargeText()
  return (
    <Stack accessible gap='xs'>
      <Row wrap={isLargeText} align='flex-end' justify='space-between'>
        <Text variant='strong' numberOfLines={3} style={!isLargeText && styles.name}>
          {name}
        </Text>
        <Text variant='strong' style={styles.percent}>
          {percentInWords(tally)}
        </Text>
      </Row>
      <View aria-hidden>
        <ProgressBar label={name} value={(tally.percent ?? 0) / 100} />
      </View>
      <Row wrap justify='space-between'>
        <Text variant='small' tone='secondary'>
          {t('history.takenOf', { taken: tally.taken, total: tally.settled })}
        </Text>
        {tag}
      </Row>
    </Stack>
  )
}

const styles = StyleSheet.create({ name: { flex: 1, minWidth: 0 }, percent: { flexShrink: 0 } })
