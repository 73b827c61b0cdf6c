import { dirname } from 'node:path'
import type { Page } from '@playwright/test'
import { type CabinetItem, itemDraftFromProduct } from '@sklyanka/core'
import { writeSampleCatalogue } from '../../../dev/sample-data/catalogue'
import { lettersCsv, type SampleLetter } from '../../../dev/sample-data/import-files'
import type { SamplePack } from '../../../dev/sample-data/packs'
import type { Backend } from './backend'
import type { Phone } from './phone'

export async function importSamplePacks(backend: Backend) {
  const folder = dirname(await backend.writeFile('products.csv', ''))
  const { files } = await writeSampleCatalogue(folder, { products: 0, batches: 0, letters: 0 })
  for (const [kind, file] of Object.entries(files)) await backend.cli('import', kind, file)
}

/** Gives the import's id. */
export async function importLetter(backend: Backend, letter: SampleLetter): Promise<string> {
  const { stdout } = await backend.cli(
    'import',
    'letters',
    await backend.writeFile('letter.csv', lettersCsv(letter)),
    '--json',
  )
  return String(JSON.parse(stdout).id)
}

/** Gives the item's id. */
export async function putInCabinet(
  phone: Phone,
  { product, batch, expiry }: SamplePack,
  change: Partial<CabinetItem> = {},
) {
  const { countedAt, ...draft } = itemDraftFromProduct(product, { source: 'scan', countedAt: '', batch, expiry })
  const item = { ...draft, id: `pack-${product.id}`, ...change }
  const edit = await phone.call('getRecord', 'cabinet', item.id)
  await phone.call('commitChanges', [{ kind: 'cabinet', ...(edit ? { edit, set: item } : { save: item }) }])
  return item.id
}

/** Locators for the screen in front: those under it stay in the page, hidden. */
export const screenOf = (page: Page) => ({
  text: (text: string | RegExp) => page.getByRole('main').getByText(text).filter({ visible: true }),
  button: (name: string | RegExp) => page.getByRole('main').getByRole('button', { name, exact: true }),
  field: (name: string) => page.getByRole('textbox', { name, exact: true }),
  choice: (name: string | RegExp) => page.getByRole('radio', { name, exact: true }),
  banner: (name: string) => page.getByRole('region', { name, exact: true }),
})

export const inWords = (day = '') => new Date(day).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' })
