import assert from 'node:assert/strict'
import { type CabinetItem, type Dose, isTombstone, RECORD_KINDS, type RecordKind } from '@sklyanka/core'
import type { RecordChange, RecordSet } from '../../src/shared/records/engine'
import { SLOWEST_CLOCK_READING_MS } from '../../src/shared/records/engine/stamps'
import { type LiveRecords, liveOf, MARK_FIELDS } from './household'

// The oracle knows what people did and when they truly did it. It uses neither the merge nor the stock function.

interface Deed {
  /** The record, or the item's count, that it changed. */
  subject: string
  mark: unknown
  /** The mark that its phone showed at the time. */
  replaced: unknown
  at: number
  byClock?: boolean
  intake?: Intake
  /** For a count, the intakes that its phone had seen. */
  follows?: Set<Intake | undefined>
}

interface Intake {
  at: number
  /** The counts that its phone showed. */
  follows: number[]
}

const markOf = (kind: RecordKind, record?: object): unknown => record && Reflect.get(record, MARK_FIELDS[kind] ?? '')

function plainRemaining(item: CabinetItem, doses: Dose[]) {
  const counting = doses.filter(
    dose => dose.itemId === item.id && dose.status === 'taken' && dose.takenAt! > item.countedAt,
  )
  return Math.max(0, Math.round(counting.reduce((left, dose) => left - dose.amount, item.counted) * 1000) / 1000)
}

export function checkStock(stock: ReadonlyMap<string, number>, { cabinet, doses }: LiveRecords) {
  assert.deepEqual(stock, new Map(cabinet.map(item => [item.id, plainRemaining(item, doses)])), 'Stock is wrong')
}

/** With `steadyClocks`, each wrong by a constant, the truly later deed must win. Otherwise only one made in knowledge. */
export function createOracle(steadyClocks: boolean) {
  const deeds: Deed[] = []
  const deleted = new Set<string>()
  const written = new Set<string>()
  const deedOf = (subject: string, mark: unknown) => deeds.find(deed => deed.subject === subject && deed.mark === mark)
  const intakeOf = (dose?: Dose) => dose && deedOf(`doses/${dose.id}`, dose.name)?.intake
  const isSurelyAfter = (one: { at: number }, other: { at: number }) =>
    steadyClocks && one.at > other.at + SLOWEST_CLOCK_READING_MS

  /** Called for each change that reached its phone's disk. */
  function accept(change: RecordChange, shown: LiveRecords, at: number) {
    const id = 'delete' in change ? change.delete : change.save.id
    const subject = `${change.kind}/${id}`
    written.add(subject)
    if ('delete' in change) return void deleted.add(subject)

    const before = shown[change.kind].find(record => record.id === id)
    const deed: Deed = { subject, at, mark: markOf(change.kind, change.save), replaced: markOf(change.kind, before) }
    if (change.kind === 'cabinet' && !change.save.countedAt) {
      const [mark, replaced] = [change.save.counted, (before as CabinetItem | undefined)?.counted]
      deeds.push({ subject: `count/${id}`, at, mark, replaced, follows: new Set(shown.doses.map(intakeOf)) })
    }
    if (change.kind === 'doses') {
      deed.byClock = !change.save.actedAt
      if (change.save.status === 'taken')
        deed.intake = intakeOf(before as Dose) ?? { at, follows: shown.cabinet.map(item => item.counted) }
    }
    if (deed.mark !== deed.replaced) deeds.push(deed)
  }

  function checkWinner(subject: string, mark: unknown) {
    const winner = deedOf(subject, mark)
    assert(winner, `${subject} holds what nobody wrote`)
    for (const rival of deeds.filter(deed => deed.subject === subject && !deed.byClock)) {
      assert(!winner.byClock, `${subject}: the clock beat a person's answer`)
      assert.notEqual(rival.replaced, mark, `${subject}: write ${rival.mark} was lost to the one that it replaced`)
      assert(!isSurelyAfter(rival, winner), `${subject}: write ${rival.mark} was lost to an earlier one`)
    }
    return winner
  }

  function checkCount(item: CabinetItem, doses: Dose[]) {
    const count = checkWinner(`count/${item.id}`, item.counted)
    for (const dose of doses.filter(({ itemId }) => itemId === item.id)) {
      const intake = intakeOf(dose)
      if (!intake) continue
      const lowersStock = dose.status === 'taken' && dose.takenAt! > item.countedAt
      if (intake.follows.includes(item.counted) || isSurelyAfter(intake, count))
        assert(lowersStock, `${dose.id} was taken after the count and is lost from stock`)
      if (count.follows?.has(intake) || isSurelyAfter(count, intake))
        assert(!lowersStock, `${dose.id} was taken before the count and is subtracted twice`)
    }
  }

  function checkOutcome(records: RecordSet) {
    const all = RECORD_KINDS.flatMap(kind =>
      records[kind].map(record => ({ kind, record, subject: `${kind}/${record.id}` })),
    )
    assert.deepEqual(all.map(({ subject }) => subject).sort(), [...written].sort(), 'A record is lost or has a twin')
    for (const { kind, record, subject } of all) {
      assert.equal(isTombstone(record), deleted.has(subject), `${subject}: deleted, or back, against its history`)
      if (isTombstone(record) || !MARK_FIELDS[kind]) continue
      const orphaned = 'state' in record && deleted.has(`cabinet/${record.itemId}`)
      if ('state' in record) assert.equal(record.state, orphaned ? 'ended' : 'active', subject)
      if (!orphaned) checkWinner(subject, markOf(kind, record))
    }
    const { cabinet, doses } = liveOf(records)
    for (const item of cabinet) checkCount(item, doses)
  }

  return { accept, checkOutcome }
}
