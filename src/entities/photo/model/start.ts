import { PHOTO_KINDS } from '@sklyanka/core'
import { onReconnect } from '@/shared/api'
import { onBackgroundTurn } from '@/shared/background'
import { onForeground } from '@/shared/clock'
import { onRecordsChange, onSynced, syncNow } from '@/shared/records'
import { onLocalWipe, onUserChange } from '@/shared/session'
import { wipePhotos } from './folder'
import { doubtServerPhotos, syncPhotos } from './sync'
import { tidyPhotos } from './tidy'

function takeStock() {
  doubtServerPhotos()
  return tidyPhotos()
}

/** Photos follow the records' sync, and so share its triggers and its back-off. */
export function startPhotoSync() {
  onUserChange(takeStock)
  onForeground(takeStock)
  onReconnect(doubtServerPhotos)
  onRecordsChange(kinds => PHOTO_KINDS.some(kind => kinds.includes(kind)) && takeStock())
  onSynced(syncPhotos)
  onBackgroundTurn(async () => (await syncNow()) && syncPhotos())
  onLocalWipe(wipePhotos)
  void takeStock()
}
