import { readFileSync } from 'node:fs'
import { extractText } from 'unpdf'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { loadReference, summaryText } from '../support/reference-samples'
import { sampleItem, sampleSchedule } from '../support/schedule-samples'
import { putInCabinet, screenOf } from './support/packs'
import { expect, test } from './support/test'

const { secondBrand } = SAMPLE_PACKS
const PASSAGE = 'Велопрофен усиливает вымышленное действие дорвеприла.'
const TITLE = 'Instructions on taking together'
let itemId: string

test.beforeEach(async ({ backend, phone }) => {
  await loadReference(backend, [secondBrand.product])
  await backend.cli(
    'import',
    'monographs',
    await backend.writeFile('summary.md', summaryText({ interactions: PASSAGE })),
  )
  await phone.signIn()
  await phone.call('saveRecord', 'cabinet', sampleItem({ id: 'heart', customName: 'Дорвеприл', inn: undefined }))
  await phone.call('saveRecord', 'schedules', sampleSchedule({ itemId: 'heart', startDate: '2020-01-01' }))
  itemId = await putInCabinet(phone, secondBrand)
})

test('before an as-needed dose, the passage is quoted under its own name, offline too', async ({ phone, page }) => {
  const passages = page.getByRole('group', { name: TITLE })
  await phone.go('AsNeeded', { itemId })
  await expect(passages.getByText(PASSAGE)).toBeInViewport()
  await expect(passages).toContainText(
    'another medicine with the same ingredient: Велоран (таблетки), dated 24.03.2025',
  )
  await expect(passages).toContainText(/no text for: Дорвеприл.*not for drug classes/)

  await phone.goOffline()
  await phone.restart()
  await phone.go('AsNeeded', { itemId })
  await expect(passages).toContainText(PASSAGE)
})

test('a schedule is saved only once the passage has been shown', async ({ phone, page }) => {
  await phone.go('ScheduleEditor', { itemId })
  await screenOf(page).button('Save').click()
  await expect(page.getByRole('dialog')).toContainText(PASSAGE)
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click()
  await expect(page.getByText('Schedule saved')).toBeVisible()
})

test("the doctor's report quotes the passage, and says what was not covered", async ({ phone, page }) => {
  await phone.call('saveRecord', 'schedules', sampleSchedule({ id: 'second', itemId, startDate: '2020-01-01' }))
  await phone.go('DoctorReport')
  const [download] = await Promise.all([page.waitForEvent('download'), screenOf(page).button('Share').click()])
  const { text } = await extractText(new Uint8Array(readFileSync(await download.path())), { mergePages: true })
  for (const words of [PASSAGE, 'dated 24.03.2025', 'no text for: Дорвеприл', 'not for drug classes'])
    expect(text.replace(/\s+/g, ' ')).toContain(words)
})
