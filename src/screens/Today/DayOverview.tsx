import type { Day, TimelineEntry } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { summariseDay } from '@/entities/dose'
import { useFormat, useT } from '@/shared/i18n'
import { StatTiles, Text } from '@/shared/ui'
import { AllTaken } from './AllTaken'

interface DayOverviewProps {
  day: Day
  /** Today's doses, to be counted. Empty for a day still to come. */
  entries: readonly TimelineEntry[]
}

export function DayOverview({ day, entries }: DayOverviewProps) {
  const t = useT()
  const format = useFormat()
  const { taken, pending, missed, total } = summariseDay(entries)
  return (
    <>
      <Text role='heading' variant='title'>
        {upperFirst(format.day(day, 'EEEE, d\u00a0MMMM'))}
      </Text>
      {total > 0 && taken === total && <AllTaken />}
      {taken < total && (
        <StatTiles
          tiles={[
            { label: t('today.tiles.taken'), value: taken, tone: 'green' },
            { label: t('today.tiles.pending'), value: pending },
            { label: t('today.tiles.missed'), value: missed, tone: missed ? 'red' : 'grey' },
          ]}
        />
      )}
    </>
  )
}
