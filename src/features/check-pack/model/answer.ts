import { type CheckResult, packKey, toInstant, withdrawalOf } from '@sklyanka/core'
import { AppState } from 'react-native'
import {
  changeCheck,
  checksReady,
  forgetChecks,
  getCheck,
  getChecks,
  nameOfCheck,
  type PackCheck,
} from '@/entities/pack-check'
import { fetchVerdict, fetchVerdicts, rememberVerdicts, wordNews } from '@/entities/verdict'
import { apiErrorOf, onReconnect } from '@/shared/api'
import { onBackgroundTurn } from '@/shared/background'
import { onForeground } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { languageReady } from '@/shared/i18n'
import { showNotice } from '@/shared/notifications'
import { getRecords, recordsReady } from '@/shared/records'
import { onLocalWipe } from '@/shared/session'

const RETRY_MS = 30_000

const underWay = new Map<string, Promise<void>>()
let checkOnScreen: string | undefined
let retryTimer: ReturnType<typeof setTimeout> | undefined

/** While a check is on the screen, its answer needs no notification. */
export function markCheckOnScreen(id: string) {
  checkOnScreen = id
  return () => {
    if (checkOnScreen === id) checkOnScreen = undefined
  }
}

async function deliver(check: PackCheck, answer: CheckResult) {
  const answeredAt = toInstant(Date.now())
  const seen = checkOnScreen === check.id && AppState.currentState === 'active'
  // The recall watch speaks for packs that are in the cabinet.
  const atHome = getRecords('cabinet').some(item => packKey(item) === packKey(check))
  // Both stores change in memory first, so a full disk keeps neither the verdict nor its notification from the person.
  if (atHome) await rememberVerdicts([answer], answeredAt, { seen }).catch(logFailure)

  const news = !seen && !atHome && answer.verdict !== check.answer?.verdict && withdrawalOf(answer)
  await changeCheck(check.id, { answer, answeredAt, pending: false, ...(news && { unread: true }) }).catch(logFailure)
  if (!news) return
  const notice = { id: `check/${check.id}`, ...wordNews(news, nameOfCheck({ ...check, answer }), check.batch) }
  await showNotice({ ...notice, screen: 'CheckResult', params: { checkId: check.id } })
}

async function fetchAndDeliver(id: string) {
  await Promise.all([checksReady(), recordsReady(), languageReady()])
  const asked = getCheck(id)
  if (!asked) return
  // Looking at an old check again brings it up to date without being recorded as a new one.
  const [answer] = asked.pending ? [await fetchVerdict(asked)] : await fetchVerdicts([asked])
  const check = getCheck(id)
  if (check && answer) await deliver(check, answer)
}

/** Rejects when the server gives no answer. The check is then as it was, and a pending one is tried again. */
export function answerCheck(id: string): Promise<void> {
  const work =
    underWay.get(id) ??
    fetchAndDeliver(id).finally(() => {
      underWay.delete(id)
      clearTimeout(retryTimer)
      if (getChecks().some(check => check.pending)) retryTimer = setTimeout(answerPendingChecks, RETRY_MS)
    })
  underWay.set(id, work)
  return work
}

async function answerPendingChecks() {
  await checksReady().catch(logFailure)
  for (const { id } of getChecks()) {
    try {
      if (getCheck(id)?.pending) await answerCheck(id)
    } catch (error) {
      const unreachable = !apiErrorOf(error)
      if (unreachable) return
    }
  }
}

export function startPendingChecks() {
  onReconnect(answerPendingChecks)
  onForeground(answerPendingChecks)
  onBackgroundTurn(answerPendingChecks)
  onLocalWipe(() => forgetChecks(() => true))
  void answerPendingChecks()
}
