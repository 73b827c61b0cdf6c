import { loadReference, VELORAN } from '../../../test/support/reference-samples'
import { operatorOf } from '../../../test/support/registry-operator'
import { startTestServer } from '../../../test/support/server'

const { tablets, stronger, syrup } = VELORAN
const HEADER = 'Торговое наименование;МНН;Форма;Код АТХ;Условия отпуска'

it('gives each strength its status, for products imported later, and takes a correction', async ({
  onTestFinished,
}) => {
  const server = await startTestServer()
  onTestFinished(() => server.stop())
  const importRows = (...rows: string[]) => operatorOf(server).importText('groups', [HEADER, ...rows].join('\n'))
  const productIds = [tablets, stronger, syrup].map(({ id }) => id).join()
  const groups = async () => (await server.guest.get('/groups', { query: { productIds } })).body.items

  const report = await importRows(
    'Велоран®;Велопрофен;таблетки;M01AE01;200 мг - без рецепта, 400 мг - по рецепту',
    'Велоран;Велопрофен;сироп;N02Б;Хранить в сухом месте',
    ';Велопрофен;гель;M02;без рецепта',
  )
  expect(report).toMatchObject({
    stored: 2,
    skipped: [{ line: 4 }],
    warnings: [expect.stringContaining('ATC'), expect.stringContaining('status')],
  })
  await loadReference(server, Object.values(VELORAN))
  expect(await groups()).toEqual([
    { productId: tablets.id, atc: 'M01AE01', group: 'M', dispensing: 'over_the_counter' },
    { productId: stronger.id, atc: 'M01AE01', group: 'M', dispensing: 'prescription' },
    { productId: syrup.id, atc: 'N02', group: 'N' },
  ])

  await importRows('ВЕЛОРАН;Велопрофен;таблетки;M01AE01;по рецепту')
  expect(await groups()).toMatchObject([{ dispensing: 'prescription' }, { dispensing: 'prescription' }, { group: 'N' }])
})
