import { readdirSync } from 'node:fs'
import { XMLParser, XMLValidator } from 'fast-xml-parser'
import sharp from 'sharp'
import { askedPermissions, inProject, read } from './project'

const MAIN = 'android/app/src/main'
const resourceFiles = readdirSync(inProject(`${MAIN}/res`), { recursive: true, encoding: 'utf8' })
const xmlFiles = [
  'AndroidManifest.xml',
  ...resourceFiles.filter(file => file.endsWith('.xml')).map(file => `res/${file}`),
]
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true })
const parse = (file: string) => parser.parse(read(`${MAIN}/${file}`))
const { manifest } = parse('AndroidManifest.xml')

describe('the Android project', () => {
  it('carries our id and our name in both languages', () => {
    expect(read('android/app/build.gradle')).toContain('applicationId "ru.sklyanka.app"')
    expect(parse('res/values/strings.xml').resources.string['#text']).toBe('Sklyanka')
    expect(parse('res/values-ru/strings.xml').resources.string['#text']).toBe('Склянка')
  })

  it('starts the component that the app registers, after setting up screens and splash', () => {
    const activity = read(`${MAIN}/java/ru/sklyanka/app/MainActivity.kt`)
    expect(activity).toContain(`= "${JSON.parse(read('app.json')).name}"`)
    expect(activity).toMatch(/RNScreensFragmentFactory\(\)\s+RNBootSplash\.init\(.*\s+super\.onCreate/)
    expect(manifest.application.activity.theme).toBe('@style/BootTheme')
  })

  it.each([
    ...askedPermissions('ANDROID'),
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ])('declares %s', permission => {
    expect(manifest['uses-permission']).toContainEqual({ name: `android.permission.${permission}` })
  })

  it('keeps health data out of backups and transfers', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    })
  })

  it('leaves the name raw/keep.xml to React Native, which writes one with each release bundle', () => {
    expect(resourceFiles).not.toContain('raw/keep.xml')
  })

  it('never signs a release with the debug key', () => {
    expect(read('android/app/build.gradle')).toMatch(/release \{\s+signingConfig signingConfigs\.release/)
  })

  it.each(xmlFiles)('has a well-formed %s that names only resources that exist', file => {
    const text = read(`${MAIN}/${file}`)
    const values = xmlFiles
      .filter(each => each.startsWith('res/values/'))
      .map(each => read(`${MAIN}/${each}`))
      .join()
    // The abc_ drawables are AppCompat's.
    const missing = [...text.matchAll(/@(color|string|style|xml|mipmap|drawable)\/(?!abc_)(\w+)/g)].filter(
      ([, kind, name]) =>
        !values.includes(`<${kind} name="${name}"`) &&
        !resourceFiles.some(each => new RegExp(`^${kind}.*/${name}\\.`).test(each)),
    )
    expect(XMLValidator.validate(text)).toBe(true)
    expect(missing.map(([reference]) => reference)).toEqual([])
  })

  it('has a notification icon with a clear ground, since Android draws only its outline', async () => {
    const { isOpaque } = await sharp(inProject(`${MAIN}/res/drawable-xxhdpi/ic_notification.png`)).stats()
    expect(isOpaque).toBe(false)
  })
})
