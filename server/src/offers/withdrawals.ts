import { addLots, type BarcodeEvidence, batchKey, judgeBatch, type PacksOnSale, withdrawalOf } from '@sklyanka/core'
import { partition, sumBy } from 'es-toolkit'
import { LRUCache } from 'lru-cache'
import { currentKnowledge, type Knowledge, warningsUnder } from '../checks/knowledge'
import type { Context } from '../context'
import type { StoredLot } from './tables'

const MOST_REMEMBERED = 20_000

export interface StoredOffer extends PacksOnSale {
  lots: StoredLot[] | null
}

/** Lots are judged whenever they are read, so an import or its undoing takes effect with nothing to rewrite. */
export class Withdrawals {
  private readonly evidence = new LRUCache<string, BarcodeEvidence | false>({
    max: MOST_REMEMBERED,
    memoMethod: productId => {
      const product = this.knowledge.catalogue.withId(productId)
      const found = product && warningsUnder(this.knowledge, product.gtin)
      return !!found && (found.rows.length > 0 || found.medicines.some(({ matches }) => matches.length > 0)) && found
    },
  })

  private readonly verdicts = new LRUCache<string, boolean, [productId: string, batch: string]>({
    max: MOST_REMEMBERED,
    memoMethod: (_key, _stale, { context }) => !!this.of(...context),
  })

  constructor(private readonly knowledge: Knowledge) {}

  /** The products whose lots have to be read, because a letter or a withdrawal bears on them. */
  doubtfulAmong = (productIds: string[]) => productIds.filter(id => this.evidence.memo(id))

  /** The verdict on a batch, if it is recalled or suspended. */
  of(productId: string, batch: string) {
    const evidence = this.evidence.memo(productId)
    const judged = evidence ? judgeBatch(batchKey(batch), evidence) : undefined
    return withdrawalOf(judged) && judged
  }

  /** An offer less its withdrawn lots. Undefined if it has no other. */
  onSale(productId: string, offer: StoredOffer): PacksOnSale | undefined {
    const isWithdrawn = (batch: string) => this.verdicts.memo(`${productId} ${batch}`, { context: [productId, batch] })
    if (!offer.lots) return isWithdrawn('') ? undefined : offer
    const [withdrawn, sound] = partition(offer.lots, lot => isWithdrawn(lot.batch))
    if (sound.length === 0) return undefined
    const { kopecks } = sound.reduce<PacksOnSale>(addLots, { packs: 0, kopecks: 0 })
    return { kopecks, packs: offer.packs - sumBy(withdrawn, lot => lot.packs) }
  }
}

const byKnowledge = new WeakMap<Knowledge, Withdrawals>()

/** Ask before opening a transaction. What it gives needs no query. */
export async function currentWithdrawals(context: Context) {
  const knowledge = await currentKnowledge(context)
  const withdrawals = byKnowledge.get(knowledge) ?? new Withdrawals(knowledge)
  byKnowledge.set(knowledge, withdrawals)
  return withdrawals
}
