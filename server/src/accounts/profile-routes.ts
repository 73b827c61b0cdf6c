import { consentRequestSchema, profileRequestSchema, userSchema, type User } from '@sklyanka/core'
import { defineRoute } from '../http'
import { signedIn } from './access'
import type { DeleteAccount } from './deletion'
import { accountDeleted } from './sessions'
import { changeProfile, findUser, recordConsent } from './users'

function stillThere(user: User | undefined) {
  if (!user) throw accountDeleted()
  return user
}

export const createProfileRoutes = (deleteAccount: DeleteAccount) => [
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
    method: 'put',
    path: '/me/consent',
    summary: 'Record that the user agreed to this version of the text on processing health data',
    access: signedIn,
    body: consentRequestSchema,
    reply: userSchema,
    handle: async ({ context: { db, now }, caller, body }) =>
      stillThere(await recordConsent(db, caller.userId, body.version, now())),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account with its records and photos, and cancel its open orders',
    access: signedIn,
    handle: ({ context, caller }) => deleteAccount(context, caller.userId),
  }),
]
