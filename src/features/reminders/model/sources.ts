import type { DoseSources } from '@sklyanka/core'
import { verdictsReady } from '@/entities/verdict'
import { languageReady } from '@/shared/i18n'
import { getRecentDoses, getRecords, recordsReady } from '@/shared/records'

/** Rejects if the records cannot be read, so that an unreadable store is never taken for an empty one. */
export async function sourcesReady() {
  await Promise.all([languageReady(), verdictsReady()])
  await recordsReady()
}

export const getDoseSources = (): DoseSources => ({
  schedules: getRecords('schedules'),
  doses: getRecentDoses(),
  items: getRecords('cabinet'),
})
