import { randomUUID } from 'node:crypto'
import type { CheckResult, PackQuery } from '@sklyanka/core'
import type { TestServer } from './server'

/** What an operator and a person with a pack do to a running server. */
export function operatorOf(server: TestServer) {
  async function importFile(kind: string, path: string, ...flags: string[]) {
    const { exitCode, stdout, stderr } = await server.cli('import', kind, path, '--json', ...flags)
    if (exitCode === 1) throw new Error(stderr)
    return { ...JSON.parse(stdout), exitCode }
  }
  return {
    importFile,
    importText: async (kind: string, text: string | Uint8Array, ...flags: string[]) =>
      importFile(kind, await server.writeFile(`${randomUUID()}.csv`, text), ...flags),
    check: async ({ gtin, batch }: PackQuery): Promise<CheckResult> =>
      (await server.guest.get('/checks', { query: { gtin, batch } })).body,
    lookUp: async (gtin: string) => (await server.guest.get('/products', { query: { gtin } })).body,
  }
}

export type Operator = ReturnType<typeof operatorOf>
