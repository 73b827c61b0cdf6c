import { extname } from 'node:path'
import { fileURLToPath } from 'node:url'
import manifest from '../package.json' with { type: 'json' }

// This file and the bundle both lie one folder below the package's root.
export const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url))
export const printReaderProgram = fileURLToPath(
  new URL(`print/reader-process${extname(import.meta.url)}`, import.meta.url),
)

export const serverVersion = manifest.version
