import type { Departure } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { householdLabel } from '@/entities/household'
import { getUnsentPhotos } from '@/entities/photo'
import { logFailure } from '@/shared/events'
import { t } from '@/shared/i18n'
import { showNotice } from '@/shared/notifications'
import type { Household, HouseholdService } from '@/shared/records'
import { type Account, accountState } from '@/shared/session'

export interface DepartureNews {
  householdId: string
  name: string
  cause: Departure
  unsentCount: number
}

export const departuresOf = accountState<{ unread: DepartureNews[] }>('departures', { unread: [] })

export const replaceDeparture = (account: Account, householdId: string, news?: DepartureNews) =>
  departuresOf(account).save(({ unread }) => ({
    unread: unread.filter(other => other.householdId !== householdId).concat(news ?? []),
  }))

export const wordDeparture = ({ name, cause, unsentCount: count }: DepartureNews) => ({
  title: t(`sharing.departure.${cause}`, { name }),
  body: compact([t('sharing.departure.cleared'), count > 0 && t('sharing.departure.unsent', { count })]).join(' '),
})

async function clearFromPhone(household: Household, cause: Departure) {
  const { id: householdId, account, syncStatus } = household
  const unsentCount = syncStatus.unsentCount + getUnsentPhotos(household).length
  const news = { householdId, name: householdLabel(household), cause, unsentCount }
  if (cause !== 'left' || unsentCount > 0) {
    const notice = { id: `departure/${householdId}`, ...wordDeparture(news) }
    await replaceDeparture(account, householdId, news).catch(logFailure)
    await showNotice({ ...notice, withoutNames: 'same', screen: 'Home' }).catch(logFailure)
  }
  await account.removeHousehold(householdId)
}

/** A household that the list lacks is not wiped for that: its own sync says whether the membership has really ended. */
async function followList(account: Account, joinedIds: readonly string[], isFirstSync: boolean) {
  const joined = account.households.filter(({ isOwn }) => !isOwn)
  for (const household of joined) {
    const wasListed = household.syncStatus.problem !== 'notMember'
    if (joinedIds.includes(household.id) !== wasListed) void household.syncNow()
  }
  for (const id of joinedIds.filter(listed => joined.every(household => household.id !== listed))) {
    await account.addHousehold(id)
    await replaceDeparture(account, id)
  }
  // Someone who keeps everything in a relative's household must not open a new phone on an empty cabinet.
  const isOwnEmpty = Object.values(account.ownHousehold.view.getState().records).every(list => list.length === 0)
  if (isFirstSync && isOwnEmpty && joinedIds[0]) await account.showHousehold(joinedIds[0])
}

/** Keeps the households on the phone equal to the account's. Sync replies tell of them, so it asks for nothing. */
export const membershipWatch: HouseholdService = {
  start(household) {
    let hasSynced = !!household.syncStatus.lastSyncedAt
    return [
      household.onSyncEnded(async ({ reply, departure }) => {
        const isFirstSync = !hasSynced
        hasSynced ||= !!reply
        if (!household.isOpen) return
        if (departure) await clearFromPhone(household, departure)
        else if (reply && household.isOwn) await followList(household.account, reply.joinedIds ?? [], isFirstSync)
      }),
    ]
  },
}
