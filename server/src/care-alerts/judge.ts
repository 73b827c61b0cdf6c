import {
  CARE_MESSAGES_A_DAY,
  clockTimeAt,
  dayAt,
  findMember,
  judgeDoses,
  quietUntil,
  toInstant,
  zoneOfPerson,
} from '@sklyanka/core'
import { invariant } from 'es-toolkit'
import type { Context } from '../context'
import {
  type AlertProgress,
  claimDueHouseholds,
  claimMessage,
  isAlert,
  readWatched,
  releaseHouseholds,
  type WatchedHousehold,
} from './queries'
import { careAlerts } from './tables'
import { claimLengthOf, tellCarer, USUAL_ZONE } from './tell-carer'
import { wordAlert } from './wording'

/** What is left waits for the next pass, so that a server which is stopping is not held up. */
const LONGEST_PASS_MS = 10_000

/** Sends what is due for one alert. Gives the time at which to look at it again. */
async function judgeAlert(context: Context, household: WatchedHousehold, progress: AlertProgress) {
  const { roster, people } = household
  const { userId, personId, address, language, wasTried } = progress
  const carer = findMember(roster, userId)
  const alert = carer?.alerts.find(one => one.personId === personId)
  invariant(carer && alert, 'The roster and the alerts are read in one statement')

  const now = context.now().getTime()
  const carersZone = carer.zone ?? USUAL_ZONE
  const zone = zoneOfPerson(roster, personId, userId) ?? carersZone
  const { unconfirmed, nextAt } = judgeDoses(household, alert, { now, zone })
  const untold = unconfirmed.filter(({ at }) => at > Date.parse(progress.toldUntil))
  const latest = untold.at(-1)
  if (!latest) return nextAt
  const quietEnd = quietUntil(alert, { now, zone: carersZone })
  if (quietEnd) return quietEnd

  const retryAt = now + claimLengthOf(context)
  if (!(await claimMessage(context.db, progress, now, retryAt))) return retryAt
  const sentOn = dayAt(now, carersZone)
  const sentCount = (progress.sentOn === sentOn ? progress.sentCount : 0) + 1
  const facts = {
    personName: personId ? people.find(({ id }) => id === personId)?.name : roster.founderName,
    times: untold.map(({ time }) => time),
    zone: clockTimeAt(now, zone) === clockTimeAt(now, carersZone) ? undefined : zone,
    isLastToday: sentCount === CARE_MESSAGES_A_DAY,
  }
  const message = wordAlert(language, facts)
  if (sentCount <= CARE_MESSAGES_A_DAY && !(await tellCarer(context, address, message, wasTried))) return retryAt
  // Only now, so that a kill can repeat the message but never lose it.
  await context.db
    .update(careAlerts)
    .set({ toldUntil: new Date(latest.at), claimedUntil: null, sentOn, sentCount })
    .where(isAlert(progress))
  return nextAt
}

/** Null once the household has no alert. One that fails does not keep the others from being judged. */
async function judgeHousehold(context: Context, household: WatchedHousehold) {
  const retryLater = (err: unknown) => {
    context.log.error({ err }, "a carer's alert failed")
    return context.now().getTime() + claimLengthOf(context)
  }
  const times = await Promise.all(household.progress.map(one => judgeAlert(context, household, one).catch(retryLater)))
  return times.length > 0 ? toInstant(Math.min(...times)) : null
}

/** Reads only the households whose `judge_at` has come: a dose's delay has run out there, or something has changed. */
export async function sendCareAlerts(context: Context) {
  const deadline = performance.now() + LONGEST_PASS_MS
  while (performance.now() < deadline) {
    const now = context.now().getTime()
    const until = toInstant(now + claimLengthOf(context))
    const claims = await claimDueHouseholds(context.db, { now: toInstant(now), until })
    if (claims.length === 0) return
    const watched = await readWatched(context.db, claims, now)
    const times = claims.map(async claim => {
      const household = watched.find(({ roster }) => roster.id === claim.id)
      return { ...claim, at: household ? await judgeHousehold(context, household) : null }
    })
    await releaseHouseholds(context.db, await Promise.all(times))
  }
}
