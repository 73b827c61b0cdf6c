import {
  type CabinetItem,
  type Day,
  type DoseReminder,
  effectiveExpiry,
  itemName,
  type RemindedDose,
  withdrawalOf,
} from '@sklyanka/core'
import { compact, memoize, uniq } from 'es-toolkit'
import { needsPersonLabel, personLabel } from '@/entities/person'
import { getItemVerdict } from '@/entities/verdict'
import { format, t } from '@/shared/i18n'
import { getRecord, getStock } from '@/shared/records'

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

const itemOf = (scheduleId: string) => getRecord('cabinet', getRecord('schedules', scheduleId)?.itemId)

/** The medicine, and in a household whose it is. */
export function scheduleName(scheduleId: string) {
  const personId = getRecord('schedules', scheduleId)?.personId
  const medicine = medicineName(itemOf(scheduleId))
  return needsPersonLabel(personId) ? `${shortened(personLabel(personId))}: ${medicine}` : medicine
}

const lastGoodDay = (scheduleId: string): Day => effectiveExpiry(itemOf(scheduleId) ?? {}) ?? '9999-12-31'

function doseLine({ scheduleId, amount }: RemindedDose, { kind, day }: DoseReminder) {
  const { note, endDate } = getRecord('schedules', scheduleId) ?? {}
  const item = itemOf(scheduleId)
  const facts = compact([
    amount === undefined ? t('reminders.dose.changing') : format.amount(amount, item?.unit),
    note && shortened(note),
    kind === 'repeat' && endDate && t('reminders.dose.until', { day: format.day(endDate) }),
  ])
  return compact([
    `${scheduleName(scheduleId)} — ${facts.join(', ')}`,
    item && getStock().get(item.id) === 0 && t('reminders.stock.out'),
    day > lastGoodDay(scheduleId) && t('reminders.dose.expired'),
  ]).join(' · ')
}

function recallLine({ scheduleId }: RemindedDose) {
  const item = itemOf(scheduleId)
  const withdrawal = withdrawalOf(getItemVerdict(item))
  return withdrawal && `${t(`recall.${withdrawal}.title`)}: ${medicineName(item)}. ${t('recall.advice')}`
}

const wordDoses = (reminder: DoseReminder) => ({
  title: t(`reminders.dose.${reminder.kind}`, { time: reminder.time }),
  body: compact([
    ...uniq(reminder.doses.map(recallLine)),
    asLines(reminder.doses.map(dose => doseLine(dose, reminder)).sort()),
    reminder.kind === 'repeat' && t('reminders.dose.mayBeMarked'),
  ]).join('\n'),
})

/** Most of the hundreds of reminders that Android holds read alike. Make a new one whenever the records may differ. */
export function createDoseWording() {
  const expiryOf = memoize(lastGoodDay)
  const keyOf = ({ kind, day, time, doses }: DoseReminder) =>
    kind + time + doses.map(({ scheduleId, amount }) => `${scheduleId}/${amount}/${day > expiryOf(scheduleId)}`).join()
  return memoize(wordDoses, { getCacheKey: keyOf })
}
