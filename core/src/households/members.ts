import { uniq } from 'es-toolkit'
import { type Person, type Schedule, type Tint, TINTS } from '../records'
import { slotsFrom } from '../schedules'
import type { Moment } from '../time'
import type { Member, Roster } from './schema'

/** Stands for the founder, whose records have no `personId`. */
export const FOUNDER = ''

export const personKeyOf = ({ personId }: { personId?: string }): string => personId ?? FOUNDER

type Members = Pick<Roster, 'members'> | undefined

/** The member who is this person. Undefined for someone with no login. */
export const loginOf = (roster: Members, personId = FOUNDER): Member | undefined =>
  roster?.members.find(member => member.personId === personId)

export const findMember = (roster: Members, userId: string | undefined): Member | undefined =>
  roster?.members.find(member => member.userId === userId)

export const ringsByDefault = (roster: Members, me: string, personId: string): boolean =>
  personId === me || !loginOf(roster, personId)

/** Those who have reminders that ring on nobody's phone. */
export function unremindedPeople({ members }: Roster, schedules: readonly Schedule[], { now, zone }: Moment): string[] {
  const silent = schedules.filter(one => !members.some(({ ringsFor }) => ringsFor.includes(personKeyOf(one))))
  return uniq(silent.filter(one => one.remind && !slotsFrom(one, now, zone).next().done).map(personKeyOf))
}

/** Someone with no login takes the zone of a member whose phone rings for them, preferably the asker's. */
export function zoneOfPerson(roster: Members, personId: string, askerId: string): string | undefined {
  const ringing = roster?.members.filter(({ zone, ringsFor }) => zone && ringsFor.includes(personId)) ?? []
  return (loginOf(roster, personId) ?? findMember({ members: ringing }, askerId) ?? ringing[0])?.zone
}

/** Green is kept for the founder. */
export const unusedTint = (people: readonly Pick<Person, 'tint'>[]): Tint =>
  TINTS.find(tint => tint !== 'green' && people.every(person => person.tint !== tint)) ?? 'green'

/** A reminder has no colour, so the name alone must tell two people apart. */
export function distinctName(name: string, taken: readonly string[]): string {
  const isTaken = (one: string) => taken.some(other => other.toLowerCase() === one.toLowerCase())
  let distinct = name
  for (let number = 2; isTaken(distinct); number++) distinct = `${name} ${number}`
  return distinct
}
