// Each change of a member's role is numbered and hashed into the deletion list, so that a restore cannot undo it.
import { type Role, roleSchema } from '@sklyanka/core'
import { eq, or, sql, type SQLWrapper } from 'drizzle-orm'
import { hasIdHashIn, idHashOf, noteDeleted } from '../accounts/users'
import type { Transaction } from '../database'
import { isMember } from './access'
import { households, members } from './tables'

type MemberRow = typeof members.$inferSelect

const changeIdOf = (key: string, number: number, role: Role) => `${key} ${number} ${role}`

/** Whether the list has the change of this number, to whichever role. */
export const hasRoleChangeIn = (key: SQLWrapper, number: SQLWrapper, idHashes: string[]) =>
  or(...roleSchema.options.map(role => hasIdHashIn(sql`concat_ws(' ', ${key}, ${number}, ${role}::text)`, idHashes)))

/** Gives hashes for the deletion list. */
export async function setRole(tx: Transaction, householdId: string, userId: string, role: Role) {
  if (role === 'owner') await tx.update(households).set({ ownerId: userId }).where(eq(households.id, householdId))
  const changed = await tx
    .update(members)
    .set({ canEdit: role !== 'viewer', roleChanges: sql`${members.roleChanges} + 1` })
    .where(isMember(householdId, userId))
    .returning()
  const changes = changed.map(({ key, roleChanges }) => ({ id: changeIdOf(key, roleChanges, role) }))
  return noteDeleted(tx, changes)
}

/** The roles that the member was given after this row was written, in order. */
export function* laterRolesOf({ key, roleChanges }: MemberRow, idHashes: ReadonlySet<string>) {
  for (let number = roleChanges + 1; ; number++) {
    const role = roleSchema.options.find(one => idHashes.has(idHashOf(changeIdOf(key, number, one))))
    if (!role) return
    yield role
  }
}
