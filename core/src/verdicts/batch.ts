import { foldToLatin } from '../products/look-alikes'

export const MAX_BATCH_LENGTH = 100

/** What two spellings of one batch share. Leading zeros and punctuation count; case, spaces and alphabet do not. */
export function batchKey(batch: string): string {
  if (/^[\dA-Z]*$/.test(batch)) return batch
  return foldToLatin(batch.normalize().replace(/[\s\p{Cc}\p{Cf}]/gu, '')).replace(/[\p{Pd}−]/gu, '-')
}
