import { addDays, type Day, instantOf, slotsFrom } from '@sklyanka/core'
import { minBy } from 'es-toolkit'
import { whenInWords } from '@/entities/dose'
import { WhenLoaded } from '@/entities/household'
import { isForPerson, type PersonChoice } from '@/entities/person'
import { useMoment, useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useRecords } from '@/shared/records'
import { EmptyState } from '@/shared/ui'

interface FreeDayProps {
  day: Day
  person: PersonChoice
}

export function FreeDay({ day, person }: FreeDayProps) {
  const t = useT()
  const today = useToday()
  const { zone } = useMoment()
  const dayEnd = instantOf(addDays(day, 1), '00:00', zone)
  const firstSlots = useRecords('schedules')
    .filter(schedule => isForPerson(schedule, person))
    .flatMap(schedule => slotsFrom(schedule, dayEnd, zone).next().value ?? [])
  const next = minBy(firstSlots, slot => slot.at)

  return (
    <WhenLoaded>
      <EmptyState
        picture='calendar'
        title={t('today.noDoses')}
        hint={next && t('today.nextDose', { when: whenInWords(next, today) })}
        secondaryAction={{ label: t('today.allSchedules'), onPress: () => navigate('Schedules') }}
      />
    </WhenLoaded>
  )
}
