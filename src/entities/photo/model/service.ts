import { PHOTO_KINDS } from '@sklyanka/core'
import { isEqual } from 'es-toolkit'
import { afterBackgroundRun } from '@/shared/background'
import type { HouseholdService } from '@/shared/records'
import { erasePhotos, handOverPhotos } from './folder'
import { doubtServerPhotos, photosOfUnsentRecords, syncPhotos } from './sync'
import { tidyPhotos } from './tidy'
import { listedPhotos } from './unsent'

/** Photos follow the records' sync, and so share its triggers and its back-off. */
export const photoSync: HouseholdService = {
  start(household) {
    let listed = listedPhotos(household)
    let latestRound: Promise<void> | undefined

    function followRecords() {
      const before = listed
      listed = listedPhotos(household)
      if (!isEqual(listed, before)) doubtServerPhotos(household)
      return tidyPhotos(household)
    }

    // After a server restore every record is unsent again, and the server may have lost their photos too.
    function followUnsent() {
      if (photosOfUnsentRecords(household).length > 0) doubtServerPhotos(household)
    }

    followUnsent()
    void tidyPhotos(household)
    return [
      household.onRecordsChange(kinds => PHOTO_KINDS.some(kind => kinds.includes(kind)) && followRecords()),
      household.view.subscribe(({ unsent }, previous) => unsent !== previous.unsent && followUnsent()),
      household.onSynced(() => (latestRound = tidyPhotos(household).then(() => syncPhotos(household)))),
      afterBackgroundRun(() => latestRound),
    ]
  },
  erase: erasePhotos,
  handOver: handOverPhotos,
}
