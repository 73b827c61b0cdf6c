import { download } from '../disk'

/** The share sheet becomes a download. */
async function open({ url }: { url: string }) {
  download(url)
  return { success: true, message: '' }
}

export default { open }
