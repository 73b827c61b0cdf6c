import { existsSync } from 'node:fs'
import { createRequire } from 'node:module'
import { pascalCase } from 'es-toolkit'
import sharp from 'sharp'
import { askedPermissions, inProject, read } from './project'

// Both are CommonJS, and xcode has no types.
const require = createRequire(import.meta.url)
const plist = require('@expo/plist').default
const xcode = require('xcode')

const PROJECT_FILE = 'ios/Sklyanka.xcodeproj/project.pbxproj'
const info = plist.parse(read('ios/Sklyanka/Info.plist'))
const project = xcode.project(inProject(PROJECT_FILE)).parseSync()
const target = project.getFirstTarget()
const namesOf = (references: { comment: string }[]) =>
  references.map(({ comment }) => comment.replace(' in Resources', ''))

function stringsIn(language: string): Record<string, string> {
  const lines = read(`ios/Sklyanka/${language}.lproj/InfoPlist.strings`).matchAll(/^"(\w+)" = "(.+)";$/gm)
  return Object.fromEntries([...lines].map(([, key, text]) => [key, text]))
}

describe('the iOS project', () => {
  it.each(['Debug', 'Release'])('carries our id and entitlements in %s', build => {
    expect(project.getBuildProperty('PRODUCT_BUNDLE_IDENTIFIER', build)).toMatch(/^"?ru\.sklyanka\.app"?$/)
    const entitlements = plist.parse(read(`ios/${project.getBuildProperty('CODE_SIGN_ENTITLEMENTS', build)}`))
    expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true)
  })

  it('starts the component that the app registers, behind the splash', () => {
    const delegate = read('ios/Sklyanka/AppDelegate.swift')
    expect(delegate).toContain(`withModuleName: "${JSON.parse(read('app.json')).name}"`)
    expect(delegate).toContain(`initWithStoryboard("${info.UILaunchStoryboardName}"`)
  })

  it('has the scene life cycle that iOS 27 requires, and starts JavaScript without waiting for a scene', () => {
    const [app, scene] = read('ios/Sklyanka/AppDelegate.swift')
      .split(/^class /m)
      .slice(1)
    expect(info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ])
    expect(scene).toMatch(/^SceneDelegate: UIResponder, UIWindowSceneDelegate[^]+UIWindow\(windowScene:/)
    expect(app).toMatch(/didFinishLaunchingWithOptions[^]+withModuleName:/)
  })

  it('raises every pod target, resource bundles included, to what Xcode 27 accepts', () => {
    expect(read('ios/Podfile')).toMatch(/pods_project\.targets[^]+DEPLOYMENT_TARGET'\] = min_ios_version_supported/)
  })

  it('has its name and every usage text in both languages', () => {
    const keys = ['CFBundleDisplayName', ...Object.keys(info).filter(key => key.endsWith('UsageDescription'))]
    expect(keys).toContain('NSPhotoLibraryUsageDescription')
    for (const key of keys) {
      expect(stringsIn('en')[key]).toBe(info[key])
      expect(stringsIn('ru')[key]).toMatch(/[а-я]{4}/)
    }
  })

  it.each(askedPermissions('IOS').map(pascalCase))('builds in the %s handler, with its usage text', handler => {
    expect(read('ios/Podfile')).toMatch(new RegExp(`^setup_permissions\\(.*'${handler}'`, 'm'))
    expect(info[`NS${handler}UsageDescription`]).toBeTruthy()
  })

  it('sets up the icon font, background fetch and MapLibre, and keeps plain HTTP off', () => {
    expect(info).toMatchObject({
      UIAppFonts: ['MaterialDesignIcons.ttf'],
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    })
    expect(read('ios/Podfile')).toContain('$MLRN.post_install(installer)')
  })

  it('copies its resources, and the map as a folder so that tile paths survive', () => {
    expect(namesOf(project.pbxResourcesBuildPhaseObj(target.uuid).files).sort()).toEqual([
      'BootSplash.storyboard',
      'Colors.xcassets',
      'Images.xcassets',
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
      'map',
    ])
    expect(project.hasFile('map')).toMatchObject({ lastKnownFileType: 'folder' })
  })

  it('checks the release settings before compiling', () => {
    expect(namesOf(target.firstTarget.buildPhases).join()).toMatch(/Check release settings,.*Sources/)
  })

  it('refers to no missing object or file', () => {
    const text = read(PROJECT_FILE)
    const defined = new Set(text.match(/(?<=^\t\t)[0-9A-F]{24}/gm))
    expect(text.match(/\b[0-9A-F]{24}\b/g)?.filter(id => !defined.has(id))).toEqual([])
    expect(
      text.match(/(?<=path = "?)Sklyanka\/[^";]+/g)?.filter(path => !existsSync(inProject(`ios/${path}`))),
    ).toEqual([])
  })

  it('has an icon that the App Store accepts', async () => {
    const icon = await sharp(inProject('ios/Sklyanka/Images.xcassets/AppIcon.appiconset/AppIcon.png')).metadata()
    expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false })
  })
})
