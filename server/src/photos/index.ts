import { HOUR_MS } from '@sklyanka/core'
import type { Domain } from '../domain'
import { removeUnclaimedPhotos } from './queries'
import { photoRoutes } from './routes'

export const photosDomain: Domain = {
  routes: photoRoutes,
  jobs: [{ name: 'remove unclaimed photos', everyMs: HOUR_MS, run: removeUnclaimedPhotos }],
}
