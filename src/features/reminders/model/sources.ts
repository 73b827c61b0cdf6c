import { verdictsReady } from '@/entities/verdict'
import { languageReady } from '@/shared/i18n'
import { recordsReady } from '@/shared/records'

/** Rejects if the records cannot be read, so that an unreadable store is never taken for an empty one. */
export async function sourcesReady() {
  await Promise.all([languageReady(), verdictsReady()])
  await recordsReady()
}
