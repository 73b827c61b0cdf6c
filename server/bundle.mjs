import { readFileSync, rmSync } from 'node:fs'
import { buildSync } from 'esbuild'

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'))
// Loading these file by file took half of every command's start.
const bundled = ['drizzle-orm', 'es-toolkit', 'jose', 'zod']

rmSync('dist', { recursive: true, force: true })

// Core is not published, so it goes into the bundle together with the libraries that only it uses.
buildSync({
  entryPoints: ['src/main.ts', 'src/print/reader-process.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20.19',
  format: 'esm',
  charset: 'utf8',
  external: Object.keys(dependencies).filter(name => !bundled.includes(name)),
  logLevel: 'warning',
})
