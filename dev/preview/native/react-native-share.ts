import { browserUrlOf, fileOfUri } from '../disk'

/** The share sheet becomes a download. */
async function open({ url }: { url: string }) {
  Object.assign(document.createElement('a'), { href: browserUrlOf(url), download: fileOfUri(url).name }).click()
  return { success: true, message: '' }
}

export default { open }
