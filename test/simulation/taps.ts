import { dayAt, pauseSchedule, REMOVABLE_KINDS, resumeSchedule, timelineOn, toInstant } from '@sklyanka/core'
import {
  recordAsNeeded,
  recordCorrection,
  recordTaken,
  skipDoses,
  undoDoses,
} from '../../src/entities/dose/model/answers'
import { changesBy, removeRecord, restoreRecord } from '../../src/shared/records'
import type { Action, Scene } from './forms'
import type { Entry } from './oracle'
import type { Fields, Records } from './subjects'

// What people do outside forms, through the app's own functions.

/** Split doses come from `takeAsNeeded`, which names its packs itself. */
const noSpares = () => ({ items: [] })

export function answerDose({ household, typist, random }: Scene): Action | undefined {
  const moment = household.moment()
  const { dose } = typist.someOf(timelineOn(household.getDoseSources(), dayAt(moment.now, moment.zone), moment)) ?? {}
  if (!dose) return undefined
  const amount = typist.amount()
  const onTime = dose.status === 'missed' ? dose.dueAt : undefined
  const [typed, save] = random.pick<[Fields, () => Promise<unknown>]>([
    [{ status: 'taken', takenAt: onTime }, () => recordTaken(household, [dose.id], noSpares, !!onTime)],
    [{ status: 'taken' }, () => recordTaken(household, [dose.id], noSpares)],
    [{ status: 'taken', amount }, () => recordCorrection(household, dose.id, { amount }, noSpares)],
    [{ status: 'skipped' }, () => skipDoses(household, [dose.id])],
    [{ status: 'pending', secondItemId: undefined, secondAmount: undefined }, () => undoDoses(household, [dose.id])],
  ])
  const meant = { ...dose, takenAt: undefined, ...typed, actedAt: toInstant(moment.now) }
  const wasAllowed = ({ doses }: Records) =>
    doses.some(({ id, actedAt }) => id === dose.id && actedAt === meant.actedAt)
  return { save, entries: saved => (wasAllowed(saved) ? [{ kind: 'doses', meant }] : []) }
}

export function takeAsNeeded({ household, records, typist, random }: Scene): Action | undefined {
  const [item, second] = [typist.someOf(records.cabinet), typist.someOf(records.cabinet)]
  if (!item) return undefined
  const intake = {
    id: typist.newId('as-needed'),
    personId: typist.someOf(records.people)?.id,
    amount: random.pick([1 / 3, 2, typist.amount()]),
    ...(second !== item && { secondItemId: second?.id, secondAmount: 0.25 }),
  }
  const { unit, strength, inn, customName: name } = item
  const actedAt = toInstant(household.moment().now)
  const meant = { ...intake, status: 'taken', actedAt, itemId: item.id, name, unit, strength, inn }
  return { save: () => recordAsNeeded(household, { ...intake, item }), entries: () => [{ kind: 'doses', meant }] }
}

export function acknowledge({ household, random }: Scene): Action {
  const meant = { id: `warning-${random.between(1, 3)}` }
  return {
    save: () => household.saveRecord('acknowledgements', meant),
    entries: () => [{ kind: 'acknowledgements', meant }],
  }
}

/** Which records go or come back together is tested apart, so here the phone's own result says what was meant. */
export const deletionsBetween = (held: Records, saved: Records): Entry[] =>
  REMOVABLE_KINDS.flatMap(kind =>
    (held[kind] as Fields[]).flatMap((shown): Entry[] => {
      const { removedAt, state }: Fields = (saved[kind] as Fields[]).find(({ id }) => id === shown.id)!
      if (removedAt === shown.removedAt && state === shown.state) return []
      return [{ kind, shown, meant: { ...shown, removedAt, state } }]
    }),
  )

export function pauseOrResume({ household, records, typist }: Scene): Action | undefined {
  const shown = typist.someOf(records.schedules.filter(({ state }) => state !== 'ended'))
  if (!shown) return undefined
  const [rule, state] = shown.state === 'active' ? [pauseSchedule, 'paused'] : [resumeSchedule, 'active']
  return {
    save: async () => household.commitChanges(await changesBy(household, rule, shown)),
    entries: () => [{ kind: 'schedules', shown, meant: { ...shown, state } }],
  }
}

export function deleteOrRestore({ household, records, typist, random }: Scene, held: Records): Action | undefined {
  const entries = (saved: Records) => deletionsBetween(held, saved)
  const removed = typist.someOf(household.view.getState().removed)
  if (removed && random.chance(0.6))
    return { save: () => restoreRecord(household, removed.kind, removed.record.id), entries }
  const kind = typist.someOf(REMOVABLE_KINDS.filter(one => records[one].length > 0))
  const record = kind && typist.someOf<Fields>(records[kind])
  return record && { save: () => removeRecord(household, kind, record.id, random.chance(0.5)), entries }
}
