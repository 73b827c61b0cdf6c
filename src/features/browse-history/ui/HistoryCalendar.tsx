import { type Day, earlierDay, monthAround, type TimelineEntry } from '@sklyanka/core'
import { groupBy, mapValues, upperFirst } from 'es-toolkit'
import { type ComponentType, useMemo, useState } from 'react'
import { useHistory } from '@/entities/history'
import { EVERYONE, isForPerson, type PersonChoice } from '@/entities/person'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useCanEdit, useRecords } from '@/shared/records'
import { AlertCard, ErrorState, LoadingState, SectionTitle, Stack, Text, useLargeText } from '@/shared/ui'
import { summariseListedDay } from '../model/day-marks'
import { LoggedDose } from './LoggedDose'
import { MarkLegend } from './MarkLegend'
import { MonthGrid } from './MonthGrid'
import { MonthHeader } from './MonthHeader'

interface HistoryCalendarProps {
  person: PersonChoice
  day: Day
  onDayChange: (day: Day) => void
  /** Opens when a dose is pressed. */
  DoseSheet: ComponentType<{ entry: TimelineEntry; onClose: () => void }>
}

export function HistoryCalendar({ person, day, onDayChange, DoseSheet }: HistoryCalendarProps) {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const canEdit = useCanEdit()
  const livesAlone = useRecords('people').length === 0
  const hasSchedules = useRecords('schedules').length > 0
  const { first, last } = monthAround(day)
  const { entries, hasFailed, reload } = useHistory({ first, last: earlierDay(last, today) })
  const [openedId, setOpenedId] = useState<string>()
  // Under large text the button has no arrow and stands below the date, where a bare "Today" would seem to name it.
  const todayLabel = t(useLargeText() ? 'history.calendar.goToToday' : 'history.calendar.today')

  const days = useMemo(() => {
    const listed = (entries ?? []).filter(({ dose }) => livesAlone || isForPerson(dose, person))
    const byDay = groupBy(listed, entry => entry.day)
    return mapValues(byDay, ofDay => summariseListedDay(ofDay, person))
  }, [entries, livesAlone, person])
  const chosen = days[day]
  const opened = chosen?.entries.find(({ dose }) => dose.id === openedId)

  function renderDoses() {
    if (hasFailed) return <ErrorState onRetry={reload} />
    if (!entries) return <LoadingState />
    if (entries.length === 0 && !hasSchedules && day === today && canEdit)
      return (
        <AlertCard
          tone='green'
          icon='calendar-clock-outline'
          title={t('history.empty.title')}
          message={t('history.empty.hint')}
          actions={[{ label: t('schedule.create'), onPress: () => navigate('ScheduleEditor') }]}
        />
      )
    if (!chosen) return <Text tone='secondary'>{t('today.noDoses')}</Text>
    return (
      <Stack gap='none'>
        {chosen.entries.map(entry => (
          <LoggedDose
            key={entry.dose.id}
            entry={entry}
            namesPerson={livesAlone || person === EVERYONE}
            onPress={() => setOpenedId(entry.dose.id)}
          />
        ))}
      </Stack>
    )
  }

  return (
    <>
      <Stack gap='sm'>
        <MonthHeader today={today} value={day} onChange={onDayChange} />
        <MonthGrid today={today} markOf={each => days[each]?.mark} value={day} onChange={onDayChange} />
        <MarkLegend marks={Object.values(days).map(({ mark }) => mark)} />
      </Stack>
      <Stack gap='sm'>
        <Stack gap='none'>
          <SectionTitle
            title={upperFirst(format.day(day, 'EEEE, d\u00a0MMMM'))}
            action={
              day < today
                ? { label: todayLabel, icon: 'arrow-u-right-top', onPress: () => onDayChange(today) }
                : undefined
            }
          />
          {chosen && chosen.tally.settled > 0 && (
            <Text variant='small' tone='secondary'>
              {t('history.takenOf', { taken: chosen.tally.taken, total: chosen.tally.settled + chosen.tally.pending })}
            </Text>
          )}
        </Stack>
        {renderDoses()}
      </Stack>
      {opened && <DoseSheet key={openedId} entry={opened} onClose={() => setOpenedId(undefined)} />}
    </>
  )
}
