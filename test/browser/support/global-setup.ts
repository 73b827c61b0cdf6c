import { findChromium } from '../../../dev/chromium'
import { buildPreview } from '../../../dev/preview/build'
import { unpackMap } from '../../../scripts/map/unpack'
import setUpPostgres, { lacksPostgres } from '../../support/postgres-setup'
import { lacksSharedFile, sharedFile } from '../../support/shared-files'

export const MAP_FOLDER = '.cache/test-map'
export const APP_FOLDER = '.cache/test-preview'

export default async function prepare() {
  findChromium()
  await buildPreview(APP_FOLDER)
  if (!lacksSharedFile('data/moscow/tiles.pmtiles')) await unpackMap(sharedFile('data/moscow'), MAP_FOLDER)
  return lacksPostgres() ? undefined : setUpPostgres()
}
