import { DAY_MS } from '@sklyanka/core'
import { startPhotoSync } from '@/entities/photo'
import { logFailure } from '@/shared/events'
import { clearScratch } from '@/shared/files'
import { onLocalWipe } from '@/shared/session'

export function startPhotoServices() {
  startPhotoSync()
  // Another app may go on reading a shared export or report for a while.
  clearScratch(Date.now() - DAY_MS).catch(logFailure)
  onLocalWipe(() => clearScratch())
}
