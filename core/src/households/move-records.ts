import { uniq } from 'es-toolkit'
import type { CabinetItem, Dose, Person, Schedule } from '../records'
import { packsOfLink } from '../safety'
import { isListed, isTombstone, mapRecordKinds, RECORD_SCHEMAS, type RecordKind, type RecordOf } from '../sync'
import type { RecordLists } from '../transfer'
import { FOUNDER, personKeyOf } from './members'

// Who is who differs between households, so a record that changes household has to change its `personId` too.

type PersonMap = (personKey: string) => string

function withPeopleMapped(records: Partial<RecordLists>, keyOf: PersonMap): RecordLists {
  const mapped = (holder: object) => ({ ...holder, personId: keyOf(personKeyOf(holder)) || undefined })
  return mapRecordKinds(kind =>
    (records[kind] ?? []).map(record => {
      if (isTombstone(record) || !('personId' in RECORD_SCHEMAS[kind].shape)) return record
      const { earlier } = record as Partial<Schedule>
      const parts = earlier?.map(one => (one.part === 'person' ? { ...one, was: mapped(one.was) } : one))
      return { ...mapped(record), ...(parts && { earlier: parts }) }
    }),
  ) as RecordLists
}

/** The records as they would be if `me` had founded the household, so that this member can import their export. */
export function asFoundedBy(records: RecordLists, me: string, founder: Person): RecordLists {
  const people = [...records.people.filter(({ id }) => id !== me), founder]
  return withPeopleMapped({ ...records, people }, key => (key === me ? FOUNDER : key || founder.id))
}

export interface Move {
  itemIds: readonly string[]
  prescriptionIds: readonly string[]
  /** What remains of each item, which becomes its count at `countedAt`. */
  stock: ReadonlyMap<string, number>
  countedAt: string
  /** Who the mover is in the other household, and who else is there. */
  me: string
  peopleThere: readonly Person[]
}

/** What the chosen packs and prescriptions become in another household. People are matched there by name. */
export function recordsToMove(own: RecordLists, move: Move): RecordLists {
  const { itemIds, prescriptionIds, stock, countedAt, me, peopleThere } = move
  const listed = <Kind extends RecordKind>(kind: Kind) => own[kind].filter(isListed) as RecordOf<Kind>[]
  const moves = (itemId?: string) => itemIds.includes(itemId ?? '')

  const recounted = ({ stamps, placeId, setAside, countedWithout, ...item }: CabinetItem) => ({
    ...item,
    counted: stock.get(item.id) ?? 0,
    countedAt,
    updatedAt: countedAt,
  })
  const offOtherPacks = ({ secondItemId, secondAmount, ...dose }: Dose) => ({
    ...dose,
    itemId: moves(dose.itemId) ? dose.itemId : undefined,
  })

  const cabinet = listed('cabinet').flatMap(item => (moves(item.id) ? recounted(item) : []))
  const schedules = listed('schedules').filter(({ itemId }) => moves(itemId))
  const doses = listed('doses')
    .filter(({ scheduleId, itemId }) => (scheduleId ? schedules.some(({ id }) => id === scheduleId) : moves(itemId)))
    .map(offOtherPacks)
  const prescriptions = listed('prescriptions').filter(({ id }) => prescriptionIds.includes(id))
  const limits = listed('limits').filter(({ medicine }) => packsOfLink(medicine, cabinet).length > 0)

  const namedIds = uniq([...schedules, ...doses, ...limits, ...prescriptions].map(personKeyOf))
  const named = listed('people').filter(({ id }) => namedIds.includes(id))
  const namesakeOf = ({ name }: Person) => peopleThere.find(other => other.name.toLowerCase() === name.toLowerCase())
  const keys = new Map([[FOUNDER, me], ...named.map(person => [person.id, namesakeOf(person)?.id] as const)])
  const people = named.filter(person => !namesakeOf(person))
  return withPeopleMapped({ people, cabinet, schedules, doses, limits, prescriptions }, key => keys.get(key) ?? key)
}
