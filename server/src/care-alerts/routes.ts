import { careAlertSchema, findMember, isListed, MAX_CARE_ALERTS, MINUTE_MS, readAddress } from '@sklyanka/core'
import { eq } from 'drizzle-orm'
import { findUser, signedIn } from '../accounts'
import type { Context } from '../context'
import type { Database } from '../database'
import { senderTo } from '../delivery'
import { accessOf, changeRoster, householdParamsSchema } from '../households'
import { ApiError, defineRoute } from '../http'
import { languageOf } from '../http/read-request'
import { findRecord } from '../records'
import { isAlert } from './queries'
import { careAlerts } from './tables'

const ofHousehold = { path: '/households/:id/alerts', access: signedIn, params: householdParamsSchema }

async function requireReachable(db: Database, context: Context, userId: string) {
  const address = readAddress((await findUser(db, userId))?.authId ?? '')
  if (!address || typeof senderTo(context, address, 'alerts') === 'string')
    throw new ApiError(409, 'channel_unavailable', 'This server cannot send messages to your sign-in address.')
}

export const careAlertRoutes = [
  defineRoute({
    ...ofHousehold,
    method: 'put',
    summary:
      "Ask for a message to the caller's sign-in address when a person's dose is not confirmed, in Russian unless Accept-Language prefers English",
    body: careAlertSchema,
    refusals: { 409: '`too_many_alerts`, `person_unavailable` or `channel_unavailable`' },
    handle({ context, caller, params, body: { personId, delayMinutes, quietHours }, request }) {
      const { userId } = caller
      const access = accessOf(caller, { household: params.id }, 'viewer')
      return changeRoster(context, access, async (tx, roster) => {
        await requireReachable(tx, context, userId)
        const person = personId ? await findRecord(tx, access, 'people', personId) : undefined
        if (personId && !(person && isListed(person)))
          throw new ApiError(409, 'person_unavailable', 'This person is not in the household.')
        const isNew = !findMember(roster, userId)?.alerts.some(alert => alert.personId === personId)
        if (isNew && (await tx.$count(careAlerts, eq(careAlerts.userId, userId))) >= MAX_CARE_ALERTS)
          throw new ApiError(409, 'too_many_alerts', `An account can have alerts for ${MAX_CARE_ALERTS} people.`)

        const set = { delayMinutes, quietHours: quietHours ?? null, language: languageOf(request) } as const
        const toldUntil = new Date(context.now().getTime() - delayMinutes * MINUTE_MS)
        await tx
          .insert(careAlerts)
          .values({ householdId: roster.id, userId, personId, toldUntil, ...set })
          .onConflictDoUpdate({ target: [careAlerts.householdId, careAlerts.userId, careAlerts.personId], set })
      })
    },
  }),
  defineRoute({
    ...ofHousehold,
    method: 'delete',
    summary: "Stop the caller's messages about a person",
    query: careAlertSchema.pick({ personId: true }),
    async handle({ context, caller, params, query: { personId } }) {
      await changeRoster(context, accessOf(caller, { household: params.id }, 'viewer'), async (tx, { id }) =>
        tx.delete(careAlerts).where(isAlert({ householdId: id, userId: caller.userId, personId })),
      )
    },
  }),
]
