import {
  type DoseCorrection,
  type DoseDraft,
  findDoses,
  lastIntakeOf,
  takenAtOf,
  type TimelineEntry,
} from '@sklyanka/core'
import { compact, partition, uniq } from 'es-toolkit'
import { create } from 'zustand'
import {
  doseTitle,
  recordCorrection,
  recordTaken,
  sameIngredientWarning,
  skipDoses,
  undoDoses,
  wallClockOf,
  whenInWords,
} from '@/entities/dose'
import { breachesInWords } from '@/entities/limit'
import { giverInWords } from '@/entities/person'
import { getCabinetState } from '@/entities/schedule'
import { shorten, t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import { choose, confirm, showToast, trySaving } from '@/shared/ui'

// What a press on a dose does: its questions, its record and its Undo.

const DOUBLE_TAP_MS = 600
const LONGEST_NAME = 50

/** Skip and Undo change places, and rows close up, so for a moment after any answer they take no press. */
export const useJustAnswered = create(() => 0)

function noteAnswer() {
  useJustAnswered.setState(count => count + 1)
  setTimeout(() => useJustAnswered.setState(count => count - 1), DOUBLE_TAP_MS)
}

export const correctDose = (household: Household, id: string, correction: DoseCorrection) =>
  recordCorrection(household, id, correction, getCabinetState)

/** With one Undo for exactly those that it changed. */
export const takeWithUndo = (household: Household, ids: readonly string[], onTime = false) =>
  trySaving(async () => {
    const taken = (await recordTaken(household, ids, getCabinetState, onTime)).map(({ id }) => id)
    if (taken.length > 0)
      showToast(t('today.takenCount', { count: taken.length }), { onUndo: () => undoDoses(household, taken) })
  })

const nameOf = (dose: DoseDraft) => shorten(doseTitle(dose), LONGEST_NAME)

function askWhen(missed: TimelineEntry, today: string, offersOtherTime: boolean) {
  const answers = (['now', 'onTime', 'other'] as const).filter(answer => answer !== 'other' || offersOtherTime)
  return choose({
    title: t('today.when.title'),
    message: t('today.intake.planned', { when: whenInWords(missed, today) }),
    choices: answers.map(value => ({ value, label: t(`today.when.${value}`) })),
  })
}

async function agreesDespite(breaches: readonly string[], facts: readonly (string | false | undefined)[] = []) {
  const warnings = uniq(compact([...breaches, ...facts]))
  if (warnings.length === 0) return true
  return confirm({
    title: t(breaches.length > 0 ? 'limits.breach.title' : 'safety.close.title'),
    message: [...warnings, t('safety.askIfUnsure')].join('\n\n'),
    confirmLabel: t('today.takeAnyway'),
    risky: true,
  })
}

export function agreesToShortGap(household: Household, doses: readonly DoseDraft[], today: string) {
  const [sources, { now }] = [household.getDoseSources(), household.moment()]
  const breaches = doses.flatMap(dose => breachesInWords(household, dose, dose.personId, now))
  const facts = doses.map(dose => {
    const schedule = household.getRecord('schedules', dose.scheduleId)
    const last = schedule && lastIntakeOf(schedule, sources.doses)
    if (last && now <= last.closeUntil)
      return `${nameOf(dose)}. ${t('safety.close.onDose', { when: whenInWords(wallClockOf(last.at), today) })}`
    // Only for a missed dose, since a pending one already shows this warning in its row.
    return dose.status === 'missed' && sameIngredientWarning(dose, sources, now)
  })
  return agreesDespite(breaches, facts)
}

/** For a dose that is recorded after it was taken. Only a limit is still worth a question. */
export const agreesToLateEntry = (household: Household, doses: readonly DoseDraft[], takenAt?: string) =>
  agreesDespite(
    doses.flatMap(dose => breachesInWords(household, dose, dose.personId, Date.parse(takenAt ?? dose.dueAt))),
  )

/**
 * The Taken of any screen, for doses of one time. It asks when a missed dose was taken, and warns of one that follows
 * the last too closely. `onOtherTime` adds the answer "At another time".
 */
export async function askAndTake(household: Household, shown: readonly TimelineEntry[], onOtherTime?: () => void) {
  noteAnswer()
  await household.syncBriefly()
  const moment = household.moment()
  const today = wallClockOf(moment.now).day
  const shownIds = shown.map(({ dose }) => dose.id)
  const [given, entries] = partition(
    findDoses(household.getDoseSources(), shownIds, moment),
    ({ dose }) => dose.status === 'taken',
  )
  const giver = given[0] && giverInWords(household, given[0].dose)
  if (giver) showToast(giver, { kind: 'info' })

  const missed = entries.find(({ dose }) => dose.status === 'missed')
  const when = missed ? await askWhen(missed, today, Boolean(onOtherTime)) : 'now'
  if (!when) return
  if (when === 'other') return onOtherTime?.()

  const doses = entries.map(({ dose }) => dose)
  if (!(await (when === 'now' ? agreesToShortGap(household, doses, today) : agreesToLateEntry(household, doses))))
    return
  const ids = doses.map(({ id }) => id)
  if (ids.length > 1) await takeWithUndo(household, ids, when === 'onTime')
  else await trySaving(() => recordTaken(household, ids, getCabinetState, when === 'onTime'))
}

/** The same questions, for a dose that is recorded with its own amount and no time. Undefined if the person backs out. */
export async function askAboutTime(household: Household, entry: TimelineEntry, today: string) {
  const when = entry.dose.status === 'missed' ? await askWhen(entry, today, false) : 'now'
  if (when === 'onTime')
    return (await agreesToLateEntry(household, [entry.dose])) ? { takenAt: entry.dose.dueAt } : undefined
  return when && (await agreesToShortGap(household, [entry.dose], today)) ? {} : undefined
}

/** It syncs first, since a later Skip would replace a Taken that this phone has not heard of. */
export async function skipWithUndo(household: Household, dose: DoseDraft) {
  noteAnswer()
  await household.syncBriefly()
  const giver = giverInWords(household, household.getRecord('doses', dose.id) ?? dose)
  if (giver) showToast(giver, { kind: 'info' })
  return trySaving(async () => {
    if ((await skipDoses(household, [dose.id])).length > 0)
      showToast(t('today.skipped', { name: nameOf(dose) }), { onUndo: () => undoDoses(household, [dose.id]) })
  })
}

/** Its own Undo puts the answer back as it was, with its amount and time. */
export function withdrawAnswer(household: Household, dose: DoseDraft) {
  noteAnswer()
  const answer = { ...dose, takenAt: dose.status === 'taken' ? takenAtOf(dose) : undefined }
  return trySaving(async () => {
    if ((await undoDoses(household, [dose.id])).length === 0) return
    const onPress = () => void trySaving(() => household.saveRecord('doses', answer))
    showToast(t('today.withdrawn', { name: nameOf(dose) }), { action: { label: t('today.putBack'), onPress } })
  })
}
