import assert from 'node:assert/strict'
import { type CabinetItem, type Dose, isTombstone, readRecord, RECORD_KINDS, type RecordKind } from '@sklyanka/core'
import { difference } from 'es-toolkit'
import type { RecordSet } from '../../src/shared/records/engine'
import { SLOWEST_CLOCK_READING_MS } from '../../src/shared/records/engine/stamps'
import { AMOUNTS, COUNT, factsOf, type Fields, photoIdsOf, type Records, withContent } from './subjects'

// The oracle knows what people typed and when they truly did. It uses neither the merge nor the stock function.

/** What a person meant by one save. */
export interface Entry {
  kind: RecordKind
  /** What the form opened on, and that with what they typed. */
  shown?: Fields
  meant: Fields
  /** Subjects that count as typed even where they are as shown. */
  confirmed?: string[]
  /** Subjects that the app may have written along with it. They may stand, and need not. */
  carried?: string[]
}

interface Deed {
  value: string
  at: number
  phone: object
  isCarried: boolean
  /** Earlier deeds that its phone had surely seen. */
  follows: Deed[]
  /** The medicine that a schedule's amounts or pack were chosen for. */
  medicine?: string
  intake?: Intake
  /** For a count, the intakes that its phone had seen. */
  afterIntakes?: Set<Intake | undefined>
}

interface Intake {
  at: number
  afterCounts: (Deed | undefined)[]
}

const drawsOnStock = (dose: Dose, item: CabinetItem) =>
  dose.status === 'taken' && (dose.countsAt ?? dose.takenAt!) > item.countedAt

function plainRemaining(item: CabinetItem, doses: Dose[]) {
  let left = item.counted
  function subtract(amount: number, unit?: string) {
    const inPack = item.otherUnits?.find(other => other.unit === unit)?.packQty
    if (unit === item.unit) left -= amount
    else if (inPack && item.packQty) left -= (amount / inPack) * item.packQty
  }
  for (const { itemId, amount, unit } of item.setAside ?? [])
    if (!item.countedWithout?.includes(itemId)) subtract(amount, unit)
  for (const dose of doses.filter(each => drawsOnStock(each, item))) {
    const { itemId, secondItemId, amount, secondAmount = 0, unit } = dose
    const share = (itemId === item.id ? amount - secondAmount : 0) + (secondItemId === item.id ? secondAmount : 0)
    subtract(share, unit)
  }
  return Math.max(0, left)
}

export function checkStock(stock: ReadonlyMap<string, number>, { cabinet, doses }: Records) {
  for (const item of cabinet) {
    const [shown, expected] = [stock.get(item.id)!, plainRemaining(item, doses)]
    assert(Math.abs(shown - expected) < 0.001, `${item.id} has ${shown} left, and should have ${expected}`)
  }
}

const valid = new WeakSet<object>()

/** Gives the versions that it had not checked before. */
export function checkValidity(records: RecordSet) {
  const checked = []
  for (const kind of RECORD_KINDS) {
    for (const record of records[kind]) {
      if (valid.has(record)) continue
      const reading = readRecord(kind, record, record.updatedAt)
      assert('record' in reading, `${record.id} is invalid: ${JSON.stringify(reading)}`)
      valid.add(record)
      checked.push({ kind, record })
    }
  }
  return checked
}

