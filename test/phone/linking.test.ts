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

const NOTIFIERS = ['@notifee/react-native', 'react-native-notify-kit']

describe('autolinking', () => {
  let linked: Record<string, LinkedLibrary>

  beforeAll(async () => {
    linked = JSON.parse((await runNode(['node_modules/react-native/cli.js', 'config'])).stdout).dependencies
  })

  it.each(difference(nativeLibraries, NOTIFIERS))('links %s on both platforms', name => {
    expect(linked[name]?.platforms.ios).toBeTruthy()
    expect(linked[name]?.platforms.android).toBeTruthy()
  })

  const notifiersOn = (platform: 'android' | 'ios') => NOTIFIERS.filter(name => linked[name]?.platforms[platform])

  it.each([
    ['android', 'library.android.ts'],
    ['ios', 'library.ts'],
  ] as const)('links on %s the one notification library that its JavaScript uses', (platform, file) => {
    expect(notifiersOn(platform)).toEqual([/from '(.+)'/.exec(read(`src/shared/notifications/${file}`))![1]])
  })

  it.each(['NotificationAlarmReceiver', 'RebootBroadcastReceiver'])(
    'keeps Android awake until %s has done its work',
    receiver => {
      const { sourceDir } = linked[notifiersOn('android')[0]!]!.platforms.android!
      expect(read(`${sourceDir}/src/main/java/app/notifee/core/${receiver}.java`)).toContain('= goAsync()')
    },
  )

  it('lets the libraries’ manifests add only permissions that need no consent', () => {
    const permissionsIn = (file: string): string[] => read(file).match(/(?<=android\.permission\.)\w+/g) ?? []
    const added = Object.values(linked)
      .map(({ platforms }) => `${platforms.android?.sourceDir}/src/main/AndroidManifest.xml`)
      .filter(file => existsSync(file))
      .flatMap(permissionsIn)
    const declaredOrRemoved = permissionsIn('android/app/src/main/AndroidManifest.xml')
    expect(difference(uniq(added), declaredOrRemoved).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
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
    expect(generated('NativeNotifeeModuleSpec.java')).toContain('createTriggerNotification')
  })

  it('gives iOS the date picker’s view, and not the module that crashes the app at launch', async () => {
    const generated = await generate('ios')
    expect(generated('RCTThirdPartyComponentsProvider.mm')).toContain('RNDatePicker')
    expect(generated('RCTModuleProviders.mm')).not.toContain('RNDatePicker')
    expect(generated('NativeCameraKitSpec/EventEmitters.h')).toMatch(/struct OnError \{\s+std::string errorMessage;/)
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

  it('have the image resizer draw on white', () => {
    const resizer = 'node_modules/@bam.tech/react-native-image-resizer'
    const java = read(`${resizer}/android/src/main/java/com/reactnativeimageresizer/ImageResizer.java`)
    expect(java).toContain('eraseColor(Color.WHITE)')
    expect(read(`${resizer}/ios/ImageResizer.mm`)).toContain('[[UIColor whiteColor] setFill]')
  })

  it('free the image resizer of AssetsLibrary and of pods that no longer exist', () => {
    const resizer = 'node_modules/@bam.tech/react-native-image-resizer'
    expect(read(`${resizer}/react-native-image-resizer.podspec`)).not.toMatch(/AssetsLibrary|React-Codegen|RCT-Folly/)
    expect(read(`${resizer}/ios/ImageResizer.mm`)).not.toMatch(/ALAsset|AssetsLibrary/)
  })
})

describe('camera-kit, as test/fakes/camera.ts takes it to be,', () => {
  const kotlin = (name: string) =>
    read(`node_modules/react-native-camera-kit/android/src/main/java/com/rncamerakit/${name}`)
  const apple = (name: string) => read(`node_modules/react-native-camera-kit/ios/ReactNativeCameraKit/${name}`)

  it('inverts every other frame on Android', () => {
    expect(kotlin('QRCodeAnalyzer.kt')).toMatch(/if \(invertsFrame\) invertedCopy.+\s+invertsFrame = !invertsFrame/)
  })

  it('prefers a frame’s DataMatrix', () => {
    expect(kotlin('CKCamera.kt')).toContain('firstOrNull { it.format == Barcode.FORMAT_DATA_MATRIX }')
    expect(apple('RealCamera.swift')).toContain('first(where: { $0.type == .dataMatrix })')
  })

  it('reports a failed session on iOS', () => {
    expect(apple('CKCameraViewComponentView.mm')).toMatch(/AVCaptureSessionRuntimeErrorNotification[^]+->onError\(/)
  })

  it('reports its zoom once it has a camera', () => {
    expect(kotlin('CKCamera.kt')).toMatch(/camera = newCamera\s+resetZoom\(newCamera\)/)
    expect(kotlin('CKCamera.kt')).toMatch(/fun resetZoom[^}]+}[^}]+onZoom\(/)
    expect(apple('RealCamera.swift')).toMatch(/func setupCaptureSession[^}]+}[^}]+resetZoom\(/)
    expect(apple('RealCamera.swift')).toMatch(/func resetZoom[^}]+}[^}]+onZoom\(/)
  })
})
