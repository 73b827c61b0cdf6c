import {
  type CabinetItem,
  type Day,
  dayAt,
  dosesCrowdedBy,
  type DosePlace,
  effectsOfEdit,
  indexDoses,
  isSamePlace,
  isSlotOpen,
  type Schedule,
  type ScheduleDraft,
  slotsOn,
  wordingOf,
} from '@sklyanka/core'
import { compact, differenceWith, isEqual } from 'es-toolkit'
import { dateInWords, doseTitle, wallClockOf, whenInWords } from '@/entities/dose'
import { everyoneIn } from '@/entities/person'
import { dosesInWords } from '@/entities/schedule'
import { format, t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import { choose, confirm } from '@/shared/ui'
import type { ScheduleFormValues } from './form-values'

// What is asked before a schedule is saved. Each gives undefined or false if the person goes back to the form.

/** With more people than this, the choice is left to the form's own chips. */
const MOST_PEOPLE_OFFERED = 4

/** A deleted person's schedule must not start ringing again for nobody. */
export async function askWhose(household: Household, personId: string | undefined) {
  if (!personId || household.getRecord('people', personId)) return { personId }
  const people = everyoneIn(household).slice(0, MOST_PEOPLE_OFFERED)
  const answer = await choose({
    title: t('schedule.whose.title'),
    message: t('schedule.whose.message'),
    choices: people.map(({ id, label }) => ({ value: id, label })),
    cancelLabel: t('common.discard.keep'),
  })
  return answer === undefined ? undefined : { personId: answer || undefined }
}

export function askAboutToday({ pattern }: ScheduleDraft, passed: readonly DosePlace[]) {
  const later = pattern === 'cycle' || pattern === 'every_n' ? 'tomorrow' : 'next'
  return choose({
    title: t('schedule.passed.title'),
    message: t('schedule.passed.message', { times: passed.map(({ time }) => time).join(', ') }),
    choices: (['due', 'taken', later] as const).map(value => ({ value, label: t(`schedule.passed.${value}`) })),
    cancelLabel: t('common.discard.keep'),
  })
}

/** Which results the person has set with their own hand. Switching an option off sets none. */
export function typedResultsOf(before: ScheduleFormValues, after: ScheduleFormValues) {
  const differs = (read: (values: ScheduleFormValues) => unknown) => !isEqual(read(before), read(after))
  return {
    dailyAmount:
      (after.variesBy !== 'nothing' || before.variesBy === 'nothing') &&
      differs(({ dose, times, weekdayDoses }) => [dose, times.map(one => one.dose), weekdayDoses]),
    lastDay:
      differs(({ length }) => length) ||
      (after.taper.isOn && differs(({ taper }) => [taper.days, taper.later.map(one => one.days)])),
  }
}
type TypedResults = ReturnType<typeof typedResultsOf>

function untypedChanges(household: Household, stored: Schedule, draft: ScheduleDraft, typed: TypedResults) {
  const moment = household.moment()
  const today = dayAt(moment.now, moment.zone)
  const { dailyAmount, lastDay } = effectsOfEdit(
    stored,
    draft,
    indexDoses(household.getRecentDoses(), moment.zone),
    moment,
  )
  const [from, to] = [stored, draft].map(({ itemId }) => household.getRecord('cabinet', itemId))

  const change = (key: 'medicine' | 'dailyAmount' | 'lastDay', [before, after]: string[]) =>
    t('schedule.changes.line', { what: t(`schedule.changes.${key}`), before, after })
  const treatmentOf = (schedule: ScheduleDraft, item: CabinetItem | undefined) =>
    `${doseTitle(item ? wordingOf(item) : {})} — ${dosesInWords(schedule, item?.unit, today).join('; ')}`
  const dayOf = (day: Day | undefined) => (day ? dateInWords(day, today) : t('schedule.words.ongoing'))

  const isOtherMedicine = draft.medicineChangedAt !== stored.medicineChangedAt
  return compact([
    isOtherMedicine && change('medicine', [treatmentOf(stored, from), treatmentOf(draft, to)]),
    !isOtherMedicine &&
      !typed.dailyAmount &&
      dailyAmount &&
      change(
        'dailyAmount',
        dailyAmount.map(amount => format.amount(amount, draft.unit ?? to?.unit)),
      ),
    !typed.lastDay && lastDay && change('lastDay', lastDay.map(dayOf)),
  ])
}

/** Says what saving would do, where that is not plain from what was typed. */
export async function askAboutEffects(
  household: Household,
  stored: Schedule | undefined,
  draft: ScheduleDraft,
  typed: TypedResults,
): Promise<boolean> {
  const moment = household.moment()
  const today = dayAt(moment.now, moment.zone)
  const doses = household.getRecentDoses()
  const index = indexDoses(doses, moment.zone)

  const changes = stored ? untypedChanges(household, stored, draft, typed) : []
  const [one, next] = (dosesCrowdedBy(stored, draft, doses, moment) ?? []).map(at =>
    whenInWords(wallClockOf(at), today),
  )
  const kept = differenceWith(draft.keptTimes ?? [], stored?.keptTimes ?? [], isSamePlace).filter(place =>
    slotsOn(draft, place.day, moment.zone).some(slot => isSamePlace(slot, place) && isSlotOpen(draft, slot, index)),
  )
  const facts = [
    ...changes,
    ...kept.map(place => t('schedule.kept.message', { when: whenInWords(place, today) })),
    ...(one && next ? [t('safety.close.onSaving', { one, next }), t('safety.askIfUnsure')] : []),
  ]
  if (facts.length === 0) return true
  return confirm({
    title: t(changes.length > 0 ? 'schedule.changes.title' : one ? 'safety.close.title' : 'schedule.kept.title'),
    message: facts.join('\n\n'),
    confirmLabel: t('common.save'),
    risky: Boolean(one),
    cancelLabel: t('common.discard.keep'),
  })
}
