import { canChangeDose, changeableEarlierDoses, type Day, type TimelineEntry, timelineOn } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { dayInWords, useDoseSources } from '@/entities/dose'
import { NotLoadedAlert, useIsLoaded } from '@/entities/household'
import { isForPerson, PersonFilter, usePersonChoice } from '@/entities/person'
import { NoSchedules } from '@/entities/schedule'
import { SparePackOffers } from '@/features/manage-schedule'
import { ReminderBanner } from '@/features/reminders'
import { DoseCard, DoseSheet, TakeAllRow } from '@/features/take-dose'
import { OverlapAlerts } from '@/features/warn-overlap'
import { RunningOutAlerts } from '@/features/watch-supply'
import { useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useStock } from '@/shared/records'
import { Button, Disclaimer, ListScreen, SectionTitle, Stack, Text } from '@/shared/ui'
import { DayOverview } from './DayOverview'
import { DayStrip } from './DayStrip'
import { FreeDay } from './FreeDay'
import { dueBelowTheFold, type TimelineRow, timelineRows } from './timeline-rows'
import { useChosenDay } from './useChosenDay'

const ROWS_ON_A_SCREEN = 5
const SCREENS_KEPT_DRAWN = 5

interface TimelineProps {
  today: Day
}

const belowTheDoses = (
  <Stack>
    <RunningOutAlerts />
    <Disclaimer />
  </Stack>
)

export function Timeline({ today }: TimelineProps) {
  const t = useT()
  const moment = useMoment()
  const sources = useDoseSources()
  const stock = useStock()
  const isLoaded = useIsLoaded()
  const [day, setDay] = useChosenDay(today)
  const [person, setPerson] = usePersonChoice()
  const [openedId, setOpenedId] = useState<string>()

  const [ofDay, earlier] = useMemo(() => {
    const theirs = (entries: TimelineEntry[]) => entries.filter(({ dose }) => isForPerson(dose, person))
    return [
      theirs(timelineOn(sources, day, moment)),
      day === today ? theirs(changeableEarlierDoses(sources, moment)) : [],
    ]
  }, [sources, day, today, person, moment])
  const opened = [...ofDay, ...earlier].find(({ dose }) => dose.id === openedId)

  function renderRow(row: TimelineRow) {
    if (row.kind === 'day') return <SectionTitle title={upperFirst(dayInWords(row.day, today))} />
    if (row.kind === 'time') return <TakeAllRow time={row.time} count={row.count} openIds={row.openIds} />
    const { dose } = row.entry
    return (
      <DoseCard
        entry={row.entry}
        today={today}
        isDue={Date.parse(dose.dueAt) <= moment.now}
        canChange={canChangeDose(dose, moment)}
        remaining={stock.get(dose.itemId ?? '')}
        onOpen={setOpenedId}
      />
    )
  }

  const rows = timelineRows(ofDay, earlier, moment)
  const dueIds = dueBelowTheFold(rows, moment)

  return (
    <>
      <ListScreen
        top={<DayStrip today={today} person={person} value={day} onChange={setDay} />}
        header={
          <>
            {rows.length > 0 && <NotLoadedAlert />}
            <ReminderBanner />
            <DayOverview day={day} entries={day === today ? ofDay : []} />
            <PersonFilter value={person} onChange={setPerson} />
            <OverlapAlerts person={person} />
            <SparePackOffers />
            {isLoaded && ofDay.length === 0 && earlier.length > 0 && <Text tone='secondary'>{t('today.noDoses')}</Text>}
          </>
        }
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        initialNumToRender={ROWS_ON_A_SCREEN}
        windowSize={SCREENS_KEPT_DRAWN}
        empty={sources.schedules.length > 0 ? <FreeDay day={day} person={person} /> : <NoSchedules />}
        ListFooterComponent={belowTheDoses}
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
      {opened && <DoseSheet key={openedId} entry={opened} onClose={() => setOpenedId(undefined)} />}
    </>
  )
}
