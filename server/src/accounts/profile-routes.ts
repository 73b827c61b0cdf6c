import { profileRequestSchema, userSchema, type User } from '@sklyanka/core'
import { eq } from 'drizzle-orm'
import { inTransaction } from '../database'
import type { Domain } from '../domain'
import { defineRoute } from '../http'
import { signedIn } from './access'
import { forgetAddress } from './codes'
import { accountDeleted } from './sessions'
import { users } from './tables'
import { changeProfile, deleteUser, findUser } from './users'

function stillThere(user: User | undefined) {
  if (!user) throw accountDeleted()
  return user
}

export const createProfileRoutes = (domains: Domain[]) => [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'The signed-in user',
    access: signedIn,
    reply: userSchema,
    handle: async ({ context, caller }) => stillThere(await findUser(context.db, caller.userId)),
  }),
  defineRoute({
    method: 'put',
    path: '/me',
    summary: 'Change the fields that are sent. null clears the name or the city',
    access: signedIn,
    body: profileRequestSchema,
    reply: userSchema,
    handle: async ({ context, caller, body }) => stillThere(await changeProfile(context.db, caller.userId, body)),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account with its records and photos, and cancel its open orders',
    access: signedIn,
    handle: ({ context, caller: { userId } }) =>
      inTransaction(context.db, async tx => {
        // The lock waits for this user's writes under way, and keeps new ones out.
        const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update')
        if (!user) return
        for (const domain of domains) await domain.beforeAccountDeletion?.(tx, userId, context)
        await forgetAddress(tx, context.secret, user.authId)
        await deleteUser(tx, userId)
      }),
  }),
]