/** With `steadyClocks`, each wrong by a constant, the truly later deed must win. Otherwise only one made in knowledge. */
export function createOracle(steadyClocks: boolean) {
  const deeds = new Map<string, Deed[]>()
  const written = new Set<string>()
  const erased = new Set<string>()
  const counts = new Set<string>()
  const photos = { added: new Map<string, string[]>(), removed: new Set<string>(), kept: new Set<string>() }

  const deedsOn = (kind: RecordKind, id: string, subject: string) => deeds.get(`${kind}/${id}: ${subject}`) ?? []
  const countKey = ({ id, counted }: Fields) => `${id} ${counted.toFixed(3)}`
  const isSurelyAfter = (one: { at: number }, other: { at: number }) =>
    steadyClocks && one.at > other.at + SLOWEST_CLOCK_READING_MS

  /** The deed that gave a record this subject, where only one could have. */
  function sourceOf(kind: RecordKind, record: Fields | undefined, subject?: string) {
    if (!record) return undefined
    const [name, value] = [...factsOf(kind, record)].find(([each]) => !subject || each === subject) ?? []
    const [only, another] = deedsOn(kind, record.id, name!).filter(deed => deed.value === value)
    return another ? undefined : only
  }

  /** Called for each entry that reached its phone's disk. `held` is what that phone had until then. */
  function accept(
    { kind, shown, meant, confirmed = [], carried = [] }: Entry,
    held: Records,
    phone: object,
    at: number,
  ) {
    const name = `${kind}/${meant.id}`
    const before = (held[kind] as Fields[]).find(({ id }) => id === meant.id)
    written.add(name)
    if (kind === 'cabinet') counts.add(countKey(meant))
    if (shown?.keptPhoto) photos.kept.add(shown.keptPhoto)
    const [had, has] = [photoIdsOf(shown ?? {}), photoIdsOf(meant)]
    photos.added.set(name, [...(photos.added.get(name) ?? []), ...difference(has, had)])
    for (const id of difference(had, has)) photos.removed.add(id)

    const shownFacts = shown && factsOf(kind, shown)
    for (const [subject, value] of factsOf(kind, meant)) {
      const isCarried = carried.includes(subject) && (!shown || shownFacts?.get(subject) === value)
      if (shownFacts?.get(subject) === value && !confirmed.includes(subject) && !isCarried) continue
      const earlier = deedsOn(kind, meant.id, subject)
      const source = sourceOf(kind, before, subject)
      const deed: Deed = {
        value,
        at,
        phone,
        isCarried,
        follows: earlier.filter(one => one.phone === phone || one === source),
      }
      if (kind === 'schedules' && [AMOUNTS, 'itemId'].includes(subject)) deed.medicine = meant.medicineChangedAt ?? ''
      if (subject === COUNT && !isCarried)
        deed.afterIntakes = new Set(
          held.doses.filter(dose => dose.takenAt).map(dose => sourceOf('doses', dose)?.intake),
        )
      if (kind === 'doses' && meant.status === 'taken')
        deed.intake =
          before?.status === 'taken'
            ? source?.intake
            : { at, afterCounts: held.cabinet.map(item => sourceOf('cabinet', item, COUNT)) }
      if (meant.takenAt && before?.status !== 'taken') deed.intake = undefined
      deeds.set(`${name}: ${subject}`, [...earlier, deed])
    }
  }

  function checkSubject(kind: RecordKind, record: Fields, subject: string, value: string) {
    const rivals = deedsOn(kind, record.id, subject).filter(
      ({ medicine }) => medicine === undefined || medicine === (record.medicineChangedAt ?? ''),
    )
    const isReplaced = (deed: Deed) =>
      rivals.some(later => !later.isCarried && (later.follows.includes(deed) || isSurelyAfter(later, deed)))
    const lastTyped = rivals.filter(deed => !isReplaced(deed)).map(deed => deed.value)
    assert(
      lastTyped.includes(value),
      `${record.id}: "${subject}" is ${value}, and was last typed as ${lastTyped.join(' or ')}`,
    )
  }

  function checkPhotos(kind: RecordKind, record: Fields) {
    const listed = photoIdsOf(record)
    for (const id of photos.added.get(`${kind}/${record.id}`) ?? [])
      assert(listed.includes(id) || photos.removed.has(id), `${record.id} lost ${id}, which nobody removed`)
    for (const id of listed.filter(one => photos.removed.has(one)))
      assert(id === record.keptPhoto || photos.kept.has(id), `${record.id} has the removed ${id} again`)
  }

  function checkCount(item: CabinetItem, doses: Dose[]) {
    assert(counts.has(countKey(item)), `${item.id} holds a count that nobody made`)
    const count = sourceOf('cabinet', item, COUNT)
    for (const dose of doses.filter(({ itemId }) => itemId === item.id)) {
      const intake = sourceOf('doses', dose)?.intake
      if (!intake || !count?.afterIntakes) continue
      if (intake.afterCounts.includes(count) || isSurelyAfter(intake, count))
        assert(drawsOnStock(dose, item), `${dose.id} was taken after the count and is lost from stock`)
      if (count.afterIntakes.has(intake) || isSurelyAfter(count, intake))
        assert(!drawsOnStock(dose, item), `${dose.id} was taken before the count and is subtracted twice`)
    }
  }

  function checkOutcome(records: RecordSet) {
    checkValidity(records)
    const names: string[] = []
    for (const kind of RECORD_KINDS) {
      for (const record of records[kind] as Fields[]) {
        const name = `${kind}/${record.id}`
        // The app stores a schedule's unanswered doses by itself.
        if (kind === 'doses' && !record.actedAt && !written.has(name)) continue
        names.push(name)
        if (isTombstone(record as never)) {
          assert(erased.has(name), `${name} is deleted for good, and nobody asked for that`)
          continue
        }
        const mayBeOrphaned =
          kind === 'schedules' && record.state === 'ended' && [...erased].some(one => one.startsWith('cabinet'))
        for (const [subject, value] of factsOf(kind, record))
          if (subject !== 'state' || !mayBeOrphaned) checkSubject(kind, record, subject, value)
        checkPhotos(kind, record)
      }
    }
    assert.deepEqual(names.sort(), [...written].sort(), 'A record is lost or has a twin')
    const { cabinet, doses } = withContent(records)
    for (const item of cabinet) checkCount(item, doses)
  }

  return { accept, checkOutcome, allowErasing: (kind: RecordKind, id: string) => erased.add(`${kind}/${id}`) }
}
