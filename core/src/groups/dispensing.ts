import { isEqual, uniq } from 'es-toolkit'
import { readStrengths } from '../verdicts/strengths'
import type { Dispensing } from './schema'

// The register has "рецетпу", "реценту" and "рецнпта".
const STATUS =
  /(без\s+рец)\p{L}*|(?:^|\P{L})по?\s+рец\p{L}*|рецептурн|^(otc|over.the.counter)$|^(?:rx|prescription)$/giu
const FOR_HOSPITALS = /стационар|лечебн|медицинск\S+ (организац|учрежд|акушер)|^hospital$/i
const PACK_CONDITION = /№|упаковк|флакон|фасовк|(одна|\d) (капсул|таблет)/i

/** Each status in a wording, with the words that lead up to it. */
function clausesOf(wording: string) {
  let start = 0
  return Array.from(wording.matchAll(STATUS), found => {
    const condition = wording.slice(start, found.index)
    start = found.index + found[0].length
    const isFree = !!(found[1] ?? found[2]) || /без$/i.test(condition)
    return { status: isFree ? ('over_the_counter' as const) : ('prescription' as const), condition }
  })
}

/** Reads the register's free text, such as "10 мг - без рецепта; 20 мг - по рецепту", for one strength. */
export function readDispensing(wording: string, strength = ''): Dispensing | undefined {
  const clauses = clausesOf(wording.trim())
  const [status, other] = uniq(clauses.map(clause => clause.status))
  if (!other) return status ?? (FOR_HOSPITALS.test(wording) ? 'hospital' : undefined)

  const [own] = readStrengths(strength)
  // "50 и 100 мг" names two strengths.
  const named = clauses.map(({ condition }) =>
    readStrengths(condition.replace(/(\d)(?: и|,) (\d+ ?(мк?г))/g, '$1 $3, $2')),
  )
  if (PACK_CONDITION.test(wording) || named.some(strengths => strengths.length === 0)) return 'varies'
  const [fitting, rival] = clauses.filter((_, place) => named[place]?.some(it => isEqual(it, own)))
  return fitting && !rival ? fitting.status : 'varies'
}
