import type { Pharmacy } from '@sklyanka/core'
import { and, eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm'
import { isEqual, mapValues, omit } from 'es-toolkit'
import type { Database, Transaction } from '../database'
import { notFound } from '../http'
import { inChunks } from '../partners'
import type { CheckedPharmacy } from './feed'
import { beginMapChange } from './map-cache'
import { pharmacies } from './tables'

type PharmacyRow = typeof pharmacies.$inferSelect

export const toPharmacy = ({ id, partnerId, code, listed, ...facts }: PharmacyRow): Pharmacy => ({
  id: String(id),
  ...facts,
})

export const toPartnerPharmacy = (row: PharmacyRow) => ({ ...toPharmacy(row), code: row.code })

/** The row's key for an id from the wire, or 0, which no row has. */
export const pharmacyKeyOf = (id: string) => (/^[1-9]\d{0,8}$/.test(id) ? Number(id) : 0)

const ownedBy = (partnerId: number | null) =>
  partnerId ? eq(pharmacies.partnerId, partnerId) : isNull(pharmacies.partnerId)

export const listPharmacies = (db: Database, partnerId?: number) =>
  db
    .select()
    .from(pharmacies)
    .where(and(pharmacies.listed, partnerId ? ownedBy(partnerId) : undefined))
    .orderBy(pharmacies.id)

/** Another partner's pharmacy is answered like one that does not exist. */
export async function requireOwnPharmacy(db: Database, partnerId: number, id: string) {
  const [row] = await db
    .select({ id: pharmacies.id })
    .from(pharmacies)
    .where(and(eq(pharmacies.id, pharmacyKeyOf(id)), ownedBy(partnerId), pharmacies.listed))
  if (!row) throw notFound('You have no pharmacy with this id. GET /partner/pharmacies lists yours.')
  return row.id
}

const sentValues = mapValues(
  omit(getTableColumns(pharmacies), ['id', 'partnerId', 'code']),
  column => sql`excluded.${sql.identifier(column.name)}`,
)

async function pharmaciesByCode(tx: Transaction, partnerId: number | null) {
  const rows = await tx.select().from(pharmacies).where(ownedBy(partnerId))
  return new Map(rows.map(row => [row.code, row]))
}

/** Gives a partner those of its pharmacies that were first imported with no owner. */
export async function adoptPharmacies(tx: Transaction, partnerId: number, entries: CheckedPharmacy[]) {
  await beginMapChange(tx)
  const [ownerless, owned] = [await pharmaciesByCode(tx, null), await pharmaciesByCode(tx, partnerId)]
  const ids = entries.flatMap(({ code, address }) => {
    const row = ownerless.get(code)
    return row?.address === address && !owned.has(code) ? row.id : []
  })
  for await (const some of inChunks(ids))
    await tx.update(pharmacies).set({ partnerId }).where(inArray(pharmacies.id, some))
}

/** Adds or updates by code, and gives the rows in the order of `entries`, whose codes must differ. */
export async function storePharmacies(tx: Transaction, partnerId: number | null, entries: CheckedPharmacy[]) {
  await beginMapChange(tx)
  const byCode = await pharmaciesByCode(tx, partnerId)
  const changed = entries
    .map(entry => ({ ...entry, id: byCode.get(entry.code)?.id, partnerId, listed: true }))
    .filter(row => !isEqual(row, byCode.get(row.code)))

  for await (const rows of inChunks(changed)) {
    const stored = await tx
      .insert(pharmacies)
      .values(rows)
      .onConflictDoUpdate({ target: pharmacies.id, set: sentValues })
      .returning()
    for (const row of stored) byCode.set(row.code, row)
  }
  return entries.flatMap(({ code }) => byCode.get(code) ?? [])
}
