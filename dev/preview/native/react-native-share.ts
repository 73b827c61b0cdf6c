import { download } from '../disk'

/** The share sheet becomes a download for a file, and the clipboard for a text. */
async function open({ url, message = '' }: { url?: string; message?: string }) {
  if (url) download(url)
  else await navigator.clipboard.writeText(message)
  return { success: true, message: '' }
}

export default { open }
