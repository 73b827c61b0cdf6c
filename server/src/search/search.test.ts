import { range } from 'es-toolkit'
import { inventProducts } from '../../../dev/sample-data/invented-products'
import { seededRandom } from '../../../dev/sample-data/random'
import { loadReference, VELORAN } from '../../../test/support/reference-samples'
import { startTestServer } from '../../../test/support/server'

it('finds a new or renamed product with the first searches after its import', async ({ onTestFinished }) => {
  const server = await startTestServer()
  onTestFinished(() => server.stop())
  const search = async (q: string) => (await server.guest.get('/products', { query: { q } })).body.items
  expect(await search('велоран')).toEqual([])

  await loadReference(server, [VELORAN.tablets, ...inventProducts(2500, seededRandom(3))])
  expect(await Promise.all(range(3).map(() => search('велоран')))).toEqual(range(3).map(() => [VELORAN.tablets]))

  const renamed = { ...VELORAN.tablets, tradeName: 'Зелёнка' }
  await loadReference(server, [renamed])
  expect(await search('зеленка')).toEqual([renamed])
})
