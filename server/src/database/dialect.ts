import { PgDialect } from 'drizzle-orm/pg-core'

export const casing = 'snake_case'
export const dialect = new PgDialect({ casing })
