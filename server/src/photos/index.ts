import { HOUR_MS } from '@sklyanka/core'
import type { Domain } from '../domain'
import { onRecordsWritten } from '../records'
import { followRecords, removeUnclaimedPhotos } from './queries'
import { photoRoutes } from './routes'

onRecordsWritten(followRecords)

export const photosDomain: Domain = {
  routes: photoRoutes,
  jobs: [{ name: 'remove unclaimed photos', everyMs: HOUR_MS, run: removeUnclaimedPhotos }],
}
