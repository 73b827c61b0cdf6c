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
import { getRecentDoses, getRecord, getStock } from '@/shared/records'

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

const itemOf = ({ scheduleId, itemId }: RemindedDose) =>
  getRecord('cabinet', itemId ?? getRecord('schedules', scheduleId)?.itemId)

/** The medicine, and in a household whose it is. */
export function doseName(dose: RemindedDose) {
  const personId = getRecord('schedules', dose.scheduleId)?.personId
  const medicine = medicineName(itemOf(dose))
  return needsPersonLabel(personId) ? `${shortened(personLabel(personId))}: ${medicine}` : medicine
}

interface Cautions {
  isExpired: boolean
  /** When the previous dose was taken, if this one follows it much sooner than usual. */
  previousAt: number | undefined
}

function doseLine(dose: RemindedDose, { kind }: DoseReminder, { isExpired, previousAt }: Cautions) {
  const { note, endDate } = getRecord('schedules', dose.scheduleId) ?? {}
  const item = itemOf(dose)
  const facts = compact([
    dose.amount === undefined ? t('reminders.dose.changing') : format.amount(dose.amount, dose.unit ?? item?.unit),
    note && shortened(note),
    kind === 'repeat' && endDate && t('reminders.dose.until', { day: format.day(endDate) }),
  ])
  return compact([
    `${doseName(dose)} — ${facts.join(', ')}`,
    item && getStock().get(item.id) === 0 && t('reminders.stock.out'),
    isExpired && t('reminders.dose.expired'),
    previousAt && t('safety.close.reminder', { when: format.dateTime(previousAt) }),
  ]).join(' · ')
}

function recallLine(dose: RemindedDose) {
  const item = itemOf(dose)
  const withdrawal = withdrawalOf(getItemVerdict(item))
  return withdrawal && `${t(`recall.${withdrawal}.title`)}: ${medicineName(item)}. ${t('recall.advice')}`
}

/** Most of the hundreds of reminders that Android holds read alike. Make a new one whenever the records may differ. */
export function createDoseWording() {
  const lastGoodDayOf = memoize((item: CabinetItem | undefined) => effectiveExpiry(item ?? {}) ?? '9999-12-31')
  const lastIntakeBy = memoize((scheduleId: string) =>
    lastIntakeOf(getRecord('schedules', scheduleId)!, getRecentDoses()),
  )

  function cautionsOf(dose: RemindedDose, { kind, day, at }: DoseReminder): Cautions {
    const last = kind === 'repeat' ? undefined : lastIntakeBy(dose.scheduleId)
    return {
      isExpired: day > lastGoodDayOf(itemOf(dose)),
      previousAt: last && at <= last.closeUntil ? last.at : undefined,
    }
  }

  const word = (reminder: DoseReminder) => ({
    title: t(`reminders.dose.${reminder.kind}`, { time: reminder.time }),
    body: compact([
      ...uniq(reminder.doses.map(recallLine)),
      asLines(reminder.doses.map(dose => doseLine(dose, reminder, cautionsOf(dose, reminder))).sort()),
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
