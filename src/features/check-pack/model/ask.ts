import { packKey, toInstant, withdrawalOf } from '@sklyanka/core'
import { checksReady, forgetChecks, getChecks, type PackCheck, putCheckFirst } from '@/entities/pack-check'
import { logFailure } from '@/shared/events'
import { newId } from '@/shared/records'

/** Queues a check and gives its id. Checking a pack again renews its earlier check. */
export async function askForCheck(pack: Pick<PackCheck, 'gtin' | 'batch' | 'expiry' | 'productId'>): Promise<string> {
  await checksReady()
  const earlier = getChecks().find(check => packKey(check) === packKey(pack))
  const id = earlier?.id ?? newId()
  // A known withdrawal stays on show while the check is pending. An old approval must not.
  const warning = withdrawalOf(earlier?.answer) && { answer: earlier?.answer, answeredAt: earlier?.answeredAt }
  // A full disk must not keep the verdict from the person: the check is in memory either way.
  await putCheckFirst({ ...pack, ...warning, id, askedAt: toInstant(Date.now()), pending: true }).catch(logFailure)
  return id
}

/** Replaces a check of a mistaken batch, and gives the new one's id. */
export async function correctBatchOf({ id, gtin, expiry, productId }: PackCheck, batch: string): Promise<string> {
  const correctedId = await askForCheck({ gtin, batch, expiry, productId })
  if (correctedId !== id) forgetChecks(check => check.id === id).catch(logFailure)
  return correctedId
}
