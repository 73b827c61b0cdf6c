import { foldToLatin } from '../products/look-alikes'

export const MAX_BATCH_LENGTH = 100

// Both are matched after folding, where "Серия" is CEPИЯ. Registry rows store their key, so a change needs a migration.
const LABEL = /^(?:(?:HOMEP)?(?:CEPИ|ПAPTИ)[ЯИ]|CEP\.|C\.|(?:LOT|BATCH)(?:NO)?\.?|NO\.|[№#:«"])+/
const ENDING = /(?:OT\d\d\.[\d.]+Г?)?[.,;»"]*$/

/**
 * What two spellings of one batch share. Leading zeros and punctuation inside it count. Case, spaces, alphabet and what
 * is written round it, as in "Серия №120325.", do not.
 */
export function batchKey(batch: string): string {
  if (/^\d[\dA-Z]*$/.test(batch)) return batch
  const folded = foldToLatin(batch.normalize().replace(/[\s\p{Cc}\p{Cf}]/gu, '')).replace(/[\p{Pd}−]/gu, '-')
  return folded.replace(LABEL, '').replace(ENDING, '') || folded
}

const DIGIT_LIKE: Record<string, string> = { O: '0', I: '1', L: '1', З: '3', B: '8', Б: '6', S: '5' }

/** A key without punctuation, and with a digit for each letter that people and cameras take for one. */
export const withDigitsForLetters = (key: string): string =>
  key.replace(/[OILЗBБS]|[^\p{L}\d]/gu, character => DIGIT_LIKE[character] ?? '')

/** What a key shares with its likely misreadings. */
export const looseBatchKey = (key: string): string => withDigitsForLetters(key).replace(/6/g, '5').replace(/^0+/, '')
