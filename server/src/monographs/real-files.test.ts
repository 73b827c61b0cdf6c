import { compareInstructions } from '@sklyanka/core'
import { operatorOf } from '../../../test/support/registry-operator'
import { startTestServer, type TestServer } from '../../../test/support/server'
import { lacksSharedFile, sharedFile } from '../../../test/support/shared-files'
import { productSummaries } from './tables'

const FILES = {
  products: 'data/medicines/barcode-registry-2026.csv',
  monographs: 'data/medicines/summaries.zip',
  groups: 'data/medicines/eaeu-register.csv',
}

describe.skipIf(Object.values(FILES).some(lacksSharedFile))('the real registry, summaries and register', () => {
  let server: TestServer
  beforeAll(async () => {
    server = await startTestServer()
    for (const [kind, file] of Object.entries(FILES)) await operatorOf(server).importFile(kind, sharedFile(file))
    return () => server.stop()
  })

  const get = async (path: string, query = {}) => (await server.guest.get(path, { query })).body
  const find = async (q: string) => (await get('/products', { q })).items[0]

  it('give thousands of barcodes a text', async () => {
    expect(await server.db.$count(productSummaries)).toBeGreaterThan(4000)
  })

  it.each([
    ['конкор 5 мг', 'Конкор', { atc: 'C07AB07', dispensing: 'prescription' }],
    ['но-шпа 40', 'Но-шпа', { atc: 'A03AD02', dispensing: 'over_the_counter' }],
  ])('give %s its own instructions and status', async (query, name, group) => {
    const { id } = await find(query)
    expect((await get(`/products/${id}/monograph`)).sections[0].text).toContain(name)
    expect((await get('/groups', { productIds: id })).items).toMatchObject([group])
  })

  it("link Нурофен's tablets to another ibuprofen, and do not give them the text of the children's suspension", async () => {
    const entry = await get(`/products/${(await find('нурофен 200 мг')).id}/monograph`)
    expect(entry).toMatchObject({ sections: [], alternative: { inn: entry.product.inn } })
  })

  it('show a person on Варфарин the passage that names it, for a scanned or a typed Нурофен', async () => {
    for (const nurofen of [{ productId: (await find('нурофен 200 мг')).id }, { name: 'нурофен' }]) {
      const { items } = (await server.guest.post('/interaction-texts', { items: [nurofen, { name: 'Варфарин' }] })).body
      const { passages } = compareInstructions(
        ['Нурофен', 'Варфарин'].map((name, place) => ({ name, texts: items[place] })),
      )
      expect(passages[0]).toMatchObject({ section: '4.5', other: 'Варфарин', source: { isOwn: false } })
      expect(passages[0].paragraphs.map(({ text }) => text).join(' ')).toContain('варфарин')
    }
  })
})
