import {
  type CabinetItem,
  type Day,
  findIngredientOverlaps,
  type IngredientOverlap,
  type ScheduleDraft,
} from '@sklyanka/core'
import { useMemo } from 'react'
import { briefName } from '@/entities/dose'
import { useToday } from '@/shared/clock'
import { t } from '@/shared/i18n'
import { type Household, type RecordChange, useRecords } from '@/shared/records'
import { choose } from '@/shared/ui'

/** More than this at once would go unread; the rest wait on Today for their turn. */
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
  if (overlaps.length === 0) return []

  const answer = await choose({
    title: t('safety.overlap.title'),
    message: [...overlaps.map(overlapInWords), t('safety.ask')].join('\n\n'),
    choices: [
      { value: 'save', label: t('common.save') },
      { value: 'acknowledge', label: t('safety.overlap.saveAndAcknowledge') },
    ],
    cancelLabel: t('common.discard.keep'),
  })
  if (!answer) return undefined
  return answer === 'acknowledge' ? overlaps.map(({ id }) => ({ kind: 'acknowledgements', save: { id } })) : []
}
