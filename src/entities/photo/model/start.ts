import { PHOTO_KINDS } from '@sklyanka/core'
import { onBackgroundTurn } from '@/shared/background'
import { onRecordsChange, onSynced, syncNow } from '@/shared/records'
import { onHandOver, onLocalWipe, onUserChange } from '@/shared/session'
import { handOverPhotos, wipePhotos } from './folder'
import { doubtServerPhotos, syncPhotos } from './sync'
import { tidyPhotos } from './tidy'

function takeStock() {
  doubtServerPhotos()
  return tidyPhotos()
}

/** Photos follow the records' sync, and so share its triggers and its back-off. */
export function startPhotoSync() {
  onUserChange(takeStock)
  onRecordsChange(kinds => PHOTO_KINDS.some(kind => kinds.includes(kind)) && takeStock())
  onSynced(({ isRoutine }) => (isRoutine ? syncPhotos() : takeStock().then(syncPhotos)))
  onBackgroundTurn(async () => (await syncNow()) && syncPhotos())
  onHandOver(handOverPhotos)
  onLocalWipe(wipePhotos)
  void takeStock()
}
