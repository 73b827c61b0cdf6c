import { addDays, pillBoxOf, type PillBoxMedicine, weekdayOf } from '@sklyanka/core'
import { useMutation } from '@tanstack/react-query'
import { partition, takeRight, uniq, upperFirst, xor } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { useStore } from 'zustand'
import { dayInWords, doseTitle, joinFacts, useDoseSources } from '@/entities/dose'
import { periodInWords } from '@/entities/history'
import { NotLoadedAlert, WhenLoaded } from '@/entities/household'
import { defaultPersonAmong, PersonField, personLabel } from '@/entities/person'
import { useMoment, useToday } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { shorten, useFormat, useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { householdState, useHousehold } from '@/shared/records'
import {
  Button,
  Disclaimer,
  EmptyState,
  Screen,
  SectionTitle,
  Segments,
  showToast,
  Stack,
  Text,
  TickRing,
} from '@/shared/ui'
import { sharePillBox } from '../model/pill-box-document'
import { MedicineWeek } from './MedicineWeek'

const LONGEST_NAME = 40
const TICKS_KEPT = 100

const ticksOf = householdState<{ laidOut: string[] }>('pill-box', { laidOut: [] })

export function PillBoxWeek() {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const [today, moment] = [useToday(), useMoment()]
  const sources = useDoseSources()
  const { laidOut } = useStore(ticksOf(household))
  const [chosen, setChosen] = useState<{ personId?: string }>()
  const [daysAhead, setDaysAhead] = useState(0)
  const personId = chosen
    ? chosen.personId
    : defaultPersonAmong(
        household,
        sources.schedules.filter(({ state }) => state === 'active'),
      )
  const first = addDays(today, daysAhead)
  const box = useMemo(() => pillBoxOf(sources, personId, first, moment), [sources, personId, first, moment])
  const [inside, outside] = partition(box.medicines, ({ fitsTheBox }) => fitsTheBox)

  // A tick lapses if the doses change. Those of the first day are left out, since they go as they are taken.
  const tickOf = ({ key, times }: PillBoxMedicine) =>
    [first, personId, key, ...times.flatMap(({ time, amounts }) => [time, ...amounts.slice(1)])].join()
  const isLaidOut = (medicine: PillBoxMedicine) => laidOut.includes(tickOf(medicine))
  const toggle = (medicine: PillBoxMedicine) =>
    ticksOf(household).setState({ laidOut: takeRight(xor(laidOut, [tickOf(medicine)]), TICKS_KEPT) })

  const printing = useMutation({
    mutationFn: () => sharePillBox(household, box, personId),
    onError(error) {
      logFailure(error)
      showToast(t('pillBox.failed'), { kind: 'error' })
    },
  })

  return (
    <Screen
      footer={
        box.medicines.length > 0 && (
          <Button
            icon='printer-outline'
            label={t('pillBox.print')}
            loading={printing.isPending}
            onPress={() => printing.mutate()}
          />
        )
      }
    >
      <PersonField value={personId} onChange={other => setChosen({ personId: other })} />
      <Stack gap='sm'>
        <Text variant='label' tone='secondary'>
          {t('pillBox.firstDay')}
        </Text>
        <Segments
          label={t('pillBox.firstDay')}
          options={uniq([0, 1, 8 - weekdayOf(today)]).map(count => ({
            value: count,
            label: upperFirst(
              count > 1 ? format.day(addDays(today, count), 'EEEE') : dayInWords(addDays(today, count), today),
            ),
          }))}
          value={daysAhead}
          onChange={setDaysAhead}
        />
      </Stack>
      {box.medicines.length === 0 ? (
        <WhenLoaded>
          <EmptyState
            picture='calendar'
            title={t('pillBox.empty.title', { name: shorten(personLabel(household, personId), LONGEST_NAME) })}
            hint={t('pillBox.empty.hint')}
            action={{ label: t('schedule.title'), onPress: () => navigate('Schedules') }}
          />
        </WhenLoaded>
      ) : (
        <>
          <NotLoadedAlert />
          <Text role='heading' variant='strong'>
            {joinFacts(
              periodInWords({ first, last: addDays(first, 6) }, { withYear: false }),
              inside.length > 0 &&
                t('pillBox.progress', { done: inside.filter(isLaidOut).length, total: inside.length }),
            )}
          </Text>
          {inside.map(medicine => (
            <MedicineWeek
              key={medicine.key}
              medicine={medicine}
              days={box.days}
              trailing={
                <TickRing
                  state={isLaidOut(medicine) ? 'taken' : 'pending'}
                  label={t(isLaidOut(medicine) ? 'pillBox.untick' : 'pillBox.tick', { name: doseTitle(medicine.dose) })}
                  onPress={() => toggle(medicine)}
                />
              }
            />
          ))}
          {outside.length > 0 && <SectionTitle title={t('pillBox.outside')} />}
          {outside.map(medicine => (
            <MedicineWeek key={medicine.key} medicine={medicine} days={box.days} />
          ))}
          <Disclaimer />
        </>
      )}
    </Screen>
  )
}
