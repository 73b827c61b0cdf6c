import {
  type CabinetItem,
  type DoseReminder,
  effectiveExpiry,
  itemName,
  lastIntakeOf,
  type RemindedDose,
  withdrawalOf,
} from '@sklyanka/core'
import { compact, memoize, uniq } from 'es-toolkit'
import { needsPersonLabel, personLabel } from '@/entities/person'
import { getItemVerdict } from '@/entities/verdict'
import { format, t } from '@/shared/i18n'
import type { Household } from '@/shared/records'

// A notification shows only its first lines, and a long name must not push an amount out of sight.
const LONGEST_NAME = 60
const MOST_LINES = 10

function shortened(name: string) {
  const letters = Array.from(name.replace(/\s+/g, ' '))
  return letters.slice(0, LONGEST_NAME).join('') + (letters.length > LONGEST_NAME ? '…' : '')
}

export const medicineName = (item: CabinetItem | undefined) =>
  compact([(item && itemName(item)) || t('reminders.unnamed'), item?.strength])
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
}

function doseLine(
  household: Household,
  dose: RemindedDose,
  { kind }: DoseReminder,
  { isExpired, previousAt }: Cautions,
) {
  const { note, endDate } = household.getRecord('schedules', dose.scheduleId) ?? {}
  const item = itemOf(household, dose)
  const facts = compact([
    dose.amount === undefined ? t('reminders.dose.changing') : format.amount(dose.amount, dose.unit ?? item?.unit),
    note && shortened(note),
    kind === 'repeat' && endDate && t('reminders.dose.until', { day: format.day(endDate) }),
  ])
  return compact([
    `${doseName(household, dose)} — ${facts.join(', ')}`,
    item && household.getStock().get(item.id) === 0 && t('reminders.stock.out'),
    isExpired && t('reminders.dose.expired'),
    previousAt && t('safety.close.reminder', { when: format.dateTime(previousAt) }),
  ]).join(' · ')
}

function recallLine(household: Household, dose: RemindedDose) {
  const item = itemOf(household, dose)
  const withdrawal = withdrawalOf(getItemVerdict(household.account, item))
  return withdrawal && `${t(`recall.${withdrawal}.title`)}: ${medicineName(item)}. ${t('recall.advice')}`
}

/** Most of the hundreds of reminders that Android holds read alike. Make a new one whenever the records may differ. */
export function createDoseWording(household: Household) {
  const lastGoodDayOf = memoize((item: CabinetItem | undefined) => effectiveExpiry(item ?? {}) ?? '9999-12-31')
  const lastIntakeBy = memoize((scheduleId: string) =>
    lastIntakeOf(household.getRecord('schedules', scheduleId)!, household.getRecentDoses()),
  )

  function cautionsOf(dose: RemindedDose, { kind, day, at }: DoseReminder): Cautions {
    const last = kind === 'repeat' ? undefined : lastIntakeBy(dose.scheduleId)
    return {
      isExpired: day > lastGoodDayOf(itemOf(household, dose)),
      previousAt: last && at <= last.closeUntil ? last.at : undefined,
    }
  }

  const word = (reminder: DoseReminder) => ({
    title: t(`reminders.dose.${reminder.kind}`, { time: reminder.time }),
    body: compact([
      ...uniq(reminder.doses.map(dose => recallLine(household, dose))),
      asLines(reminder.doses.map(dose => doseLine(household, dose, reminder, cautionsOf(dose, reminder))).sort()),
      reminder.kind === 'repeat' && t('reminders.dose.mayBeMarked'),
    ]).join('\n'),
  })

  function keyOf(reminder: DoseReminder) {
    const doses = reminder.doses.map(dose => {
      const { isExpired, previousAt } = cautionsOf(dose, reminder)
      return `${dose.scheduleId}/${dose.itemId}/${dose.amount}/${dose.unit}/${isExpired}/${previousAt}`
    })
    return reminder.kind + reminder.time + doses.join()
  }
  return memoize(word, { getCacheKey: keyOf })
}
