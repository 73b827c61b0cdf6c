import {
  type CabinetItem,
  type DoseDraft,
  effectiveExpiry,
  inUnitOf,
  packsForDose,
  type TimelineEntry,
  warningOf,
} from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { useDeferredValue, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { useCabinetState } from '@/entities/schedule'
import { useItemVerdict } from '@/entities/verdict'
import { useFormat, useT } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { spacing } from '@/shared/theme'
import { FactLine, Stack } from '@/shared/ui'
import { useShortGap } from '../model/useShortGap'
import { PackWarnings } from './PackWarnings'

interface DoseWarningsProps {
  entry: TimelineEntry
  item: CabinetItem | undefined
}

/** Says what a Taken would draw from another pack. */
function useSpareUse(dose: DoseDraft, day: string) {
  const t = useT()
  const format = useFormat()
  // Every unanswered row searches the cabinet, which must not hold up a tick.
  const [schedules, cabinetState] = [useRecords('schedules'), useDeferredValue(useCabinetState())]
  const packs = useMemo(() => packsForDose(dose, schedules, cabinetState), [dose, schedules, cabinetState])
  if (day > cabinetState.today) return undefined
  const { itemId, secondItemId, secondAmount = 0 } = packs
  const fromOwn =
    (itemId === dose.itemId ? dose.amount - secondAmount : 0) + (secondItemId === dose.itemId ? secondAmount : 0)
  return fromOwn < dose.amount
    ? t('today.fromSpare', { amount: format.amount(dose.amount - fromOwn, dose.unit) })
    : undefined
}

/** What to know before an unanswered dose is taken. Draws nothing when all is well. */
export function DoseWarnings({ entry: { dose, day }, item }: DoseWarningsProps) {
  const t = useT()
  const [shortGap, spareUse] = [useShortGap(dose), useSpareUse(dose, day)]
  const isUnsound = Boolean(warningOf(useItemVerdict(item))) || (effectiveExpiry(item ?? {}) ?? day) < day
  const isUncounted = item && inUnitOf(item, 1, dose.unit) === undefined
  if (!isUnsound && !shortGap && !spareUse && !isUncounted) return null
  return (
    <Stack gap='sm' style={styles.warnings}>
      {item && <PackWarnings item={item} day={day} />}
      {shortGap ? <FactLine icon='history' tone='amber' text={shortGap} /> : null}
      {spareUse ? <FactLine icon='swap-horizontal' text={spareUse} /> : null}
      {isUncounted && <FactLine icon='package-variant' text={upperFirst(t('today.otherUnit'))} />}
    </Stack>
  )
}

const styles = StyleSheet.create({ warnings: { paddingBottom: spacing.sm } })
