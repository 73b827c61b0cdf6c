import { toInstant } from '@sklyanka/core'
import { changeCheck, getCheck, getChecks, handOverChecks } from '@/entities/pack-check'
import { fetchVerdict, fetchVerdicts, getServerVersion, rememberVerdicts, warnFromList } from '@/entities/verdict'
import { apiErrorOf, onReconnect } from '@/shared/api'
import { onBackgroundRun } from '@/shared/background'
import { onForeground } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { type Account, type AccountService, perAccount } from '@/shared/session'

const RETRY_MS = 30_000

const askingOf = perAccount(() => ({
  underWay: new Map<string, Promise<void>>(),
  retryTimer: undefined as ReturnType<typeof setTimeout> | undefined,
}))

async function fetchAndRemember(account: Account, id: string) {
  const check = getCheck(account, id)
  if (!check) return
  warnFromList(account, [check]).catch(logFailure)
  const version = getServerVersion()
  // Looking at an old check again brings it up to date without being recorded as a new one.
  const isRecorded = check.pending && !check.customName
  const answers = isRecorded ? [await fetchVerdict(check)] : (await fetchVerdicts([check])).answers
  // Both stores change in memory first, so a full disk does not keep the verdict from the person.
  await Promise.all([
    rememberVerdicts(account, answers, toInstant(Date.now()), { asked: true, version }),
    changeCheck(account, id, { pending: false }),
  ]).catch(logFailure)
}

/**
 * Rejects when the server gives no answer. The check is then as it was, and a pending one is tried again.
 * `anew` asks again although a request is under way, since that one may hang.
 */
export function answerCheck(account: Account, id: string, { anew = false } = {}): Promise<void> {
  const asking = askingOf(account)
  const work: Promise<void> =
    (!anew && asking.underWay.get(id)) ||
    fetchAndRemember(account, id).finally(() => {
      if (asking.underWay.get(id) === work) asking.underWay.delete(id)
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
      ...[onReconnect, onForeground, onBackgroundRun].map(on => on(answer)),
      () => clearTimeout(askingOf(account).retryTimer),
    ]
  },
  handOver: handOverChecks,
}
