import type { Day, TimelineEntry } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { summariseDay } from '@/entities/dose'
import { useIsLoaded } from '@/entities/household'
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
  const isAllTaken = useIsLoaded() && total > 0 && taken === total
  return (
    <>
      <Text role='heading' variant='title'>
        {upperFirst(format.day(day, 'EEEE, d\u00a0MMMM'))}
      </Text>
      {isAllTaken && <AllTaken />}
      {total > 0 && !isAllTaken && (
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
