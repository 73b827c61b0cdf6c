import { hash } from 'node:crypto'
import {
  compositionKeyOf,
  type Day,
  likelyRoutesOf,
  type Product,
  type ProductSummary,
  quotableSectionsOf,
  sectionsOfSummary,
  wordingKey,
} from '@sklyanka/core'
import { and, inArray, lte, sql } from 'drizzle-orm'
import { chunk, uniq } from 'es-toolkit'
import type { Transaction } from '../database'
import { monographSections, productSummaries, summaries } from './tables'

const PRODUCTS_PER_WRITE = 1000

/** The same for every revision of one summary. One with no section 1 is known only by its products. */
function idOf({ subjects, holder }: ProductSummary, products: Product[]) {
  const facts =
    subjects.length > 0
      ? subjects.map(({ name, strength, form }) => [wordingKey(name), strength, wordingKey(form)])
      : []
  return hash(
    'sha1',
    JSON.stringify([facts, wordingKey(holder), facts.length > 0 && holder ? [] : products.map(({ id }) => id)]),
  )
}

export const prepareSummary = (summary: ProductSummary, products: Product[], sourceUpdatedAt: Day) => ({
  id: idOf(summary, products),
  productIds: uniq(products.map(product => product.id)),
  row: {
    subjects: summary.subjects,
    composition: compositionKeyOf(products[0]?.inn || summary.ingredients),
    routes: uniq(summary.subjects.flatMap(({ form }) => likelyRoutesOf(form))),
    sourceUpdatedAt,
    sections: sectionsOfSummary(summary),
    quotable: quotableSectionsOf(summary),
  },
})

/** Stores the text once, however many products have it. It replaces what is not newer, and says whether anything newer was kept. */
export async function storeSummary(tx: Transaction, { id, productIds, row }: ReturnType<typeof prepareSummary>) {
  const { sourceUpdatedAt } = row
  const written = await tx
    .insert(summaries)
    .values({ id, ...row })
    .onConflictDoUpdate({
      target: summaries.id,
      set: { ...row, sections: sql`excluded.sections`, quotable: sql`excluded.quotable` },
      setWhere: lte(summaries.sourceUpdatedAt, sourceUpdatedAt),
    })
    .returning({ id: summaries.id })

  // Section 4.2 covers the method of use too, so an older text on that would stand beside it and might disagree.
  const kinds = row.sections.flatMap(({ kind }) => (kind === 'dosage' ? [kind, 'usage' as const] : kind))
  let linked = 0
  for (const ids of chunk(productIds, PRODUCTS_PER_WRITE)) {
    const links = await tx
      .insert(productSummaries)
      .values(ids.map(productId => ({ productId, summaryId: id })))
      .onConflictDoUpdate({
        target: productSummaries.productId,
        set: { summaryId: id },
        setWhere: sql`(select source_updated_at from ${summaries} where id = ${productSummaries.summaryId}) <= ${sourceUpdatedAt}`,
      })
      .returning({ id: productSummaries.productId })
    linked += links.length
    const { productId, kind, sourceUpdatedAt: date } = monographSections
    await tx
      .delete(monographSections)
      .where(and(inArray(productId, ids), inArray(kind, kinds), lte(date, sourceUpdatedAt)))
  }
  return { isNewerKept: written.length === 0 || linked < productIds.length }
}
