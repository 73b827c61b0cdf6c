import { householdChangeSchema, membershipSchema, newHouseholdSchema, roleSchema } from '@sklyanka/core'
import { eq } from 'drizzle-orm'
import { z } from 'zod'
import { signedIn } from '../accounts'
import { defineRoute } from '../http'
import { accessOf, householdParamsSchema } from './access'
import { changeRole, eraseHousehold, makeHousehold, removeMember } from './memberships'
import { changeRoster, endAccess, listMemberships } from './roster'
import { households } from './tables'

const oneHousehold = { path: '/households/:id', access: signedIn, params: householdParamsSchema }
const oneMember = {
  path: '/households/:id/members/:userId',
  access: signedIn,
  params: householdParamsSchema.extend({ userId: z.string() }),
}

export const householdRoutes = [
  defineRoute({
    method: 'get',
    path: '/households',
    summary: "The caller's households, their own first",
    access: signedIn,
    reply: z.object({ items: z.array(membershipSchema) }),
    handle: async ({ context, caller }) => ({ items: await listMemberships(context, caller.userId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/households',
    summary: 'Make a household, with the caller as its founder and owner',
    access: signedIn,
    body: newHouseholdSchema,
    reply: membershipSchema,
    refusals: { 409: '`too_many_households`' },
    handle: ({ context, caller, body }) => makeHousehold(context, caller, body),
  }),
  defineRoute({
    ...oneHousehold,
    method: 'put',
    summary: 'Name a household. For its owner',
    body: householdChangeSchema,
    async handle({ context, caller, params, body }) {
      await changeRoster(context, accessOf(caller, { household: params.id }, 'owner'), async (tx, { id }) =>
        tx.update(households).set(body).where(eq(households.id, id)),
      )
    },
  }),
  defineRoute({
    ...oneHousehold,
    method: 'delete',
    summary: 'Erase a household with its records and photos. For an owner who is its only member',
    refusals: { 409: '`has_members` or `own_household`' },
    handle: ({ context, caller, params }) =>
      endAccess(context, accessOf(caller, { household: params.id }, 'owner'), eraseHousehold),
  }),
  defineRoute({
    ...oneMember,
    method: 'put',
    summary: "Change a member's role. For the owner, who becomes an editor by making another member the owner",
    body: z.object({ role: roleSchema }),
    refusals: { 409: '`owner_stays` or `own_household`' },
    handle: ({ context, caller, params, body }) =>
      endAccess(context, accessOf(caller, { household: params.id }, 'owner'), (tx, roster) =>
        changeRole(tx, roster, params.userId, body.role),
      ),
  }),
  defineRoute({
    ...oneMember,
    method: 'delete',
    summary: 'Leave a household or, as its owner, remove a member',
    refusals: { 409: '`owner_stays` or `own_household`' },
    handle({ context, caller, params: { id, userId } }) {
      const isLeaving = userId === caller.userId
      const access = accessOf(caller, { household: id }, isLeaving ? 'viewer' : 'owner')
      return endAccess(context, access, (tx, roster) =>
        removeMember(tx, roster, userId, isLeaving ? 'left' : 'removed', context.now()),
      )
    },
  }),
]
