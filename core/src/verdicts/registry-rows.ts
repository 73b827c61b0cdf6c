import type { Day } from '../time'
import type { Verdict } from './schema'

export const BATCH_STATUSES = ['approved', 'suspended', 'recalled'] as const
export type BatchStatus = (typeof BATCH_STATUSES)[number]

/** A status with its date, from the registry or from a letter. */
export interface Ruling {
  status: BatchStatus
  statusDate: Day
  reason?: string | null
}

export interface RegistryRow extends Ruling {
  gtin: string
  batch: string
  expiry?: Day | null
}

const SEVERITY: Record<Verdict, number> = { not_found: 0, approved: 1, suspended: 2, recalled: 3 }

const bySeverity = (a: Ruling, b: Ruling) => SEVERITY[a.status] - SEVERITY[b.status]
const byDate = (a: Ruling, b: Ruling) => Number(a.statusDate > b.statusDate) - Number(a.statusDate < b.statusDate)

/** Of equals the one given last wins, so that a later import can correct a reason or an expiry. */
const greatest = <T>(items: T[], compare: (a: T, b: T) => number) =>
  items.reduce<T | undefined>((best, item) => (best && compare(best, item) > 0 ? best : item), undefined)

export const mostSevereRuling = (rulings: Ruling[]): Ruling | undefined =>
  greatest(rulings, (a, b) => bySeverity(a, b) || byDate(a, b))

/**
 * The latest row decides a verdict. Rows that meet only once look-alike letters are folded, or through a base GTIN,
 * may be different batches, so among those the most severe wins.
 */
export function registryRulingOf(rows: RegistryRow[]): Ruling | undefined {
  if (rows.length <= 1) return rows[0]
  const latest = new Map<string, Ruling>()
  for (const row of rows) {
    const spelling = row.gtin + row.batch.toUpperCase().replace(/\s/g, '')
    const rival = latest.get(spelling)
    if (!rival || (byDate(row, rival) || bySeverity(row, rival)) >= 0) latest.set(spelling, row)
  }
  return mostSevereRuling([...latest.values()])
}

/** A recall seldom repeats the expiry that the approval gave. */
export const registryExpiryOf = (rows: RegistryRow[]): Day | undefined =>
  greatest(
    rows.filter(row => row.expiry),
    byDate,
  )?.expiry ?? undefined

// Approval must be the cell's whole meaning, since "не разрешено" and "разрешение отозвано" hold its word too.
const statusWords: [RegExp, BatchStatus][] = [
  [/приостанов|suspen/, 'suspended'],
  [
    /отозван|отзыв|изъят|прекращен|забракован|^брак|запрещ|фальсифи|контрафакт|снят[аоы]? с (обращения|реализации|продажи)|recall|withdraw/,
    'recalled',
  ],
  [
    /^(approved|released|(разрешен|одобрен|допущен|утвержден)([аоы]|ие)?( (к |в )?(реализации|обращению|продаже|оборот))?|введен[аоы]? в (гражданский )?оборот|в обращении|в обороте)$/,
    'approved',
  ],
]
const negation = /(^| )(не|not|отмен\S*|lifted|cancelled)( |$)| снят[ао]?$/

/** Reads our status codes and the Russian words for them. */
export function readBatchStatus(text: string): BatchStatus | undefined {
  const words = text
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/\P{L}+/gu, ' ')
    .trim()
  return negation.test(words) ? undefined : statusWords.find(([pattern]) => pattern.test(words))?.[1]
}
