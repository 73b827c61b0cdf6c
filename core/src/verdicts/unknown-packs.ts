import { partition, sortBy, uniq } from 'es-toolkit'
import { byEar } from '../products/maker-words'
import { batchKey } from './batch'
import { findingsOf, weighFindings } from './judge'
import { batchesResembling, coversBatch } from './letter-batches'
import type { FiledLetter, LetterIndex } from './letters'
import { mayMeanName, readMedicineName } from './medicine-names'
import { distinctQuotes, isAlarming, nameOneMedicine, outcomeOf, quoteOf } from './quotes'
import type { Caution, Judgement, LetterQuote, ListedPack } from './schema'

/** Capped, since a common batch number such as "1" is in very many letters. */
const MAX_LETTERS_SHOWN = 50

function quotesAmong(letters: FiledLetter[], key: string): LetterQuote[] {
  const covering = letters.filter(({ scope }) => coversBatch(scope, key))
  const permitting = covering.filter(({ effect }) => effect === 'permits')
  const permissionsFor = ({ row }: FiledLetter) => permitting.filter(it => nameOneMedicine(it.row, row))
  return distinctQuotes(covering.map(letter => quoteOf(letter, key, outcomeOf(letter, permissionsFor(letter)))))
}

function namedLike(name: string, letters: FiledLetter[]) {
  // Smuggled packs have no Russian on them, while the letters about them do.
  const spellings = uniq([name, name.toLowerCase().replace(/[a-z]{4,}/g, byEar)]).map(readMedicineName)
  return letters.filter(letter => spellings.some(typed => mayMeanName(typed, letter.medicine.name)))
}

/** The letters that cover a batch of a medicine so named, newest first. */
export const lettersByName = (index: LetterIndex, name: string, key: string): LetterQuote[] =>
  quotesAmong(namedLike(name, index.nearBatch(key)), key)

/**
 * The letters that may be about a pack which is no product of ours: those under its name and, if it has a barcode, all
 * that name its batch. Only the person can tell whether one is theirs.
 */
export function cautionsForUnknownPack(index: LetterIndex, { gtin, batch, name }: ListedPack): Caution[] {
  const key = batchKey(batch)
  const near = index.nearBatch(key)
  const named = name ? namedLike(name, near) : []
  const others = gtin ? near.filter(letter => !letter.scope.isEveryBatch && !named.includes(letter)) : []
  const exact = [named, others]
    .flatMap(letters => sortBy(quotesAmong(letters, key), [quote => !isAlarming(quote.outcome)]))
    .filter(quote => quote.outcome !== 'lifted')
  const similar = (exact.some(quote => isAlarming(quote.outcome)) ? [] : named)
    .flatMap(({ scope }) => batchesResembling(scope, key))
    .flatMap(other => quotesAmong(named, batchKey(other)))
    .filter(quote => isAlarming(quote.outcome))
  return [
    ...distinctQuotes(similar).map((quote): Caution => ({ ...quote, kind: 'similar_batch' })),
    ...exact.map((quote): Caution => ({ ...quote, kind: 'unknown_product' })),
  ].slice(0, MAX_LETTERS_SHOWN)
}

/**
 * The judgement once the person has said which letters about an unknown pack are theirs. `isTheirs` gives undefined for
 * a letter that they have not answered.
 */
export function withLettersAnswered(
  judgement: Judgement,
  isTheirs: (quote: LetterQuote) => boolean | undefined,
): Judgement {
  const { verdict, statusDate, reason, letters = [] } = judgement
  const [answered, cautions] = partition(
    judgement.cautions,
    it => it.kind === 'unknown_product' && isTheirs(it) !== undefined,
  )
  if (answered.length === 0) return judgement
  const registered = verdict !== 'not_found' && statusDate ? { status: verdict, statusDate, reason } : undefined
  return weighFindings(registered, [{ withdrawals: letters, cautions }, findingsOf(answered.filter(isTheirs))])
}
