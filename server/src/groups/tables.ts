import { index, pgTable, text } from 'drizzle-orm/pg-core'

/** The register of medicines. It is matched to products when asked, so the two may be imported in either order. */
export const registrations = pgTable(
  'registrations',
  {
    nameKey: text().notNull(),
    composition: text().notNull(),
    form: text().notNull(),
    route: text().notNull(),
    atc: text().notNull(),
    /** As the register words it, since it may depend on the strength. */
    dispensing: text().notNull(),
    holder: text().notNull(),
  },
  // A mixture's key is too long for a B-tree.
  table => [
    index('registrations_name').using('hash', table.nameKey),
    index('registrations_composition').using('hash', table.composition),
  ],
)
