import { asMembersWrite, type CheckedWrite, deletesAPerson } from '@sklyanka/core'
import { eq } from 'drizzle-orm'
import type { Database } from '../database'
import type { HouseholdAccess } from '../households'
import { members } from '../households/tables'

export async function signWrite(db: Database, { householdId, login }: HouseholdAccess, write: CheckedWrite) {
  if (login === 'server') return write
  const logins = deletesAPerson(write)
    ? await db.select().from(members).where(eq(members.householdId, householdId))
    : []
  return asMembersWrite(write, login.userId, logins)
}
