import { type CabinetItem, itemName, MINUTE_MS, packKey, toInstant, verdictNews, withdrawalOf } from '@sklyanka/core'
import { uniqBy } from 'es-toolkit'
import { refreshChecks } from '@/entities/pack-check'
import {
  changeItemVerdict,
  changeKnownVerdicts,
  fetchVerdicts,
  getItemVerdict,
  onVerdictsChange,
  rememberVerdicts,
  verdictsReady,
  wordNews,
} from '@/entities/verdict'
import { onReconnect } from '@/shared/api'
import { onBackgroundTurn } from '@/shared/background'
import { onForeground } from '@/shared/clock'
import { oneAtATime } from '@/shared/events'
import { languageReady } from '@/shared/i18n'
import { showNotice } from '@/shared/notifications'
import { getRecords, onRecordsChange, onSynced, recordsReady } from '@/shared/records'
import { getUser } from '@/shared/session'

const ROUTINE_INTERVAL_MS = 10 * MINUTE_MS

const hasBarcode = (item: CabinetItem): item is CabinetItem & { gtin: string } => !!item.gtin

// A pack with no batch is asked about too: a letter can withdraw every batch of a medicine.
const packsAtHome = () => uniqBy(getRecords('cabinet').filter(hasBarcode), packKey)

let askedAbout = new Set<string>()
/** Zero after a failure, so that the next sync of any kind asks again. */
let answeredAt = 0

const tellNews = oneAtATime(async () => {
  await Promise.all([recordsReady(), languageReady()])
  for (const item of packsAtHome()) {
    const verdict = getItemVerdict(item)
    const news = verdict && verdictNews(verdict)
    if (!news) continue
    // Shown before it is marked as told: if the app dies in between, the same id replaces it rather than adds to it.
    const notice = { id: `recall/${packKey(item)}`, ...wordNews(news, itemName(item), item.batch) }
    await showNotice({ ...notice, screen: 'ItemEdit', params: { itemId: item.id } })
    await changeItemVerdict(item, latest => ({ ...latest, told: withdrawalOf(verdict) }))
  }
})

const checkPacksAtHome = oneAtATime(async () => {
  await Promise.all([recordsReady(), verdictsReady()])
  const [userId, packs, askedAt] = [getUser()?.id, packsAtHome(), toInstant(Date.now())]
  askedAbout = new Set(packs.map(packKey))
  const answers = await fetchVerdicts(packs).catch(() => [])
  answeredAt = answers.length ? Date.now() : 0
  if (answers.length && getUser()?.id === userId) {
    await Promise.all([rememberVerdicts(answers, askedAt), refreshChecks(answers, askedAt)])
    const atHome = new Set(packsAtHome().map(packKey))
    await changeKnownVerdicts(known =>
      Object.fromEntries(Object.entries(known).filter(([key, { told }]) => told || atHome.has(key))),
    )
  }
  await tellNews()
})

export function startRecallWatch() {
  for (const on of [onForeground, onReconnect, onBackgroundTurn]) on(checkPacksAtHome)
  onSynced(({ isRoutine }) => {
    if (!isRoutine || Math.abs(Date.now() - answeredAt) >= ROUTINE_INTERVAL_MS) void checkPacksAtHome()
  })
  onRecordsChange(kinds => {
    if (kinds.includes('cabinet') && packsAtHome().some(item => !askedAbout.has(packKey(item)))) void checkPacksAtHome()
  })
  onVerdictsChange(tellNews)
  void checkPacksAtHome()
}
