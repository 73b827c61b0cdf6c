import { changeableEarlierDoses, type Day, type TimelineEntry, timelineOn } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { dayInWords, useDoseSources } from '@/entities/dose'
import { NotLoadedAlert, useIsLoaded } from '@/entities/household'
import { EVERYONE, isForPerson, PersonFilter, usePersonChoice } from '@/entities/person'
import { NoSchedules } from '@/entities/schedule'
import { SparePackOffers } from '@/features/manage-schedule'
import { ReminderBanner } from '@/features/reminders'
import { RecentMedicines } from '@/features/repeat-dose'
import { DoseRow, TimeHeading } from '@/features/take-dose'
import { OverlapAlerts } from '@/features/warn-overlap'
import { RunningOutAlerts } from '@/features/watch-supply'
import { useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useCanEdit } from '@/shared/records'
import { spacing } from '@/shared/theme'
import { Button, Disclaimer, ListScreen, SectionTitle, Stack, Text } from '@/shared/ui'
import { AllTaken } from './AllTaken'
import { DayOverview } from './DayOverview'
import { DayStrip } from './DayStrip'
import { FreeDay } from './FreeDay'
import { dueBelowTheFold, type TimelineRow, timelineRows } from './timeline-rows'
import { useChosenDay } from './useChosenDay'

const ROWS_ON_A_SCREEN = 12
const SCREENS_KEPT_DRAWN = 5

interface TimelineProps {
  today: Day
  /** Changes whenever a link or a reminder leads here. Its dose may be anyone's, so the filters are then cleared. */
  visit: object | undefined
}

export function Timeline({ today, visit }: TimelineProps) {
  const t = useT()
  const moment = useMoment()
  const screen = useWindowDimensions()
  const sources = useDoseSources()
  const isLoaded = useIsLoaded()
  const [day, setDay] = useChosenDay(today)
  const [person, setPerson] = usePersonChoice()
  const [lastVisit, setLastVisit] = useState(visit)
  if (visit !== lastVisit) {
    setLastVisit(visit)
    setPerson(EVERYONE)
    setDay(today)
  }

  const [ofDay, earlier] = useMemo(() => {
    const theirs = (entries: TimelineEntry[]) => entries.filter(({ dose }) => isForPerson(dose, person))
    return [
      theirs(timelineOn(sources, day, moment)),
      day === today ? theirs(changeableEarlierDoses(sources, moment)) : [],
    ]
  }, [sources, day, today, person, moment])

  function renderRow(row: TimelineRow) {
    if (row.kind === 'dose') return <DoseRow entry={row.entry} />
    if (row.kind === 'time') return <TimeHeading entries={row.entries} />
    return (
      <Stack style={styles.apart}>
        <SectionTitle title={upperFirst(dayInWords(row.day, today))} />
      </Stack>
    )
  }

  const rows = timelineRows(ofDay, earlier, moment)
  const dueIds = useCanEdit() ? dueBelowTheFold(rows, moment, screen) : []
  const isAllTaken = isLoaded && day === today && ofDay.length > 0 && ofDay.every(({ dose }) => dose.status === 'taken')

  return (
    <ListScreen
      headerless
      top={
        <>
          <DayOverview day={day} today={today} entries={ofDay} />
          <DayStrip today={today} person={person} value={day} onChange={setDay} />
        </>
      }
      header={
        <Stack gap='sm'>
          {rows.length > 0 && <NotLoadedAlert />}
          <ReminderBanner />
          <PersonFilter value={person} onChange={setPerson} />
          <OverlapAlerts person={person} />
          <SparePackOffers />
          {day === today && <RecentMedicines person={person} onlyWithLimits />}
          {isLoaded && ofDay.length === 0 && earlier.length > 0 && <Text tone='secondary'>{t('today.noDoses')}</Text>}
        </Stack>
      }
      gap={0}
      contentContainerStyle={styles.content}
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={ROWS_ON_A_SCREEN}
      windowSize={SCREENS_KEPT_DRAWN}
      empty={sources.schedules.length > 0 ? <FreeDay day={day} person={person} /> : <NoSchedules />}
      ListFooterComponent={
        <Stack style={styles.apart}>
          {isAllTaken && <AllTaken />}
          <RunningOutAlerts />
          <Disclaimer />
        </Stack>
      }
      footer={
        dueIds.length > 0 && (
          <Button
            icon='bell-ring-outline'
            label={t('today.dueNow', { doses: t('schedule.words.doses', { count: dueIds.length }) })}
            onPress={() => navigate('Today', { confirmDoseIds: dueIds })}
          />
        )
      }
    />
  )
}

const styles = StyleSheet.create({ content: { paddingTop: 0 }, apart: { paddingTop: spacing.md } })
