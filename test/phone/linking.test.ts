import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { difference, uniq } from 'es-toolkit'
import { inProject, read, runNode, scratchFolder } from './project'

interface LinkedLibrary {
  platforms: { ios: object | null; android: { sourceDir: string } | null }
}

const nativeLibraries = Object.keys(JSON.parse(read('package.json')).dependencies).filter(name =>
  existsSync(inProject(`node_modules/${name}/android`)),
)

describe('autolinking', () => {
  let linked: Record<string, LinkedLibrary>

  beforeAll(async () => {
    linked = JSON.parse((await runNode(['node_modules/react-native/cli.js', 'config'])).stdout).dependencies
  })

  it.each(nativeLibraries)('links %s on both platforms', name => {
    expect(linked[name]?.platforms.ios).toBeTruthy()
    expect(linked[name]?.platforms.android).toBeTruthy()
  })

  it('lets the libraries’ manifests add only permissions that need no consent', () => {
    const permissionsIn = (file: string): string[] => read(file).match(/(?<=android\.permission\.)\w+/g) ?? []
    const added = Object.values(linked)
      .map(({ platforms }) => `${platforms.android?.sourceDir}/src/main/AndroidManifest.xml`)
      .filter(file => existsSync(file))
      .flatMap(permissionsIn)
    const declaredOrRemoved = permissionsIn('android/app/src/main/AndroidManifest.xml')
    expect(difference(uniq(added), declaredOrRemoved).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ])
  })
})

describe('codegen', () => {
  async function generate(platform: string) {
    const output = scratchFolder()
    await runNode([
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '-p',
      inProject('.'),
      '-t',
      platform,
      '-o',
      output,
    ])
    const files = readdirSync(output, { recursive: true, encoding: 'utf8' })
    return (name: string) => read(join(output, files.find(file => file.endsWith(name)) ?? name))
  }

  it('generates the Android specs', async () => {
    const generated = await generate('android')
    expect(generated('NativeImageResizerSpec.java')).toContain('createResizedImage')
  })

  it('gives iOS the date picker’s view, and not the module that crashes the app at launch', async () => {
    const generated = await generate('ios')
    expect(generated('RCTThirdPartyComponentsProvider.mm')).toContain('RNDatePicker')
    expect(generated('RCTModuleProviders.mm')).not.toContain('RNDatePicker')
  })
})

describe('patches', () => {
  it('keep an inline date picker away from the missing module', () => {
    expect(read('node_modules/react-native-date-picker/src/modal.js')).toMatch(
      /if \(!props\.modal\) return\s+const eventEmitter/,
    )
  })

  it('keep one date field’s bounds from moving the next one’s wheels on iOS', () => {
    expect(read('node_modules/react-native-date-picker/ios/RNDatePicker.mm')).toMatch(
      /shouldBeRecycled\s+{\s+return NO/,
    )
  })

  it('let iOS read a part of a file', () => {
    expect(read('node_modules/react-native-fs/RNFSManager.m')).not.toContain('(NSInteger *)')
  })

  it('free the image resizer of AssetsLibrary and of pods that no longer exist', () => {
    const resizer = 'node_modules/@bam.tech/react-native-image-resizer'
    expect(read(`${resizer}/react-native-image-resizer.podspec`)).not.toMatch(/AssetsLibrary|React-Codegen|RCT-Folly/)
    expect(read(`${resizer}/ios/ImageResizer.mm`)).not.toMatch(/ALAsset|AssetsLibrary/)
  })
})
