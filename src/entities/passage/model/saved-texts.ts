import {
  DAY_MS,
  type MedicineFacts,
  MONOGRAPH_LIMITS,
  MOST_MEDICINES_ASKED,
  quotableListSchema,
  quotableQueryOf,
  type QuotableTexts,
  quotableTextsSchema,
} from '@sklyanka/core'
import { chunk, difference, noop, pick, uniqBy } from 'es-toolkit'
import { api, isOnline } from '@/shared/api'
import { logFailure } from '@/shared/events'
import type { HouseholdService } from '@/shared/records'
import { type Account, type AccountService, accountState, refreshWithCabinet } from '@/shared/session'
import { openStorage } from '@/shared/storage'

const REFRESH_AFTER_MS = 7 * DAY_MS
/** Short, since the person is waiting to save a schedule or to take a dose. */
const LONGEST_WAIT_MS = 4000

const texts = () => openStorage('quotable-texts')
const listOf = accountState('quotable-texts', { savedAt: {} as Record<string, number> })

const keyOf = (account: Account, medicine: MedicineFacts) =>
  `${account.id}/${medicine.productId ?? JSON.stringify(quotableQueryOf(medicine))}`

const olderThan = (account: Account, age: number, medicines: MedicineFacts[]) =>
  medicines.filter(medicine => Date.now() - (listOf(account).getState().savedAt[keyOf(account, medicine)] ?? 0) > age)

async function fetchAndSave(account: Account, medicines: MedicineFacts[], timeout?: number) {
  for (const some of chunk(medicines, MOST_MEDICINES_ASKED)) {
    if (!isOnline()) return
    const { data } = await api.post<unknown>('/interaction-texts', { items: some.map(quotableQueryOf) }, { timeout })
    const { items } = quotableListSchema.parse(data)
    const keys = some.map(medicine => keyOf(account, medicine))
    if (!account.isOpen) return
    await texts().setMany(Object.fromEntries(keys.map((key, place) => [key, JSON.stringify(items[place])])))
    await listOf(account).save(({ savedAt }) => ({
      savedAt: { ...savedAt, ...Object.fromEntries(keys.map(key => [key, Date.now()])) },
    }))
  }
}

async function readSaved(account: Account, medicine: MedicineFacts) {
  const text = await texts().getItem(keyOf(account, medicine))
  return text ? quotableTextsSchema.parse(JSON.parse(text)) : undefined
}

/** It waits for the server only for those never saved, and gives undefined for what cannot be had. */
export async function loadQuotableTexts(
  account: Account,
  medicines: MedicineFacts[],
): Promise<(QuotableTexts | undefined)[]> {
  const unsaved = medicines.filter(medicine => !listOf(account).getState().savedAt[keyOf(account, medicine)])
  await fetchAndSave(account, unsaved, LONGEST_WAIT_MS).catch(noop)
  fetchAndSave(account, olderThan(account, DAY_MS, difference(medicines, unsaved))).catch(noop)
  return Promise.all(
    medicines.map(async medicine => (await readSaved(account, medicine).catch(logFailure)) ?? undefined),
  )
}

const medicinesAtHome = (account: Account) =>
  uniqBy(
    account.households.flatMap(household => household.getRecords('cabinet')),
    item => keyOf(account, item),
  )

async function keepOnly(account: Account, medicines: MedicineFacts[]) {
  const kept = medicines.map(medicine => keyOf(account, medicine))
  const unused = difference(
    (await texts().getAllKeys()).filter(key => key.startsWith(`${account.id}/`)),
    kept,
  )
  if (unused.length === 0) return
  await listOf(account).save(({ savedAt }) => ({ savedAt: pick(savedAt, kept) }))
  await texts().removeMany(unused)
}

async function saveMissing(account: Account) {
  const wanted = olderThan(account, REFRESH_AFTER_MS, medicinesAtHome(account).slice(0, MONOGRAPH_LIMITS.atHome))
  if (wanted.length === 0) return
  await fetchAndSave(account, wanted).catch(noop)
  if (account.isOpen) await keepOnly(account, medicinesAtHome(account))
}

/** Keeps what the cabinet's instructions say of other medicines, since a dose may be taken with no connection. */
export const cabinetQuotableTexts: HouseholdService = {
  start: refreshWithCabinet(saveMissing),
  erase: ({ account }) => keepOnly(account, medicinesAtHome(account)),
}

export const savedQuotableTexts: AccountService = { erase: account => keepOnly(account, []) }
