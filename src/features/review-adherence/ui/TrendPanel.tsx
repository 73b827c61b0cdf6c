import type { AdherenceTrend, DoseTally } from '@sklyanka/core'
import { useState } from 'react'
import { View } from 'react-native'
import { percentInWords, wordTrend } from '@/entities/history'
import { useT } from '@/shared/i18n'
import { Button, KeyValueRow, Stack, useLargeText } from '@/shared/ui'
import { AdherenceRow } from './AdherenceRow'
import { Panel } from './Panel'
import { TrendChart } from './TrendChart'

interface TrendPanelProps {
  trend: AdherenceTrend
}

export function TrendPanel({ trend }: TrendPanelProps) {
  const t = useT()
  const isLargeText = useLargeText()
  const [showsFigures, setShowsFigures] = useState(false)
  const title = t(`history.stats.by.${trend.unit}`)
  const parts = wordTrend(trend)
  const figuresOf = (tally: DoseTally) =>
    tally.settled > 0 ? `${percentInWords(tally)} (${t('history.partOf', { ...tally })})` : t('history.noDoses')

  // Columns have no room for large labels, so the bars lie down.
  if (isLargeText)
    return (
      <Panel title={title}>
        {parts.map(({ name, tally }) => tally.settled > 0 && <AdherenceRow key={name} name={name} tally={tally} />)}
      </Panel>
    )
  return (
    <Panel title={title} hint={t('history.stats.share')}>
      <Stack gap='xs'>
        <View
          accessible
          role='img'
          aria-label={parts.map(({ name, tally }) => `${name}: ${figuresOf(tally)}`).join('. ')}
        >
          <TrendChart key={parts.length} parts={parts} />
        </View>
        {showsFigures &&
          parts.map(({ name, tally }) => <KeyValueRow key={name} label={name} value={figuresOf(tally)} />)}
        <Button
          variant='text'
          label={t(showsFigures ? 'history.stats.hideFigures' : 'history.stats.showFigures')}
          onPress={() => setShowsFigures(!showsFigures)}
        />
      </Stack>
    </Panel>
  )
}
