import { execFile } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

export const root = fileURLToPath(new URL('../..', import.meta.url))
export const inProject = (path: string) => resolve(root, path)
export const read = (path: string) => readFileSync(inProject(path), 'utf8')

export const run = (program: string, args: string[], env: Record<string, string> = {}) =>
  promisify(execFile)(program, args, { cwd: root, env: { ...process.env, ...env }, maxBuffer: 64 * 1024 * 1024 })

export const runNode = (args: string[], env?: Record<string, string>) => run(process.execPath, args, env)

/** A folder that is removed when the current test ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'sklyanka-phone-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  return folder
}

/** The permissions that the app's adapter asks for on a platform, as react-native-permissions names them. */
export function askedPermissions(platform: 'ANDROID' | 'IOS'): string[] {
  return read('src/shared/permissions/permissions.ts').match(new RegExp(`(?<=${platform}\\.)[A-Z_]+`, 'g')) ?? []
}
