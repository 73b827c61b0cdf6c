import {
  type CabinetItem,
  type Day,
  doseOfSlot,
  findIngredientOverlaps,
  indexDoses,
  type IngredientOverlap,
  nextSlotOf,
  type ScheduleDraft,
} from '@sklyanka/core'
import { compact, uniq } from 'es-toolkit'
import { useMemo } from 'react'
import { briefName, sameIngredientWarning } from '@/entities/dose'
import { useToday } from '@/shared/clock'
import { t } from '@/shared/i18n'
import { type Household, type RecordChange, useRecords } from '@/shared/records'
import { choose } from '@/shared/ui'

/** More than this at once would go unread; Today shows the rest as these are acknowledged. */
export const OVERLAPS_AT_ONCE = 2

export function overlapInWords({ pair: [one, other], ingredients }: IngredientOverlap): string {
  if (one.item === other.item) return t('safety.overlap.sameItem', { one: briefName(one.item) })
  return t('safety.overlap.message', {
    one: briefName(one.item),
    other: briefName(other.item),
    ingredients: ingredients.join(', '),
  })
}

export function useUnacknowledgedOverlaps(): IngredientOverlap[] {
  const schedules = useRecords('schedules')
  const items = useRecords('cabinet')
  const acknowledgements = useRecords('acknowledgements')
  const today = useToday()
  return useMemo(
    () =>
      findIngredientOverlaps(schedules, items, today).filter(
        overlap => !acknowledgements.some(({ id }) => id === overlap.id),
      ),
    [schedules, items, acknowledgements, today],
  )
}

function warningOnNextDose(household: Household, draft: ScheduleDraft, item: CabinetItem) {
  const [sources, moment] = [household.getDoseSources(), household.moment()]
  const next = nextSlotOf(draft, indexDoses(sources.doses, moment.zone), moment)
  return next && sameIngredientWarning(doseOfSlot(next, item, moment.now), sources, moment.now)
}

/** Before a schedule is saved: gives the acknowledgements to save with it, or undefined if the person goes back. */
export async function askAboutOverlaps(
  household: Household,
  draft: ScheduleDraft,
  item: CabinetItem,
  today: Day,
): Promise<RecordChange[] | undefined> {
  const schedules = [...household.getRecords('schedules').filter(({ id }) => id !== draft.id), draft]
  const overlaps = findIngredientOverlaps(schedules, [...household.getRecords('cabinet'), item], today)
    .filter(
      ({ id, pair }) => pair.some(({ schedule }) => schedule === draft) && !household.getRecord('acknowledgements', id),
    )
    .slice(0, OVERLAPS_AT_ONCE)
  const afterAsNeeded = warningOnNextDose(household, draft, item)
  if (overlaps.length === 0 && !afterAsNeeded) return []

  const answer = await choose({
    title: t('safety.overlap.title'),
    message: compact([...uniq(overlaps.map(overlapInWords)), afterAsNeeded, t('safety.ask')]).join('\n\n'),
    choices: [
      { value: 'save', label: t('common.save'), risky: true },
      ...(overlaps.length > 0
        ? [{ value: 'acknowledge', label: t('safety.overlap.saveAndAcknowledge'), risky: true }]
        : []),
    ],
    cancelLabel: t('common.discard.keep'),
  })
  if (!answer) return undefined
  return answer === 'acknowledge' ? overlaps.map(({ id }) => ({ kind: 'acknowledgements', save: { id } })) : []
}
