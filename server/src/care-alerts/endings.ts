// A carer takes silence to mean that all is well, so they are told when someone else's act ends their alert.
import { DAY_MS, findMember, quietUntil, type Roster } from '@sklyanka/core'
import { and, eq, getTableColumns, inArray, lte, type SQL, sql } from 'drizzle-orm'
import { users } from '../accounts/tables'
import type { Context } from '../context'
import type { Transaction } from '../database'
import { listRecords } from '../records'
import { careAlerts, endedAlerts } from './tables'
import { claimLengthOf, tellCarer, USUAL_ZONE } from './tell-carer'
import { type EndingCause, wordEnding } from './wording'

const NOTICES_AT_ONCE = 20
/** A notice holds the name of a person whose other data is erased, so it is not tried for ever. */
export const NOTICE_LIFE_MS = 3 * DAY_MS

/** Call it with the household locked, while its people still have their names. */
export async function endAlerts(tx: Transaction, roster: Roster, cause: EndingCause, now: Date, which?: SQL) {
  const ended = await tx
    .delete(careAlerts)
    .where(and(eq(careAlerts.householdId, roster.id), which))
    .returning()
  if (ended.length === 0) return
  const people = await listRecords(tx, roster.id, 'people')
  const notices = ended.map(({ userId, personId, delayMinutes, quietHours, language }) => {
    const moment = { now: now.getTime(), zone: findMember(roster, userId)?.zone ?? USUAL_ZONE }
    const quietEnd = quietUntil({ personId, delayMinutes, quietHours: quietHours ?? undefined }, moment)
    return {
      userId,
      language,
      cause,
      personName: personId ? people.find(({ id }) => id === personId)?.name : roster.founderName,
      dueAt: new Date(quietEnd ?? moment.now),
      expiresAt: new Date(moment.now + NOTICE_LIFE_MS),
    }
  })
  await tx.insert(endedAlerts).values(notices)
}

export async function sendEndingNotices(context: Context) {
  const [{ db }, now] = [context, context.now()]
  const due = db
    .select({ id: endedAlerts.id })
    .from(endedAlerts)
    .where(lte(endedAlerts.dueAt, now))
    .orderBy(endedAlerts.dueAt)
    .limit(NOTICES_AT_ONCE)
    .for('update', { skipLocked: true })
  const claimed = await db
    .update(endedAlerts)
    .set({ dueAt: new Date(now.getTime() + claimLengthOf(context)), tries: sql`${endedAlerts.tries} + 1` })
    .from(users)
    .where(and(inArray(endedAlerts.id, due), eq(users.id, endedAlerts.userId)))
    .returning({ ...getTableColumns(endedAlerts), address: users.authId })

  const sendings = claimed.map(async ({ id, address, language, cause, personName, tries, expiresAt }) => {
    const isTold = await tellCarer(context, address, wordEnding(language, personName ?? undefined, cause), tries > 1)
    if (isTold || expiresAt <= now) await db.delete(endedAlerts).where(eq(endedAlerts.id, id))
  })
  await Promise.all(sendings)
}
