import { packKey, toInstant } from '@sklyanka/core'
import { forgetChecks, getChecks, type PackCheck, putCheckFirst } from '@/entities/pack-check'
import { logFailure } from '@/shared/events'
import { newId } from '@/shared/records'
import type { Account } from '@/shared/session'

/** Queues a check and gives its id. Checking a pack again renews its earlier check. */
export async function askForCheck(
  account: Account,
  pack: Pick<PackCheck, 'gtin' | 'batch' | 'expiry' | 'productId' | 'customName'>,
): Promise<string> {
  const earlier = getChecks(account).find(check => packKey(check) === packKey(pack))
  const id = earlier?.id ?? newId()
  // Typed digits hold no expiry, so it is taken from an earlier scan of this batch, or from its pack at home.
  const atHome = account.households
    .flatMap(it => it.getRecords('cabinet'))
    .find(item => packKey(item) === packKey(pack))
  const known = {
    expiry: pack.expiry ?? earlier?.expiry ?? atHome?.expiry,
    productId: pack.productId ?? earlier?.productId,
  }
  // A full disk must not keep the verdict from the person: the check is in memory either way.
  await putCheckFirst(account, { ...pack, ...known, id, askedAt: toInstant(Date.now()), pending: true }).catch(
    logFailure,
  )
  return id
}

/** Replaces a check of a mistaken batch, and gives the new one's id. */
export async function correctBatchOf(
  account: Account,
  { id, gtin, expiry, productId, customName }: PackCheck,
  batch: string,
): Promise<string> {
  const correctedId = await askForCheck(account, { gtin, batch, expiry, productId, customName })
  if (correctedId !== id) forgetChecks(account, check => check.id === id).catch(logFailure)
  return correctedId
}
