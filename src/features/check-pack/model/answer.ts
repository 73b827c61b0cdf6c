import { type CheckResult, packKey, toInstant, withdrawalOf } from '@sklyanka/core'
import { AppState } from 'react-native'
import {
  changeCheck,
  getCheck,
  getChecks,
  handOverChecks,
  nameOfCheck,
  type PackCheck,
  packKeysAtHome,
} from '@/entities/pack-check'
import { fetchVerdict, fetchVerdicts, rememberVerdicts, wordNews } from '@/entities/verdict'
import { apiErrorOf, onReconnect } from '@/shared/api'
import { onBackgroundTurn } from '@/shared/background'
import { onForeground } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { showNotice } from '@/shared/notifications'
import { type Account, type AccountService, perAccount } from '@/shared/session'

const RETRY_MS = 30_000

const askingOf = perAccount(() => ({
  underWay: new Map<string, Promise<void>>(),
  checkOnScreen: undefined as string | undefined,
  retryTimer: undefined as ReturnType<typeof setTimeout> | undefined,
}))

/** While a check is on the screen, its answer needs no notification. */
export function markCheckOnScreen(account: Account, id: string) {
  const asking = askingOf(account)
  asking.checkOnScreen = id
  return () => {
    if (asking.checkOnScreen === id) asking.checkOnScreen = undefined
  }
}

async function deliver(account: Account, check: PackCheck, answer: CheckResult) {
  const answeredAt = toInstant(Date.now())
  const seen = askingOf(account).checkOnScreen === check.id && AppState.currentState === 'active'
  // The recall watch speaks for packs that are in the cabinet.
  const atHome = packKeysAtHome(account).has(packKey(check))
  // Both stores change in memory first, so a full disk keeps neither the verdict nor its notification from the person.
  await rememberVerdicts(account, [answer], answeredAt, { asked: true, seen: seen || !atHome }).catch(logFailure)

  const news = !seen && !atHome && answer.verdict !== check.answer?.verdict && withdrawalOf(answer)
  await changeCheck(account, check.id, { pending: false, ...(news && { unread: true }) }).catch(logFailure)
  if (!news || !account.isOpen) return
  const notice = { id: `check/${check.id}`, ...wordNews(news, nameOfCheck({ ...check, answer }), check.batch) }
  await showNotice({ ...notice, screen: 'CheckResult', params: { checkId: check.id } })
}

async function fetchAndDeliver(account: Account, id: string) {
  const asked = getCheck(account, id)
  if (!asked) return
  // Looking at an old check again brings it up to date without being recorded as a new one.
  const [answer] = asked.pending ? [await fetchVerdict(asked)] : await fetchVerdicts([asked])
  const check = getCheck(account, id)
  if (check && answer) await deliver(account, check, answer)
}

/** Rejects when the server gives no answer. The check is then as it was, and a pending one is tried again. */
export function answerCheck(account: Account, id: string): Promise<void> {
  const asking = askingOf(account)
  const work =
    asking.underWay.get(id) ??
    fetchAndDeliver(account, id).finally(() => {
      asking.underWay.delete(id)
      clearTimeout(asking.retryTimer)
      if (account.isOpen && getChecks(account).some(check => check.pending))
        asking.retryTimer = setTimeout(() => answerPendingChecks(account), RETRY_MS)
    })
  asking.underWay.set(id, work)
  return work
}

async function answerPendingChecks(account: Account) {
  for (const { id } of getChecks(account)) {
    try {
      if (account.isOpen && getCheck(account, id)?.pending) await answerCheck(account, id)
    } catch (error) {
      const unreachable = !apiErrorOf(error)
      if (unreachable) return
    }
  }
}

export const pendingChecks: AccountService = {
  start(account) {
    const answer = () => answerPendingChecks(account)
    void answer()
    return [
      ...[onReconnect, onForeground, onBackgroundTurn].map(on => on(answer)),
      () => clearTimeout(askingOf(account).retryTimer),
    ]
  },
  handOver: handOverChecks,
}
