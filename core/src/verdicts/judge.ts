import { groupBy, partition, sortBy } from 'es-toolkit'
import type { Product } from '../products'
import { batchKey, looseBatchKey } from './batch'
import { batchesResembling, coversBatch } from './letter-batches'
import type { LetterMatch } from './letter-matcher'
import { defectOf, distinctQuotes, isAlarming, nameOneMedicine, outcomeOf, quoteOf } from './quotes'
import { mostSevereRuling, registryExpiryOf, type RegistryRow, registryRulingOf, type Ruling } from './registry-rows'
import { type Caution, cautionSchema, type CheckResult, type Judgement, type LetterQuote } from './schema'

/** What is known about one barcode. It may hold more than bears on the batch in question. */
export interface BarcodeEvidence {
  medicines: { product: Product; matches: LetterMatch[] }[]
  /** The rows of each batch are in the order of their import. */
  rows: RegistryRow[]
  /** The same, for withdrawn batches of the packs that differ from this one only in their barcode. */
  twinRows?: RegistryRow[]
}

/** What letters say about a batch. */
interface Findings {
  withdrawals: LetterQuote[]
  cautions: Caution[]
}

/** Sorts the quotes of letters that apply to a pack into those that withdraw it and those that only warn. */
export function findingsOf(applying: LetterQuote[]): Findings {
  const findings: Findings = { withdrawals: [], cautions: [] }
  for (const quote of applying) {
    const { outcome = 'informational' } = quote
    if (outcome === 'recalled' || outcome === 'suspended') findings.withdrawals.push(quote)
    else if (outcome !== 'lifted') findings.cautions.push({ ...quote, kind: outcome })
  }
  return findings
}

function quotesOn(key: string, matches: LetterMatch[]) {
  const covering = matches.filter(({ letter }) => coversBatch(letter.scope, key))
  const permitting = covering.filter(({ letter }) => letter.effect === 'permits')
  return covering.map(({ letter, bearing }) => {
    const permissions = permitting
      .filter(it => it.bearing === bearing && (bearing === 'applies' || nameOneMedicine(it.letter.row, letter.row)))
      .map(it => it.letter)
    return { letter, bearing, quote: quoteOf(letter, key, outcomeOf(letter, permissions)) }
  })
}

function letterFindings(key: string, matches: LetterMatch[]): Findings {
  const quotes = quotesOn(key, matches)
  const findings = findingsOf(quotes.filter(({ bearing }) => bearing === 'applies').map(({ quote }) => quote))
  for (const { bearing, quote } of quotes) {
    if (bearing === 'applies' || quote.outcome === 'lifted') continue
    // A letter that would not alarm the owner of its own medicine must not alarm the owner of a similar one.
    const isHarmless = !isAlarming(quote.outcome) && (bearing === 'other_strength' || bearing === 'similar_name')
    findings.cautions.push({ ...quote, kind: isHarmless ? 'informational' : bearing })
  }
  return findings
}

function similarInLetters(key: string, matches: LetterMatch[]): Caution[] {
  const applying = matches.filter(({ bearing }) => bearing === 'applies')
  return applying
    .flatMap(({ letter }) => batchesResembling(letter.scope, key))
    .flatMap(batch => quotesOn(batchKey(batch), applying))
    .filter(({ letter, quote }) => isAlarming(quote.outcome) && !coversBatch(letter.scope, key))
    .map(({ quote }) => ({ ...quote, kind: 'similar_batch' }))
}

/** `rows` are those of one batch that may be this pack's. */
function registryCautions(kind: Caution['kind'], rows: RegistryRow[], tradeName = ''): Caution[] {
  const ruling = registryRulingOf(rows)
  if (!rows[0] || !ruling || ruling.status === 'approved') return []
  const { status, statusDate: date, reason } = ruling
  const { batch } = rows[0]
  return [
    { kind, inRegistry: true, outcome: status, action: status, tradeName, batch, date, reason: reason ?? undefined },
  ]
}

function similarInRegistry(key: string, otherRows: RegistryRow[], tradeName?: string) {
  const similar = otherRows.filter(row => looseBatchKey(batchKey(row.batch)) === looseBatchKey(key))
  const batches = Object.values(groupBy(similar, row => batchKey(row.batch)))
  return batches.flatMap(rows => registryCautions('similar_batch', rows, tradeName))
}

const rulingOf = (quote: LetterQuote): Ruling => ({
  status: quote.outcome === 'recalled' ? 'recalled' : 'suspended',
  statusDate: quote.date,
  reason: defectOf(quote) ?? [quote.status, quote.action].filter(Boolean).join(', '),
})

/** Between the registry and the letters the more severe wins. */
export function weighFindings(registered: Ruling | undefined, findings: Findings[]): Judgement {
  const withdrawals = distinctQuotes(findings.flatMap(it => it.withdrawals))
  const letters = sortBy(withdrawals, [quote => quote.outcome !== 'recalled'])
  const ruling = mostSevereRuling([...(registered ? [registered] : []), ...letters.slice(0, 1).map(rulingOf)])
  const cautions = findings
    .flatMap(it => it.cautions)
    .filter(it => (it.kind !== 'similar_batch' && it.kind !== 'other_barcode') || ruling?.status !== 'recalled')
  return {
    verdict: ruling?.status ?? 'not_found',
    statusDate: ruling?.statusDate,
    reason: ruling?.reason ?? undefined,
    letters: letters.length > 0 ? letters : undefined,
    cautions: sortBy(distinctQuotes(cautions), [({ kind }) => cautionSchema.shape.kind.options.indexOf(kind)]),
  }
}

export type BatchJudgement = Judgement & Pick<CheckResult, 'byProduct' | 'registryStatus' | 'expiry'>

/** The verdict on the batch whose `batchKey` is `key`. */
export function judgeBatch(key: string, { medicines, rows, twinRows = [] }: BarcodeEvidence): BatchJudgement {
  const [ownRows, otherRows] = partition(rows, row => batchKey(row.batch) === key)
  const registered = registryRulingOf(ownRows)
  const underTwins = twinRows.filter(row => batchKey(row.batch) === key)
  const findingsFor = (matches: LetterMatch[], tradeName?: string) => {
    const findings = letterFindings(key, matches)
    findings.cautions.push(
      ...similarInLetters(key, matches),
      ...similarInRegistry(key, otherRows, tradeName),
      ...registryCautions('other_barcode', underTwins, tradeName),
    )
    return findings
  }
  const each = medicines.map(({ product, matches }) => ({ id: product.id, ...findingsFor(matches, product.tradeName) }))
  return {
    byProduct:
      each.length > 1 ? Object.fromEntries(each.map(it => [it.id, weighFindings(registered, [it])])) : undefined,
    registryStatus: each.some(it => it.withdrawals.length > 0) ? registered?.status : undefined,
    expiry: registryExpiryOf(ownRows),
    ...weighFindings(registered, each.length > 0 ? each : [findingsFor([])]),
  }
}
