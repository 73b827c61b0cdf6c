import {
  areTwins,
  groupByPresentation,
  medicineKeyOf,
  type OfferScope,
  type Product,
  type Variant,
} from '@sklyanka/core'
import { minBy, uniqBy } from 'es-toolkit'
import { LRUCache } from 'lru-cache'
import type { Context } from '../context'
import { inSlices } from '../imports'
import { type Catalogue, currentCatalogue, publicProduct } from '../products'
import { currentIndex } from '../search'
import { lowestPricesOf, offerSourceOf, offersOf } from './available'

const MOST_REMEMBERED = 2000

type Index = Awaited<ReturnType<typeof currentIndex>>

/** The ids of a product's namesakes and of all packs with its ingredients, each with the ids of its whole medicine. */
async function groupAround(index: Index, product: Product) {
  const byKey = new Map<string, string[]>()
  const byId = new Map<string, string[]>()
  const related = uniqBy([product, ...index.sharingComposition(product), ...index.packsOf(product)], pack => pack.id)
  await inSlices(related, pack => {
    const key = medicineKeyOf(pack)
    const ids = byKey.get(key) ?? []
    ids.push(pack.id)
    byKey.set(key, ids)
    byId.set(pack.id, ids)
  })
  return byId
}

const groupsByIndex = new WeakMap<Index, LRUCache<string, Map<string, string[]>, Product>>()

/** Every maker and pack size of this product's medicine. */
async function medicineIdsOf(index: Index, product: Product) {
  const groups =
    groupsByIndex.get(index) ??
    new LRUCache({
      max: MOST_REMEMBERED,
      maxSize: 50 * MOST_REMEMBERED,
      sizeCalculation: byId => byId.size,
      ignoreFetchAbort: true,
      fetchMethod: (_name, _stale, { context }) => groupAround(index, context),
    })
  groupsByIndex.set(index, groups)
  const byId = await groups.fetch(`${product.tradeName}\n${product.inn}`, { context: product })
  return byId?.get(product.id) ?? [product.id]
}

const productsIn = (catalogue: Catalogue, ids: Iterable<string>) =>
  [...ids].flatMap(id => catalogue.withId(id) ?? []).map(publicProduct)

export async function searchOffers(context: Context, productId: string, scope: OfferScope) {
  const source = await offerSourceOf(context)
  if (scope === 'barcode') return { items: await offersOf(source, [productId]) }

  const catalogue = await currentCatalogue(context)
  const product = catalogue.withId(productId)
  if (!product) return { items: [], products: [] }
  const ids = await medicineIdsOf(await currentIndex(context), product)
  const twinIds = () => productsIn(catalogue, ids).flatMap(pack => (areTwins(pack, product) ? pack.id : []))
  const items = await offersOf(source, scope === 'pack' ? twinIds() : ids)
  return { items, products: productsIn(catalogue, new Set(items.map(offer => offer.productId)).add(productId)) }
}

/** The strengths, volumes and forms under a product's trade name, each with its lowest price. Its own comes first. */
export async function variantsOf(context: Context, product: Product): Promise<Variant[]> {
  const index = await currentIndex(context)
  const namesakes = uniqBy([product, ...groupByPresentation(index.packsOf(product)).flat()], pack => pack.id)
  const packs = await Promise.all(namesakes.map(async pack => ({ pack, ids: await medicineIdsOf(index, pack) })))
  const medicines = uniqBy(packs, ({ ids }) => ids.toSorted()[0])
  const prices = await lowestPricesOf(
    await offerSourceOf(context),
    medicines.flatMap(({ ids }) => ids),
  )
  return medicines.map(({ pack, ids }) => ({
    product: pack,
    packCount: ids.length,
    lowestPrice: minBy(
      ids.flatMap(id => prices.get(id) ?? []),
      price => price,
    ),
  }))
}
