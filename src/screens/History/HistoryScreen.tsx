import { type Day, earlierDay } from '@sklyanka/core'
import { useState } from 'react'
import { UnsyncedWarning, USUAL_PERIOD_DAYS } from '@/entities/history'
import { WhenLoaded } from '@/entities/household'
import { FOUNDER_CHOICE, PersonFilter, personParamOf, usePersonChoice } from '@/entities/person'
import { HistoryCalendar } from '@/features/browse-history'
import { Statistics } from '@/features/review-adherence'
import { DoseSheet } from '@/features/take-dose'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { Button, Disclaimer, Screen, Tabs } from '@/shared/ui'

const VIEWS = ['calendar', 'statistics'] as const

export function HistoryScreen() {
  const t = useT()
  const today = useToday()
  const [view, setView] = useState<(typeof VIEWS)[number]>('calendar')
  const [person, setPerson] = usePersonChoice(FOUNDER_CHOICE)
  const [day, setDay] = useState<Day>()
  const [days, setDays] = useState(USUAL_PERIOD_DAYS)
  const personId = personParamOf(person)
  const views = VIEWS.map(value => ({ value, label: t(`history.views.${value}`) }))

  return (
    <Screen
      top={<Tabs label={t('history.views.label')} options={views} value={view} onChange={setView} />}
      footer={
        <Button
          icon='file-document-outline'
          label={t('history.report.title')}
          onPress={() => navigate('DoctorReport', { personId, days })}
        />
      }
    >
      <WhenLoaded>
        <UnsyncedWarning />
        <PersonFilter value={person} onChange={setPerson} />
        {view === 'calendar' ? (
          <HistoryCalendar
            person={person}
            day={earlierDay(day ?? today, today)}
            onDayChange={setDay}
            DoseSheet={DoseSheet}
          />
        ) : (
          <Statistics person={person} days={days} onDaysChange={setDays} />
        )}
        <Disclaimer />
      </WhenLoaded>
    </Screen>
  )
}
