import { readdirSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import { escapeRegExp } from 'es-toolkit'
import { build, type Plugin } from 'vite'

const previewFolder = import.meta.dirname
const project = resolve(previewFolder, '../..')
const nativeFolder = join(previewFolder, 'native')
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx']

/** `native/<package>.ts` stands in for the package of that name. */
const nativeAliases = () =>
  readdirSync(nativeFolder, { recursive: true, encoding: 'utf8' })
    .filter(file => /\.tsx?$/.test(file))
    .map(file => ({
      find: new RegExp(`^${escapeRegExp(file.replaceAll('\\', '/').replace(/\.tsx?$/, ''))}$`),
      replacement: join(nativeFolder, file),
    }))

const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: [/\.tsx?$/, /react-native-zoom-toolkit/], exclude: /node_modules\/(?!react-native-zoom-toolkit)/ },
      code: /react-native-(reanimated|gesture-handler|worklets)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      })
      return result?.code
    },
  },
}

/** Bundles the unchanged app for a browser. */
export async function buildPreview(outDir: string) {
  await build({
    configFile: false,
    root: previewFolder,
    logLevel: 'error',
    plugins: [worklets, react()],
    define: { __DEV__: 'false', global: 'globalThis', 'process.env.SKLYANKA_SERVER_URL': '"/api"' },
    resolve: {
      extensions: [...extensions.map(extension => `.web${extension}`), ...extensions, '.json'],
      alias: [
        ...nativeAliases(),
        { find: /^@\//, replacement: `${project}/src/` },
        { find: /^react-native-web\/dist\/cjs\//, replacement: `${project}/node_modules/react-native-web/dist/` },
      ],
    },
    build: {
      outDir: resolve(outDir),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      // React Native libraries publish JSX in .js files.
      rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
    },
  })
}
