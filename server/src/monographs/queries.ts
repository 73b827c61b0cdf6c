import { type MonographSection, SECTION_KINDS } from '@sklyanka/core'
import { desc, eq, inArray, sql } from 'drizzle-orm'
import { chunk, orderBy, sortBy, uniqBy } from 'es-toolkit'
import type { Database, Transaction } from '../database'
import { monographSections } from './tables'

const SECTIONS_PER_WRITE = 1000
const { productId, kind, sourceUpdatedAt } = monographSections

const slotOf = (section: Pick<MonographSection, 'productId' | 'kind'>) => `${section.productId} ${section.kind}`

/** A text replaces one of the same date or older. Gives those that lost to a newer one. */
export async function storeSections<Section extends MonographSection>(tx: Transaction, sections: Section[]) {
  const newest = uniqBy(orderBy(sections, ['sourceUpdatedAt'], ['desc']), slotOf)
  const outdated = new Set(sections)
  for (const part of chunk(newest, SECTIONS_PER_WRITE)) {
    const written = await tx
      .insert(monographSections)
      .values(part)
      .onConflictDoUpdate({
        target: [productId, kind],
        set: { text: sql`excluded.text`, sourceUpdatedAt: sql`excluded.source_updated_at` },
        setWhere: sql`excluded.source_updated_at >= ${sourceUpdatedAt}`,
      })
      .returning({ productId, kind })
    const slots = new Set(written.map(slotOf))
    for (const section of part) if (slots.has(slotOf(section))) outdated.delete(section)
  }
  return [...outdated]
}

/** The sections of one of these products: `preferredId` if it has any, or else the one with the newest. */
export async function findSections(db: Database, preferredId: string, otherIds: string[]) {
  const chosen = db
    .select({ productId })
    .from(monographSections)
    .where(inArray(productId, [preferredId, ...otherIds]))
    .orderBy(desc(eq(productId, preferredId)), desc(sourceUpdatedAt), productId)
    .limit(1)
  const sections = await db.select().from(monographSections).where(inArray(productId, chosen))
  return sortBy(sections, [section => SECTION_KINDS.indexOf(section.kind)])
}
