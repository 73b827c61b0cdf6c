import { csvText, PRODUCT_HEADER, productRow } from '../../dev/sample-data/import-files'
import { SAMPLE_PACKS, sampleProduct } from '../../dev/sample-data/packs'
import type { TestServer } from './server'

const plain = { ...SAMPLE_PACKS.approved.product, tradeName: 'Парацетамол', inn: 'Парацетамол', strength: '500 мг' }
const syringes = {
  ...plain,
  tradeName: 'Тромбовель',
  strength: '10 мг/мл',
  formName: 'раствор для инъекций',
  unit: 'piece',
}
const secondMaker = { manufacturer: 'ООО «Ладомед»' }

/** The first four are one medicine. */
export const GENERICS = {
  twenty: sampleProduct(800, plain),
  twin: sampleProduct(801, plain),
  ten: sampleProduct(802, { ...plain, ...secondMaker, packQty: 10 }),
  suffixed: sampleProduct(803, { ...plain, tradeName: 'Парацетамол-Норд', manufacturer: 'Нордвальд', packQty: 30 }),
  weaker: sampleProduct(804, { ...plain, strength: '200 мг' }),
  brand: sampleProduct(805, { ...plain, tradeName: 'Жаронет' }),
  smallSyringes: { ...sampleProduct(806, syringes), container: 'шприц 0,2 мл' },
  fewSmallSyringes: { ...sampleProduct(807, { ...syringes, packQty: 2 }), container: 'шприц 0,2 мл' },
  largeSyringes: { ...sampleProduct(808, syringes), container: 'шприц 0,6 мл' },
}

export async function importGenerics(server: Pick<TestServer, 'cli' | 'writeFile'>) {
  const rows = Object.values(GENERICS).map(pack => [...productRow(pack), 'container' in pack ? pack.container : ''])
  await server.cli(
    'import',
    'products',
    await server.writeFile('generics.csv', csvText([[...PRODUCT_HEADER, 'container'], ...rows])),
  )
}
