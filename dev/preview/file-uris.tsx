import type { ImageProps, ImageURISource } from 'react-native'
import { Image as WebImage } from 'react-native-web'
import { browserUrlOf, fileOfUri } from './disk'

// On a phone, an image and a part of a form can each name a file by its URI.

function FileImage({ source, ...rest }: ImageProps) {
  const { uri } = source as ImageURISource
  return <WebImage source={uri ? { uri: browserUrlOf(uri) } : source} {...rest} />
}

export const Image = Object.assign(FileImage, {
  getSize: (uri: string, onSize: (width: number, height: number) => void, onFailure?: () => void) =>
    WebImage.getSize(browserUrlOf(uri), onSize, onFailure),
})

globalThis.FormData = class extends FormData {
  override append(name: string, value: string | Blob | { uri: string }) {
    super.append(name, typeof value === 'object' && 'uri' in value ? fileOfUri(value.uri) : value)
  }
}
