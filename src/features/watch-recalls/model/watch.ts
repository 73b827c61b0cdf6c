import { type CabinetItem, itemName, MINUTE_MS, packKey, toInstant, verdictNews, withdrawalOf } from '@sklyanka/core'
import { uniqBy } from 'es-toolkit'
import { forgetUnusedVerdicts } from '@/entities/pack-check'
import {
  changeItemVerdict,
  fetchVerdicts,
  getItemVerdict,
  onVerdictsChange,
  rememberVerdicts,
  wordNews,
} from '@/entities/verdict'
import { onReconnect } from '@/shared/api'
import { onBackgroundTurn } from '@/shared/background'
import { onForeground } from '@/shared/clock'
import { oneAtATime } from '@/shared/events'
import { showNotice } from '@/shared/notifications'
import type { Household, HouseholdService } from '@/shared/records'

const ROUTINE_INTERVAL_MS = 10 * MINUTE_MS

const hasBarcode = (item: CabinetItem): item is CabinetItem & { gtin: string } => !!item.gtin

// A pack with no batch is asked about too: a letter can withdraw every batch of a medicine.
const packsAtHome = (household: Household) => uniqBy(household.getRecords('cabinet').filter(hasBarcode), packKey)

async function tellNews(household: Household) {
  const { account } = household
  for (const item of packsAtHome(household)) {
    const verdict = getItemVerdict(account, item)
    const news = verdict && verdictNews(verdict)
    if (!news || !household.isOpen) continue
    // Shown before it is marked as told: if the app dies in between, the same id replaces it rather than adds to it.
    const notice = { id: `recall/${packKey(item)}`, ...wordNews(news, itemName(item), item.batch) }
    await showNotice({ ...notice, screen: 'ItemEdit', params: { itemId: item.id } })
    await changeItemVerdict(account, item, latest => ({ ...latest, told: withdrawalOf(verdict) }))
  }
}

export const recallWatch: HouseholdService = {
  start(household) {
    const { account } = household
    const tell = oneAtATime(() => tellNews(household))
    let askedAbout = new Set<string>()
    /** Zero after a failure, so that the next sync of any kind asks again. */
    let answeredAt = 0

    const check = oneAtATime(async () => {
      if (!household.isOpen) return
      const [packs, askedAt] = [packsAtHome(household), toInstant(Date.now())]
      askedAbout = new Set(packs.map(packKey))
      const answers = await fetchVerdicts(packs).catch(() => [])
      answeredAt = answers.length ? Date.now() : 0
      if (answers.length)
        await Promise.all([rememberVerdicts(account, answers, askedAt), forgetUnusedVerdicts(account)])
      await tell()
    })
    const hasNewPack = () => packsAtHome(household).some(item => !askedAbout.has(packKey(item)))

    void check()
    return [
      ...[onForeground, onReconnect, onBackgroundTurn].map(on => on(check)),
      household.onSynced(({ isRoutine }) => {
        if (!isRoutine || Math.abs(Date.now() - answeredAt) >= ROUTINE_INTERVAL_MS) void check()
      }),
      household.onRecordsChange(kinds => void (kinds.includes('cabinet') && hasNewPack() && check())),
      onVerdictsChange(account, tell),
    ]
  },
  erase: ({ account }) => forgetUnusedVerdicts(account),
}
