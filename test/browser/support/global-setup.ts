import { findChromium } from '../../../dev/chromium'
import { buildPreview } from '../../../dev/preview/build'

export const APP_FOLDER = '.cache/test-preview'

export default async function prepare() {
  findChromium()
  await buildPreview(APP_FOLDER)
}
