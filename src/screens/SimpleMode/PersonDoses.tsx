import { dosesNow, dosesToOffer, firstRoundOf, isAnswered, personKeyOf, type TimelineEntry } from '@sklyanka/core'
import { delay, partition, sortBy, upperFirst } from 'es-toolkit'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { summariseDay, useDoseSources, whenInWords } from '@/entities/dose'
import { LastSyncLine } from '@/entities/household'
import { checkWithOthers, isUnconfirmed, missedInWords } from '@/entities/person'
import { takeDoses } from '@/entities/schedule'
import { agreesToShortGap, doseStateOf } from '@/features/take-dose'
import { useMoment, useToday } from '@/shared/clock'
import { playHaptic } from '@/shared/haptics'
import { useT } from '@/shared/i18n'
import { useCanEdit, useHousehold } from '@/shared/records'
import { Stack, Text, trySaving } from '@/shared/ui'
import { Headline } from './Headline'
import { LargeButton } from './LargeButton'
import { LargeDose } from './LargeDose'
import { LastTaken } from './LastTaken'
import { useDangersOf } from './useDangersOf'

/** For this long after a Taken there is nothing to press, so an unsteady hand cannot answer the next doses too. */
const PAUSE_MS = 2000

interface PersonDosesProps {
  personId: string
}

export function PersonDoses({ personId }: PersonDosesProps) {
  const t = useT()
  const household = useHousehold()
  const canEdit = useCanEdit()
  const [moment, today] = [useMoment(), useToday()]
  const dangersOf = useDangersOf()
  const [step, setStep] = useState<'saving' | 'recorded'>()
  const doses = dosesNow(useDoseSources(), moment, owned => personKeyOf(owned) === personId)

  // The green button never records a dose from a pack with a warning, which the person may well leave untaken.
  const [warned, sound] = partition(dosesToOffer(doses, moment.now), entry => dangersOf(entry).length > 0)
  const round = firstRoundOf(sound)
  const [first] = round
  const upcoming = first
    ? []
    : firstRoundOf(doses.coming.filter(entry => !isAnswered(entry.dose) && !warned.includes(entry)))

  async function take(entries: TimelineEntry[]) {
    setStep('saving')
    await trySaving(async () => {
      const shown = entries.map(({ dose }) => dose)
      const ids = await checkWithOthers(
        household,
        shown.map(({ id }) => id),
      )
      const isAgreed = await agreesToShortGap(
        household,
        shown.filter(({ id }) => ids.includes(id)),
        today,
      )
      if (!isAgreed || (await takeDoses(household, ids)).length === 0) return
      playHaptic('tick')
      setStep('recorded')
      await delay(PAUSE_MS)
    })
    setStep(undefined)
  }

  function renderHeadline() {
    if (first) {
      const state = doseStateOf(first.dose, moment.now)
      const when = upperFirst(whenInWords(first, today))
      if (state === 'missed')
        return (
          <Headline
            tone='red'
            title={t(isUnconfirmed(household, first.dose) ? 'simple.unmarked' : 'today.status.missed')}
            hint={`${when}. ${t('safety.askIfUnsure')}`}
          />
        )
      return <Headline title={t(state === 'due' ? 'home.now.due' : 'simple.soon')} hint={when} />
    }
    if (warned.length > 0) return null
    const { taken, total } = summariseDay(doses.today)
    if (total > 0 && taken === total) return <Headline tone='green' picture='allTaken' title={t('home.now.allTaken')} />
    const hint = upperFirst(missedInWords(household, doses.today, 'today') ?? '')
    return (
      <Headline picture={upcoming.length === 0 ? 'calendar' : undefined} title={t('simple.nothingNow')} hint={hint} />
    )
  }

  if (step === 'recorded')
    return (
      <>
        <Headline announce tone='green' picture='allTaken' title={t('simple.recorded')} />
        <Stack grow />
      </>
    )

  const isSaving = step === 'saving'
  return (
    <>
      <LastTaken entries={[...doses.arrived, ...doses.coming]} isDoseWaiting={warned.length + sound.length > 0} />
      {warned.map(entry => (
        <LargeDose
          key={entry.dose.id}
          entry={entry}
          dangers={dangersOf(entry)}
          onTakeAnyway={canEdit && !first && !isSaving ? () => take([entry]) : undefined}
        />
      ))}
      {renderHeadline()}
      <Stack gap={first ? 'none' : 'sm'} style={styles.list}>
        {upcoming[0] && (
          <Text variant='large' tone='secondary'>
            {t('today.nextDose', { when: whenInWords(upcoming[0], today) })}
          </Text>
        )}
        {[...round, ...sortBy(upcoming, [entry => dangersOf(entry).length === 0])].map(entry => (
          <LargeDose key={entry.dose.id} entry={entry} dangers={dangersOf(entry)} isLater={!first} />
        ))}
      </Stack>
      <LastSyncLine />
      {/* Below the list and not pinned, so that it cannot record a medicine that was never scrolled into view. */}
      {first && canEdit && <LargeButton label={t('today.take')} disabled={isSaving} onPress={() => take(round)} />}
    </>
  )
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } })
