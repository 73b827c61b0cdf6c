import { existsSync, statSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { join, relative } from 'node:path'
import { inProject, read, root, run, runNode, scratchFolder } from './project'

const SERVER_URL = 'https://sklyanka.example'
// Where `readBundledAsset` looks for the report's font in a release.
const fontPaths: Record<string, string> = {
  android: 'raw/node_modules_expogooglefonts_roboto_400regular_roboto_400regular.ttf',
  ios: 'assets/node_modules/@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
}
const hermescBuilds: Record<string, string> = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
}
const hermesc = hermescBuilds[`${process.platform} ${process.arch}`]

it.for(['android', 'ios'])(
  'makes a release bundle for %s of the product alone, which Hermes compiles',
  { timeout: 900_000 },
  async (platform, { skip }) => {
    const folder = scratchFolder()
    const bundle = join(folder, 'main.jsbundle')
    const options = {
      platform,
      dev: false,
      minify: false,
      'entry-file': 'index.js',
      'max-workers': Math.ceil(availableParallelism() / 2),
      'bundle-output': bundle,
      'sourcemap-output': `${bundle}.map`,
      'assets-dest': folder,
    }
    const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)])
    await runNode(['node_modules/react-native/cli.js', 'bundle', ...flags], {
      NODE_ENV: 'production',
      SKLYANKA_SERVER_URL: SERVER_URL,
    })

    const sources = (JSON.parse(read(`${bundle}.map`)).sources as string[]).map(source => relative(root, source))
    expect(sources).toContain('src/shared/notifications/notifee-notifier.ts')
    expect(sources.filter(source => source.endsWith('/NotifeeApiModule.js'))).toEqual([
      `node_modules/${platform === 'ios' ? '@notifee/react-native' : 'react-native-notify-kit'}/dist/NotifeeApiModule.js`,
    ])
    expect(
      sources.filter(source =>
        /^(dev|test|bench|server)\/|^(src|core)\/.*\.test\.|\/(react-native-web|react-dom)\//.test(source),
      ),
    ).toEqual([])
    expect(read(bundle).includes(SERVER_URL)).toBe(true)
    expect(existsSync(`${folder}/${fontPaths[platform]}`)).toBe(true)

    skip(!hermesc, 'React Native ships no hermesc for this processor')
    await run(inProject(`node_modules/hermes-compiler/hermesc/${hermesc}`), [
      '-emit-binary',
      '-O',
      '-w',
      '-out',
      `${bundle}.hbc`,
      bundle,
    ])
    expect(statSync(`${bundle}.hbc`).size).toBeGreaterThan(0)
  },
)
