import {
  haveOneLeaflet,
  mayDescribe,
  type MonographSection,
  nearestAlternative,
  type Product,
  SECTION_KINDS,
  type Subject,
  withSafeTables,
} from '@sklyanka/core'
import { desc, eq, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import { maxBy } from 'es-toolkit'
import type { Context } from '../context'
import { requireProduct } from '../products'
import { currentIndex } from '../search'
import { findSections } from './queries'
import { monographSections, productSummaries, summaries } from './tables'

const isAmong = (column: PgColumn, products: readonly Product[]) =>
  sql`${column} = any(${sql.param(products.map(({ id }) => id))})`

/** A later import of products may have corrected the strength or form that a summary was matched by. */
const stillFits = (subjects: Subject[], product: Product) =>
  subjects.length === 0 || subjects.some(subject => mayDescribe(subject, product))

/** A product's summary and its texts from tables, or those of another pack size. */
export async function findOwnTexts(context: Context, product: Product) {
  const sizes = (await currentIndex(context)).packsOf(product).filter(pack => haveOneLeaflet(product, pack))
  const [[link], imported] = await Promise.all([
    context.db
      .select({ id: summaries.id, subjects: summaries.subjects })
      .from(productSummaries)
      .innerJoin(summaries, eq(summaries.id, productSummaries.summaryId))
      .where(isAmong(productSummaries.productId, [product, ...sizes]))
      .orderBy(desc(eq(productSummaries.productId, product.id)), desc(summaries.sourceUpdatedAt), summaries.id)
      .limit(1),
    findSections(
      context.db,
      product.id,
      sizes.map(({ id }) => id),
    ),
  ])
  return { summaryId: link && stillFits(link.subjects, product) ? link.id : undefined, imported }
}

/** For each tab, the newer of the summary's text and a table's. */
export async function findMonographSections(context: Context, product: Product): Promise<MonographSection[]> {
  const { summaryId, imported } = await findOwnTexts(context, product)
  const plain = withSafeTables(imported, product.tradeName)
  if (!summaryId) return plain
  const rows = await context.db
    .select({ sections: summaries.sections, sourceUpdatedAt: summaries.sourceUpdatedAt })
    .from(summaries)
    .where(eq(summaries.id, summaryId))
  const summarised = rows.flatMap(({ sections, sourceUpdatedAt }) =>
    sections.map(section => ({ ...section, productId: product.id, sourceUpdatedAt })),
  )
  const all = [...plain, ...summarised]
  return SECTION_KINDS.flatMap(
    kind =>
      maxBy(
        all.filter(section => section.kind === kind),
        ({ sourceUpdatedAt }) => Date.parse(sourceUpdatedAt),
      ) ?? [],
  )
}

/** Another product with the same ingredients, which has a text. */
export async function findAlternative(context: Context, product: Product) {
  const alike = (await currentIndex(context)).sharingComposition(product)
  const [summarised, imported] = await Promise.all([
    context.db
      .select({ id: productSummaries.productId, subjects: summaries.subjects })
      .from(productSummaries)
      .innerJoin(summaries, eq(summaries.id, productSummaries.summaryId))
      .where(isAmong(productSummaries.productId, alike)),
    context.db
      .selectDistinct({ id: monographSections.productId })
      .from(monographSections)
      .where(isAmong(monographSections.productId, alike)),
  ])
  const described = new Map(
    [...summarised, ...imported.map(({ id }) => ({ id, subjects: [] }))].map(it => [it.id, it.subjects]),
  )
  const nearest = nearestAlternative(
    product,
    alike.filter(other => described.has(other.id) && stillFits(described.get(other.id) ?? [], other)),
  )
  return nearest && requireProduct(context, nearest.id)
}
