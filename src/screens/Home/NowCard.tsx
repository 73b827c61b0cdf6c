import {
  canChangeDose,
  type DosesNow,
  dosesNow,
  firstRoundOf,
  isAnswered,
  MISSED_AFTER_MS,
  type Moment,
  type TimelineEntry,
} from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDoseSources } from '@/entities/dose'
import { LastSyncLine, useIsLoaded } from '@/entities/household'
import { DoseRow } from '@/features/take-dose'
import { currentMoment, useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { Button, Card } from '@/shared/ui'
import { NowHeading } from './NowHeading'

const MOST_OPEN_ROWS = 3
const ANSWER_SHOWN_MS = 5 * 60_000

/**
 * Due doses, then missed ones, or else the next. One answered since `since` keeps its place, so that it can be undone and
 * no other dose slides under the thumb.
 */
function chooseRows({ arrived, coming }: DosesNow, moment: Moment, since: number) {
  const isListed = ({ dose }: TimelineEntry) =>
    canChangeDose(dose, moment) && (!isAnswered(dose) || Date.parse(dose.actedAt ?? '') >= since)
  const waiting = sortBy(arrived.filter(isListed), [
    ({ dose }) => moment.now - Date.parse(dose.dueAt) >= MISSED_AFTER_MS,
  ])
  const listed = waiting.length > 0 ? waiting : firstRoundOf(coming.filter(isListed))
  const leftOut = listed.filter(({ dose }) => !isAnswered(dose)).slice(MOST_OPEN_ROWS)
  return { rows: listed.filter(entry => !leftOut.includes(entry)), more: leftOut.length }
}

/** Draws nothing for someone with no doses, or before the first sync, when a taken dose could look missed. */
export function NowCard() {
  const t = useT()
  const moment = useMoment()
  const sources = useDoseSources()
  const [openedAt] = useState(() => currentMoment().now)
  const doses = useMemo(() => dosesNow(sources, moment), [sources, moment])
  if (!useIsLoaded() || doses.arrived.length + doses.coming.length === 0) return null

  const { rows, more } = chooseRows(doses, moment, Math.max(openedAt, moment.now - ANSWER_SHOWN_MS))
  return (
    <>
      <Card role='region' aria-label={t('home.now.label')} style={styles.card}>
        <NowHeading doses={doses} />
        <View style={styles.rows}>
          {rows.map(entry => (
            <DoseRow key={entry.dose.id} entry={entry} headingSays='due' />
          ))}
        </View>
        {more > 0 && (
          <Button variant='text' label={t('home.now.more', { count: more })} onPress={() => navigate('Today')} />
        )}
      </Card>
      {rows.length > 0 && <LastSyncLine />}
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: 12, overflow: 'hidden' },
  // The card clips the last row's rule.
  rows: { marginBottom: -1 },
})
