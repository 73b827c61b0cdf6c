import {
  becomesOtherMedicine,
  dayAt,
  indexDoses,
  type ItemFormValues,
  itemsFromForm,
  nextSlotOf,
  readableIngredients,
  type Schedule,
} from '@sklyanka/core'
import { describeMedicine, spaceOutParts } from '@/entities/cabinet-item'
import { joinFacts } from '@/entities/dose'
import { labelForPerson } from '@/entities/person'
import { dosesInWords } from '@/entities/schedule'
import { shorten, t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import { confirm } from '@/shared/ui'
import { amountsAfterEdit } from './save-item'

const LONGEST_WORDING = 60

export function unfinishedSchedulesOf(household: Household, itemId: string): Schedule[] {
  const moment = household.moment()
  const index = indexDoses(household.getRecentDoses(), moment.zone)
  return household.getRecords('schedules').filter(one => one.itemId === itemId && nextSlotOf(one, index, moment))
}

/** A schedule keeps its amounts when its item becomes another medicine, so the person first sees what they would take. */
export async function agreesToTreatmentChange(
  household: Household,
  itemId: string,
  before: ItemFormValues,
  after: ItemFormValues,
): Promise<boolean> {
  const schedules = unfinishedSchedulesOf(household, itemId)
  if (schedules.length === 0 || !becomesOtherMedicine(itemsFromForm(before).item, itemsFromForm(after).item))
    return true

  const { now, zone } = household.moment()
  function treatmentOf(values: ItemFormValues, schedule: Schedule) {
    const ingredients =
      before.inn !== after.inn && shorten(spaceOutParts(readableIngredients(values.inn)), LONGEST_WORDING)
    const medicine = joinFacts(shorten(values.name, LONGEST_WORDING), describeMedicine(values), ingredients)
    return `${medicine} — ${dosesInWords(schedule, values.unit, dayAt(now, zone)).join('; ')}`
  }
  const changes = schedules.map(schedule =>
    t('schedule.changes.line', {
      what: labelForPerson(household, schedule.personId, t('schedule.changes.medicine')),
      before: treatmentOf(before, schedule),
      after: treatmentOf(after, { ...schedule, ...amountsAfterEdit(schedule, before, after) }),
    }),
  )
  return confirm({
    title: t('schedule.changes.title'),
    message: [...changes, t('schedule.changes.ofItem')].join('\n\n'),
    confirmLabel: t('common.save'),
    cancelLabel: t('common.discard.keep'),
  })
}
