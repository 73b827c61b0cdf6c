import type { RegistryRow } from '@sklyanka/core'
import { csvText, PRODUCT_HEADER, productRow, REGISTRY_HEADER } from '../../dev/sample-data/import-files'
import { SAMPLE_PACKS, UNKNOWN_BARCODE } from '../../dev/sample-data/packs'
import { describeContract } from './backends'

const { product, gtin } = SAMPLE_PACKS.approved
const rows = [
  { gtin: product.gtin, batch: 'A1', status: 'approved', statusDate: '2024-01-10', reason: undefined },
  { gtin: product.gtin, batch: 'B2', status: 'recalled', statusDate: '2024-03-01', reason: 'quality' },
] satisfies RegistryRow[]

describeContract('checks', backend => {
  const get = (path: string, query = {}) => backend.guest.get(path, { query })

  beforeAll(async () => {
    const { fake, real } = backend
    fake?.checks.products.push(product)
    fake?.checks.registry.push(...rows)
    const files = {
      products: [[...PRODUCT_HEADER], productRow(product)],
      registry: [REGISTRY_HEADER, ...rows.map(row => [...Object.values(row), ''])],
    }
    for (const [kind, lines] of Object.entries(files))
      await real?.cli('import', kind, await real.writeFile(`${kind}.csv`, csvText(lines)))
  })

  it('gives a guest the verdict, with the pack as it was typed', async () => {
    expect((await get('/checks', { gtin, batch: 'b 2' })).body).toEqual({
      gtin,
      batch: 'b 2',
      verdict: 'recalled',
      statusDate: '2024-03-01',
      reason: 'quality',
      products: [product],
      cautions: [],
      registryAsOf: '2024-03-01',
    })
    expect((await get('/checks', { gtin, batch: ' ' })).status).toBe(400)
  })

  it('answers many packs in order', async () => {
    const items = [...['B2', 'C3', 'A1'].map(batch => ({ gtin, batch })), { gtin: UNKNOWN_BARCODE, batch: 'A1' }]
    const verdicts = ['recalled', 'not_found', 'approved', 'not_found'].map(verdict => ({ verdict }))
    expect((await backend.guest.post('/checks', { items })).body.items).toMatchObject(verdicts)
  })

  it('finds a product by barcode, with its withdrawn batches, and by id', async () => {
    const withdrawnBatches = [{ batch: 'B2', verdict: 'recalled' }]
    expect((await get('/products', { gtin })).body).toEqual({ items: [product], withdrawnBatches })
    expect([(await get(`/products/${product.id}`)).body, (await get('/products/none')).status]).toEqual([product, 404])
  })
})
