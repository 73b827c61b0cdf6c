import { diaryChartOf, type DiaryEntry, type Measure, MEASURES } from '@sklyanka/core'
import { countBy } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { figuresInWords, measureInWords, TypeChips } from '@/entities/reading'
import { useT } from '@/shared/i18n'
import { Card, Stack, Text } from '@/shared/ui'
import { ReadingChart } from './ReadingChart'

/** The chart of one measure, at first the one that was noted last. Draws nothing until one has two readings. */
export function DiaryCharts({ diary }: { diary: readonly DiaryEntry[] }) {
  const t = useT()
  const [chosen, setChosen] = useState<Measure>()
  const readings = useMemo(() => diary.flatMap(({ reading }) => reading ?? []).reverse(), [diary])
  const counts = countBy(readings, ({ type }) => type)
  const measures = MEASURES.filter(one => counts[one] > 1)
  const charted = readings.filter(({ type }) => measures.some(one => one === type))
  const latest = charted.find(({ type }) => type === chosen) ?? charted[0]
  const measure = latest?.type as Measure | undefined
  const chart = useMemo(() => measure && diaryChartOf(diary, measure), [diary, measure])
  if (!chart || !latest) return null
  const title = measureInWords(chart.measure)

  return (
    <Card role='group' aria-label={title}>
      {measures.length > 1 && <TypeChips types={measures} value={chart.measure} onChange={setChosen} />}
      <Stack gap='none'>
        <Text role='heading' variant='heading'>
          {title}
        </Text>
        <Text variant='small' tone='secondary'>
          {t('diary.latest', { figures: figuresInWords(latest) })}
        </Text>
      </Stack>
      <ReadingChart key={chart.measure} chart={chart} />
    </Card>
  )
}
