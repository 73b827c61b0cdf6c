import { MINUTE_MS, packKey, toInstant } from '@sklyanka/core'
import { forgetUnusedVerdicts } from '@/entities/pack-check'
import {
  fetchVerdicts,
  getKnownVerdicts,
  getServerAskedAt,
  getServerVersion,
  hearServerVersion,
  markServerAsked,
  onVerdictsChange,
  refreshWarningList,
  rememberVerdicts,
  warnFromList,
} from '@/entities/verdict'
import { onReconnect } from '@/shared/api'
import { afterBackgroundRun, onBackgroundRun } from '@/shared/background'
import { onForeground } from '@/shared/clock'
import { logFailure, oneAtATime } from '@/shared/events'
import type { HouseholdService } from '@/shared/records'
import { type Account, type AccountService, perAccount } from '@/shared/session'
import { tellNews } from './tell-news'
import { watchedPacksOf } from './watched-packs'

/** How often a phone that does not sync, such as a guest's, asks for the version of the server's data. */
const ASKING_INTERVAL_MS = 60 * MINUTE_MS

/** Those with no answer under the server's present data. A pending check asks for its own. */
function outdatedPacksOf(account: Account) {
  const verdicts = getKnownVerdicts(account)
  return watchedPacksOf(account).filter(pack => {
    const known = verdicts[packKey(pack)]
    return !('askedAt' in pack && pack.pending) && (!known || known.version !== getServerVersion())
  })
}

const watchOf = perAccount(account => {
  const tell = oneAtATime(() => tellNews(account))
  let wantsVersion = false

  async function checkOutdatedPacks() {
    const [packs, askedAt] = [outdatedPacksOf(account), toInstant(Date.now())]
    if (!account.isOpen || (packs.length === 0 && !wantsVersion)) return
    wantsVersion = false
    const reply = await fetchVerdicts(packs).catch(() => undefined)
    if (!reply) return warnFromList(account, packs)
    const { answers, version } = reply
    hearServerVersion(version)
    markServerAsked()
    if (answers.length > 0)
      await Promise.all([rememberVerdicts(account, answers, askedAt, { version }), forgetUnusedVerdicts(account)])
  }

  const check = oneAtATime(async () => {
    const versionBefore = getServerVersion()
    await checkOutdatedPacks().catch(logFailure)
    // The reply may have brought a new version, which outdates all the other packs.
    if (getServerVersion() !== versionBefore) await checkOutdatedPacks().catch(logFailure)
    await tell()
  })

  /** Makes no request unless a pack or the server's data has changed. */
  async function refresh() {
    await check()
    if (account.isOpen) await refreshWarningList()
  }

  function askServer() {
    wantsVersion = true
    return refresh()
  }

  const askIfDue = () => (Math.abs(Date.now() - getServerAskedAt()) >= ASKING_INTERVAL_MS ? askServer() : refresh())
  return { tell, refresh, askServer, askIfDue }
})

/** Asks now whether the server's data has changed, and checks every pack again if it has. */
export const refreshVerdicts = (account: Account) => watchOf(account).askServer()

/** Tells of new warnings, and keeps a guest's checks and list up to date. */
export const verdictWatch: AccountService = {
  start(account) {
    const { tell, askIfDue } = watchOf(account)
    void (account.isGuest ? askIfDue() : tell())
    const occasions = account.isGuest ? [onForeground, onReconnect, onBackgroundRun] : []
    return [onVerdictsChange(account, tell), ...occasions.map(on => on(askIfDue))]
  },
}

/** Follows a household's cabinet, and the version that each of its syncs brings. */
export const recallWatch: HouseholdService = {
  start(household) {
    const { refresh, askIfDue } = watchOf(household.account)
    let afterSync: Promise<void> | undefined
    // Recalls need no login, so they are still asked for while a lapsed one keeps the household from syncing.
    const askIfCutOff = () => household.syncStatus.problem && askIfDue()
    void askIfCutOff()
    return [
      household.onSyncEnded(({ reply }) => {
        hearServerVersion(reply?.verdictsVersion)
        afterSync = reply?.verdictsVersion ? refresh() : askIfDue()
      }),
      household.onRecordsChange(
        kinds => void (kinds.some(kind => kind === 'cabinet' || kind === 'acknowledgements') && refresh()),
      ),
      onForeground(askIfCutOff),
      afterBackgroundRun(() => askIfCutOff() ?? afterSync),
    ]
  },
  erase: ({ account }) => forgetUnusedVerdicts(account),
}
