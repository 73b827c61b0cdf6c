import {
  asNeededSinceLastDose,
  type CabinetItem,
  type Dose,
  type DoseReminder,
  effectiveExpiry,
  fullStrengthOf,
  isWithinADayOf,
  itemName,
  lastDayOf,
  lastIntakeOf,
  limitsOn,
  limitStatusOf,
  linkTo,
  type RemindedDose,
  takenAtOf,
  withdrawalOf,
} from '@sklyanka/core'
import { compact, memoize, uniq } from 'es-toolkit'
import { getLimitSources } from '@/entities/limit'
import { needsPersonLabel, personLabel } from '@/entities/person'
import { getItemVerdict } from '@/entities/verdict'
import { format, t } from '@/shared/i18n'
import type { NotificationWording } from '@/shared/notifications'
import type { Household } from '@/shared/records'
import { comesTwice } from './zone-change'

// A notification shows only its first lines, and a long name must not push an amount out of sight.
const LONGEST_NAME = 60
const MOST_LINES = 10

function shortened(name: string) {
  const letters = Array.from(name.replace(/\s+/g, ' '))
  return letters.slice(0, LONGEST_NAME).join('') + (letters.length > LONGEST_NAME ? '…' : '')
}

export const medicineName = (item: CabinetItem | undefined) =>
  compact([(item && itemName(item)) || t('reminders.unnamed'), item && fullStrengthOf(item)])
    .map(shortened)
    .join(' ')

export function asLines(lines: readonly string[]) {
  const left = lines.length - MOST_LINES
  return (left > 1 ? [...lines.slice(0, MOST_LINES), t('reminders.more', { number: left })] : lines).join('\n')
}

const itemOf = (household: Household, { scheduleId, itemId }: RemindedDose) =>
  household.getRecord('cabinet', itemId ?? household.getRecord('schedules', scheduleId)?.itemId)

/** The medicine, and in a household whose it is. */
export function doseName(household: Household, dose: RemindedDose) {
  const personId = household.getRecord('schedules', dose.scheduleId)?.personId
  const medicine = medicineName(itemOf(household, dose))
  return needsPersonLabel(household, personId)
    ? `${shortened(personLabel(household, personId))}: ${medicine}`
    : medicine
}

interface Cautions {
  isExpired: boolean
  /** When the previous dose was taken, if this one follows it much sooner than usual. */
  previousAt: number | undefined
  /** Taken as needed within the day before, with a substance of this dose. */
  alike: Dose | undefined
  /** When the person's own limits allow this dose, if that is after the reminder. */
  notBefore: number | undefined
}

/** Gives the dose's line, and what must still be said where its medicine is not named. */
function doseLine(
  household: Household,
  dose: RemindedDose,
  { kind }: DoseReminder,
  { isExpired, previousAt, alike, notBefore }: Cautions,
) {
  const schedule = household.getRecord('schedules', dose.scheduleId)
  const endDate = schedule && lastDayOf(schedule)
  const item = itemOf(household, dose)
  const lastDay = kind === 'repeat' && endDate && { day: format.day(endDate) }
  const facts = compact([
    dose.amount === undefined ? t('reminders.dose.changing') : format.amount(dose.amount, dose.unit ?? item?.unit),
    lastDay && t('reminders.dose.until', lastDay),
    schedule?.meal && t(`schedule.meals.${schedule.meal}`),
    schedule?.note && shortened(schedule.note),
  ])
  const warnings = compact([
    notBefore && t('reminders.dose.notBefore', { when: format.dateTime(notBefore) }),
    item && household.getStock().get(item.id) === 0 && t('reminders.stock.out'),
    isExpired && t('reminders.dose.expired'),
    previousAt && t('safety.close.reminder', { when: format.dateTime(previousAt) }),
  ])
  const when = alike && format.dateTime(takenAtOf(alike))
  const sameIngredient = (name?: string) =>
    when ? [t('limits.same.taken', { dose: compact([name && shortened(name), when]).join(', ') })] : []
  return {
    line: [`${doseName(household, dose)} — ${facts.join(', ')}`, ...warnings, ...sameIngredient(alike?.name)].join(
      ' · ',
    ),
    warnings: compact([lastDay && t('reminders.withoutNames.until', lastDay), ...warnings, ...sameIngredient()]),
  }
}

