import { toByteArray } from 'base64-js'
import { Image } from 'react-native'
import * as disk from 'react-native-fs'

/**
 * The bytes of a file that Metro bundled. An Android release keeps it as a raw resource, which has a bare name and no
 * URL. An iOS release has a `file:` URL for it, and a debug build one on Metro's server; `fetch` reads both.
 */
export async function readBundledAsset(asset: number, extension: string): Promise<Uint8Array> {
  const { uri } = Image.resolveAssetSource(asset)
  if (!uri.includes(':')) return toByteArray(await disk.readFileRes(`${uri}.${extension}`, 'base64'))
  return new Uint8Array(await (await fetch(uri)).arrayBuffer())
}
