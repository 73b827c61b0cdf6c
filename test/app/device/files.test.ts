import { disk } from '../../fakes/disk'
import { linkNativeModule, PLATFORMS, runsOn } from './phone'

jest.unmock('react-native-fs')
jest.unmock('react-native-share')
jest.unmock('react-native-image-picker')
jest.unmock('@bam.tech/react-native-image-resizer')
jest.unmock('@react-native-documents/picker')

const pathOf = (uri: string) => decodeURIComponent(new URL(uri).pathname)
const cancelled = () => Promise.reject(Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' }))

linkNativeModule('RNFSManager', {
  ...disk.library,
  RNFSDocumentDirectoryPath: disk.library.DocumentDirectoryPath,
  RNFSCachesDirectoryPath: disk.library.CachesDirectoryPath,
  // The native half counts in seconds.
  readDir: async path =>
    (await disk.library.readDir(path)).map(file => ({ ...file, mtime: Number(file.mtime) / 1000 })),
})
const shareSheet = linkNativeModule('RNShare', {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  open: undefined,
})
const documents = linkNativeModule('RNDocumentPicker', {})
const gallery = linkNativeModule('ImagePicker', {})
const resizer = linkNativeModule('ImageResizer', {})

const files = require('@/shared/files')
const { chooseStoredPhotos, shrinkImage } = require('@/shared/images')
const { pickDocument, saveScratchFile, shareFile } = require('@/shared/sharing')

const BYTES = Uint8Array.of(0, 255, 208, 128, 10)

describe.each(PLATFORMS)('on %s', os => {
  runsOn(os)

  it('bytes that are no text come back as written, and an old scratch file is cleared', async () => {
    const path = await files.scratchPath('Отчёт #1.pdf')
    await files.appendBytes(path, BYTES)
    await files.appendBytes(path, BYTES)
    expect([...(await files.readPart(path, 4, 3))]).toEqual([10, 0, 255])
    await files.clearScratch(Date.now() - 60_000)
    expect([...(await files.readBytes(path))]).toEqual([...BYTES, ...BYTES])
    await files.clearScratch(Date.now() + 60_000)
    expect(disk.paths()).not.toContain(path)
  })

  it.each([true, false])(
    'a shared file lies in the cache, which alone Android can hand on (sent: %s)',
    async success => {
      shareSheet.open = jest.fn(async () => ({ success, message: '' }))
      expect(await shareFile({ name: 'Отчёт 50%.pdf', type: 'application/pdf', bytes: BYTES })).toBe(success)
      const path = pathOf(shareSheet.open.mock.calls[0][0].url ?? shareSheet.open.mock.calls[0][0].urls[0])
      expect(path).toMatch(/^\/cache\//)
      expect([...disk.bytesOf(path)]).toEqual([...BYTES])
    },
  )

  it('a picked document is copied, and backing out of either picker is no error', async () => {
    Object.assign(documents, {
      pick: async () => [{ uri: 'content://drive/1', name: 'export', type: 'application/zip', size: BYTES.length }],
      async keepLocalCopy({ files: [{ uri, fileName }] }) {
        disk.put(`/cache/${fileName}`, Buffer.from(BYTES))
        return [{ status: 'success', sourceUri: uri, localUri: `file:///cache/${fileName}` }]
      },
    })
    expect([...(await files.readBytes(await pickDocument(100)))]).toEqual([...BYTES])

    Object.assign(documents, { pick: cancelled, [os === 'ios' ? 'writeDocuments' : 'saveDocument']: cancelled })
    expect(await pickDocument(100)).toBeUndefined()
    expect(await saveScratchFile('/cache/export.zip', 'application/zip')).toBe(false)
  })

  it('a large HEIC photo reaches the resizer as it is, to be turned by its own orientation and stripped', async () => {
    gallery.launchImageLibrary = ({ assetRepresentationMode }, answer) => {
      // Otherwise Android's picker converts it, decoding every pixel first.
      if (os === 'android' && assetRepresentationMode !== 'current') throw new Error('java.lang.OutOfMemoryError')
      const uri = `file:///cache/picked.${os === 'ios' ? 'jpg' : 'heic'}`
      answer({ assets: [{ uri, width: 12240, height: 16320, fileSize: 30e6 }] })
    }
    resizer.createResizedImage = jest.fn(async () => ({ path: '/cache/small.JPEG' }))
    const [photo] = await chooseStoredPhotos(1)
    expect(await shrinkImage(photo, 1600)).toBe('/cache/small.JPEG')

    const [uri, width, height, format, , mode, onlyScaleDown, rotation, , keepMeta] =
      resizer.createResizedImage.mock.calls[0]
    expect([uri, width, height, format, mode]).toEqual([photo.uri, 1600, 1600, 'JPEG', 'contain'])
    expect({ onlyScaleDown, rotation, keepMeta }).toEqual({ onlyScaleDown: true, rotation: 0, keepMeta: false })
  })

  it('a photo that the phone cannot decode, as HEIC before Android 9, is refused by name', async () => {
    resizer.createResizedImage = () => Promise.reject(new Error('Unable to load source image from path'))
    await expect(shrinkImage({ uri: 'file:///cache/picked.heic', width: -1, height: -1 }, 1600)).rejects.toMatchObject({
      problem: 'notAnImage',
    })
  })

  it('backing out of the gallery gives no photo', async () => {
    gallery.launchImageLibrary = (_, answer) => answer({ didCancel: true })
    expect(await chooseStoredPhotos(5)).toEqual([])
  })
})
