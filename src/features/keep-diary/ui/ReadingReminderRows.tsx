import { sortBy } from 'es-toolkit'
import { joinFacts } from '@/entities/dose'
import { labelForPerson } from '@/entities/person'
import { READING_LOOKS } from '@/entities/reading'
import { patternInWords } from '@/entities/schedule'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useCanEdit, useHousehold, useRecords } from '@/shared/records'
import { MenuRow, RowGroup } from '@/shared/ui'

export function ReadingReminderRows() {
  const t = useT()
  const household = useHousehold()
  const canEdit = useCanEdit()
  const reminders = sortBy(useRecords('readingReminders'), [({ times }) => times[0]])
  return (
    <RowGroup>
      {reminders.map(({ id, personId, type, times, weekdays }) => (
        <MenuRow
          key={id}
          icon={READING_LOOKS[type].icon}
          title={labelForPerson(household, personId, t(`diary.types.${type}`))}
          hint={joinFacts(times.join(', '), patternInWords({ pattern: 'weekdays', weekdays }))}
          onPress={canEdit ? () => navigate('ReadingReminderEdit', { reminderId: id }) : undefined}
        />
      ))}
    </RowGroup>
  )
}