function recallLine(household: Household, dose: RemindedDose) {
  const item = itemOf(household, dose)
  const withdrawal = withdrawalOf(getItemVerdict(household.account, item))
  if (!withdrawal) return undefined
  const [news, advice] = [t(`recall.titles.${withdrawal}`), t('recall.advice')]
  return { line: `${news}: ${medicineName(item)}. ${advice}`, warnings: [`${news}. ${advice}`] }
}

/** Most of the hundreds of reminders that Android holds read alike. Make a new one whenever the records may differ. */
export function createDoseWording(household: Household) {
  const lastGoodDayOf = memoize((item: CabinetItem | undefined) => effectiveExpiry(item ?? {}) ?? '9999-12-31')
  const lastIntakeBy = memoize((scheduleId: string) =>
    lastIntakeOf(household.getRecord('schedules', scheduleId)!, household.getRecentDoses()),
  )
  const asNeededBy = memoize((scheduleId: string) => {
    const { personId } = household.getRecord('schedules', scheduleId)!
    const item = itemOf(household, { scheduleId })
    return (
      item &&
      asNeededSinceLastDose(
        { ...linkTo(item), scheduleId, personId },
        household.getDoseSources(),
        household.moment().now,
      )
    )
  })
  const endOfWaitBy = memoize((scheduleId: string) => {
    const { personId } = household.getRecord('schedules', scheduleId)!
    const [item, sources] = [itemOf(household, { scheduleId }), getLimitSources(household)]
    return item && limitStatusOf(limitsOn(linkTo(item), personId, sources), sources, household.moment().now).notBefore
  })

  function cautionsOf(dose: RemindedDose, { kind, day, at }: DoseReminder): Cautions {
    const last = kind === 'repeat' ? undefined : lastIntakeBy(dose.scheduleId)
    const alike = asNeededBy(dose.scheduleId)
    const endOfWait = endOfWaitBy(dose.scheduleId)
    return {
      notBefore: endOfWait && at < endOfWait ? endOfWait : undefined,
      alike: alike && isWithinADayOf(alike, at) ? alike : undefined,
      isExpired: day > lastGoodDayOf(itemOf(household, dose)),
      previousAt: last && at <= last.closeUntil ? last.at : undefined,
    }
  }

  function word(reminder: DoseReminder): NotificationWording {
    const { kind, time, at, doses } = reminder
    const title = t(`reminders.dose.${kind}`, { time: kind === 'restored' ? format.dateTime(at) : time })
    const recalls = compact(doses.map(dose => recallLine(household, dose)))
    const due = doses.map(dose => doseLine(household, dose, reminder, cautionsOf(dose, reminder)))
    const twice = comesTwice(reminder) && t('reminders.dose.comesTwice', { day: format.day(reminder.day, 'd MMMM') })
    const bodyOf = (lines: (string | false)[]) =>
      uniq(compact([...lines, kind === 'repeat' && t('reminders.dose.mayBeMarked')])).join('\n')
    const warnings = [...recalls, ...due].flatMap(worded => worded.warnings)
    return {
      title,
      body: bodyOf([...recalls.map(({ line }) => line), twice, asLines(due.map(({ line }) => line).sort())]),
      withoutNames: { title, body: bodyOf([...warnings, twice, t('reminders.withoutNames.doses')]) },
    }
  }

  function keyOf(reminder: DoseReminder) {
    const doses = reminder.doses.map(dose => {
      const { isExpired, previousAt, alike, notBefore } = cautionsOf(dose, reminder)
      return [dose.scheduleId, dose.itemId, dose.amount, dose.unit, isExpired, previousAt, alike?.id, notBefore].join(
        '/',
      )
    })
    return (
      reminder.kind + (reminder.kind === 'restored' ? reminder.id : reminder.time) + comesTwice(reminder) + doses.join()
    )
  }
  return memoize(word, { getCacheKey: keyOf })
}
