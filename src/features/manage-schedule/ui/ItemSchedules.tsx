import { ScheduleCard, useScheduleStandings } from '@/entities/schedule'
import { useT } from '@/shared/i18n'
import { SectionTitle, Stack } from '@/shared/ui'
import { SparePackOffer } from './SparePackOffer'

interface ItemSchedulesProps {
  itemId: string
}

/** An item's schedules, with the day it runs out. Draws nothing while it has none. */
export function ItemSchedules({ itemId }: ItemSchedulesProps) {
  const t = useT()
  const standings = useScheduleStandings(itemId)
  const item = standings[0]?.item
  if (!item) return null

  return (
    <Stack>
      <SectionTitle title={t('schedule.title')} />
      <SparePackOffer item={item} />
      {standings.map(standing => (
        <ScheduleCard key={standing.schedule.id} standing={standing} />
      ))}
    </Stack>
  )
}
