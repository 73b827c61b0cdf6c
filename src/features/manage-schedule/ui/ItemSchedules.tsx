import { ScheduleCard, useCourses } from '@/entities/schedule'
import { useT } from '@/shared/i18n'
import { SectionTitle, Stack } from '@/shared/ui'
import { SparePackOffers } from './SparePackOffers'

interface ItemSchedulesProps {
  itemId: string
}

/** An item's schedules, with the day it runs out. Draws nothing while it has none. */
export function ItemSchedules({ itemId }: ItemSchedulesProps) {
  const t = useT()
  const courses = useCourses(itemId)
  if (!courses[0]?.item) return null

  return (
    <Stack>
      <SectionTitle title={t('schedule.title')} />
      <SparePackOffers itemId={itemId} />
      {courses.map(course => (
        <ScheduleCard key={course.schedule.id} course={course} />
      ))}
    </Stack>
  )
}
