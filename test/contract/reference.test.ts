import { sampleSectionsOf } from '../../dev/sample-data/monographs'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { loadReference, VELORAN } from '../support/reference-samples'
import { describeContract } from './backends'

const { tablets, largePack, stronger, syrup } = VELORAN
const [secondBrand, combination] = [SAMPLE_PACKS.secondBrand.product, SAMPLE_PACKS.combination.product]
const products = [tablets, secondBrand, combination, largePack, stronger, syrup]

describeContract('the reference', backend => {
  const get = (path: string, query = {}) => backend.guest.get(path, { query })

  beforeAll(async () => {
    backend.fake?.checks.products.push(...products)
    backend.fake?.reference.sections.push(...sampleSectionsOf(tablets))
    if (backend.real) await loadReference(backend.real, products, [tablets])
  })

  it('searches for a guest, with the pack of the typed strength first', async () => {
    expect((await get('/products', { q: 'veloran 400' })).body).toEqual({
      items: [stronger, tablets, syrup, largePack],
      medicines: [
        { product: stronger, packCount: 4, strengths: ['200 мг', '400 мг', '20 мг/мл'], forms: ['tablet', 'liquid'] },
      ],
      isApproximate: false,
    })
  })

  it('finds nothing for an empty query, and refuses a missing or oversize one', async () => {
    for (const q of ['', ' ', '%']) expect((await get('/products', { q })).body.items).toEqual([])
    for (const query of [{}, { q: 'а'.repeat(501) }, { q: 'вел', gtin: tablets.gtin }])
      expect((await get('/products', query)).status).toBe(400)
  })

  it("lists a medicine's packs, its analogues and its exact substitutes", async () => {
    const itemsOf = async (relation: string, query = {}) =>
      (await get(`/products/${tablets.id}/${relation}`, query)).body.items
    expect(await itemsOf('packs')).toEqual([tablets, stronger, syrup, largePack])
    expect(await itemsOf('analogues')).toEqual([secondBrand])
    expect(await itemsOf('analogues', { exact: 'true' })).toEqual([secondBrand, largePack])
  })

  it('shares a text between pack sizes, and never with another strength, form or brand', async () => {
    const monographOf = async ({ id }: { id: string }) => (await get(`/products/${id}/monograph`)).body
    for (const product of [tablets, largePack])
      expect(await monographOf(product)).toEqual({ product, sections: sampleSectionsOf(tablets) })
    for (const product of [stronger, syrup, secondBrand])
      expect(await monographOf(product)).toEqual({ product, sections: [], alternative: tablets })
  })

  it('gives the sections to quote, and the ingredients of a name typed by hand', async () => {
    const items = [{ productId: largePack.id }, { name: 'долнефен 400' }, { name: 'От давления' }]
    expect((await backend.guest.post('/interaction-texts', { items })).body.items).toMatchObject([
      { isComplete: true, items: [{ name: 'Велоран', isOwn: true, sections: [{ number: '4.3' }, { number: '4.5' }] }] },
      { isComplete: false, items: [], inn: tablets.inn },
      { isComplete: false, items: [], inn: '' },
    ])
    expect((await backend.guest.post('/interaction-texts', { items: Array(21).fill({}) })).status).toBe(400)
  })

  it('claims no group or status without the register', async () => {
    expect((await get('/groups', { productIds: `none,${syrup.id}` })).body).toEqual({
      items: [{ productId: syrup.id }],
    })
    expect((await get('/groups', { productIds: 'a,'.repeat(100) })).status).toBe(400)
  })

  it.each(['packs', 'analogues', 'monograph'])('answers 404 for the %s of an unknown product', async relation => {
    expect((await get(`/products/none/${relation}`)).status).toBe(404)
  })
})
