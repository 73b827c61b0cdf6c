import { linkTo } from '@sklyanka/core'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { CEFECON, CHILD, given, NUROFEN, PANADOL } from '../support/fever-samples'
import { importSampleProducts } from '../support/pharmacies'
import { sampleItem, sampleSchedule } from '../support/schedule-samples'
import { doseCard, inJanuary, openToday, pickOnWheels, pressButton } from './support/doses'
import { joinFamily } from './support/family'
import { pagesOf, sharedFile } from './support/history'
import type { Phone } from './support/phone'
import { addFromGallery, pictureOf } from './support/photos'
import { expect, test } from './support/test'

const shown = ({ page }: Phone, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first()
const field = ({ page }: Phone, name: string) => page.getByRole('textbox', { name })
const questionOn = ({ page }: Phone) => page.getByRole('alertdialog')

async function openWithChild(phone: Phone, at: string, scene = {}) {
  await openToday(phone, { at, items: [PANADOL, NUROFEN, CEFECON], ...scene })
  await phone.call('saveRecord', 'people', CHILD)
}

test.describe('in Russian', () => {
  test.use({ locale: 'ru-RU' })

  test('two parents see a child through a night of fever, and print it for the doctor', async ({
    backend,
    phone: anna,
    secondPhone: boris,
  }) => {
    test.slow()
    await boris.setTime(inJanuary('07 20:50'))
    await openWithChild(anna, '07 20:50')
    await joinFamily({ backend, phone: anna, secondPhone: boris })
    const lately = ({ page }: Phone) => page.getByRole('group', { name: 'Недавние приёмы' })

    async function wakes(parent: Phone, time: string) {
      for (const phone of [anna, boris]) await phone.call('syncNow')
      for (const phone of [anna, boris]) await phone.setTime(inJanuary(time))
      await parent.call('syncNow')
      await parent.go('Home')
    }
    async function measures(parent: Phone, digits: string) {
      await pressButton(parent, 'Температура')
      await expect(field(parent, 'Температура, °C')).toBeFocused()
      await parent.page.keyboard.type(digits)
      await pressButton(parent, 'Сохранить · Маша')
    }

    await anna.go('AsNeeded', { itemId: PANADOL.id })
    await anna.page.getByRole('radio', { name: 'Маша' }).click()
    await expect(shown(anna, 'Маша: за последние 24 часа приёмов не записано')).toBeVisible()
    await pressButton(anna, /^Указать ограничения врача/)
    await field(anna, 'Обычная доза').fill('7,5')
    await field(anna, 'Интервал').fill('4')
    await field(anna, 'Максимум').fill('4')
    await pressButton(anna, 'Сохранить')
    await pressButton(anna, 'Записать приём · Маша')
    await expect(shown(anna, 'Записано: Панадол, 7,5 мл')).toBeVisible()
    await wakes(anna, '07 21:00')
    await measures(anna, '39,1')

    await wakes(boris, '07 23:30')
    await expect(lately(boris)).toContainText(/не\sраньше\s8\sянваря,\s00:5\d\s·\s1\sиз\s4/)
    await measures(boris, '388')
    await expect(questionOn(boris)).toContainText('388 °C — всё верно?')
    await pressButton(boris, 'Исправить')
    await field(boris, 'Температура, °C').fill('38,8')
    await pressButton(boris, 'Сохранить · Маша')
    await expect(lately(boris)).toBeVisible()
    await boris.go('AsNeeded', { itemId: CEFECON.id })
    await expect(shown(boris, 'Маша: то же вещество за 24 часа')).toBeVisible()
    await expect(shown(boris, /Панадол.*Anna/)).toBeVisible()
    await pressButton(boris, 'Записать приём · Маша')
    await expect(questionOn(boris)).toContainText('Интервал — не меньше 4 ч')
    await pressButton(boris, 'Отмена')
    await boris.go('Home')
    await boris.go('AsNeeded', { itemId: NUROFEN.id })
    await boris.page.getByRole('radio', { name: 'Маша' }).click()
    await expect(shown(boris, 'Маша: другие лекарства за 24 часа')).toBeVisible()
    await boris.page.getByRole('textbox').fill('5')
    await pressButton(boris, 'Записать приём · Маша')
    await expect(lately(boris)).toContainText('Нурофен')

    await wakes(anna, '08 01:20')
    await measures(anna, '38.4')
    await pressButton(anna, 'Повторить: Панадол · Маша')
    await pressButton(anna, 'Записать приём · Маша')
    await expect(lately(anna)).toContainText(/не\sраньше\s05:2\d\s·\s2\sиз\s4/)

    await wakes(boris, '08 05:00')
    await measures(boris, '37,9')
    await pressButton(boris, 'Повторить: Панадол · Маша')
    await pressButton(boris, 'Записать приём · Маша')
    await pressButton(boris, 'Всё равно записать')
    await expect(lately(boris)).toContainText(/не\sраньше\s09:0\d\s·\s3\sиз\s4/)

    await wakes(anna, '08 08:00')
    await pressButton(anna, 'Дневник')
    await expect(anna.page.getByRole('group', { name: 'Температура, °C' })).toContainText(/37,9\s°C.*Панадол.*Нурофен/)
    await pressButton(anna, 'Отчёт для врача')
    const pdf = await sharedFile(anna, 'Поделиться', test.info().outputPath('night.pdf'))
    const text = (await pagesOf(pdf)).join(' ')
    expect(text).toContain('Пациент Маша')
    expect(text).toContain('Панадол Парацетамол 3 2 22,5 мл 15 мл')
    expect(text).toMatch(
      /20:5\d Панадол 7,5 мл 21:0\d Температура 39,1 °C 23:3\d Температура 38,8 °C 23:3\d Нурофен для детей 5 мл 08.01.2027, пт 01:2\d Температура 38,4 °C 01:2\d Панадол 7,5 мл 05:0\d Температура 37,9 °C 05:0\d Панадол/,
    )
  })
})

test('nothing is called clear beside a medicine of unknown ingredients, or without a sync', async ({ phone, page }) => {
  const typed = sampleItem({ id: 'typed', customName: 'Нурофен' })
  await openWithChild(phone, '07 13:00', { items: [PANADOL, NUROFEN, typed] })
  await phone.call('saveRecord', 'doses', given(typed, '07 12:00'))
  await phone.go('AsNeeded', { itemId: NUROFEN.id })
  await expect(shown(phone, 'Маша: the same ingredient in the last 24 hours')).toBeVisible()
  await page.getByRole('radio', { name: 'Me' }).click()
  await expect(shown(phone, /^Маша · today at 12:00/)).toBeVisible()
  await expect(shown(phone, 'Me: no dose is recorded')).toBeVisible()

  await phone.go('AsNeeded', { itemId: PANADOL.id, personId: CHILD.id })
  await expect(shown(phone, 'Маша: ingredients could not be compared')).toBeVisible()
  await phone.call('syncNow')
  await expect(shown(phone, 'no dose')).toBeHidden()

  await phone.goOffline()
  await phone.go('AsNeeded', { itemId: PANADOL.id, personId: '' })
  await expect(page.getByRole('button', { name: 'Record dose · Me' })).toBeVisible()
  await expect(shown(phone, 'no dose')).toBeHidden()
})

test('a typed item is offered its ingredient', async ({ backend, phone, page }) => {
  const { tradeName, inn } = SAMPLE_PACKS.approved.product
  await importSampleProducts(backend)
  await openToday(phone, { at: '07 12:00', items: [{ customName: tradeName }] })
  await phone.go('ItemEdit', { itemId: 'pack' })
  await page.getByRole('group', { name: 'Suggested ingredients' }).getByRole('button').first().click()
  await pressButton(phone, 'Save')
  await expect.poll(() => phone.call('getRecord', 'cabinet', 'pack')).toMatchObject({ inn })
})

test('an as-needed dose and a schedule with its ingredient warn of each other', async ({ phone }) => {
  await openToday(phone, {
    at: '07 12:00',
    items: [PANADOL, CEFECON],
    schedules: [{ itemId: CEFECON.id, times: ['13:30'] }],
  })
  await phone.go('AsNeeded', { itemId: PANADOL.id })
  await pressButton(phone, 'Record dose')
  await expect(questionOn(phone)).toContainText('The same ingredient is scheduled: Цефекон, today at 13:30')
  await pressButton(phone, 'Record anyway')
  await expect(doseCard(phone, 'Цефекон, today at 13:30')).toContainText(
    'The same ingredient was taken: Панадол, today at 12:0',
  )

  await phone.call('deleteRecord', 'schedules', 'plan')
  await phone.go('ScheduleEditor', { itemId: CEFECON.id })
  await pressButton(phone, 'Save')
  await expect(questionOn(phone)).toContainText('The same ingredient was taken: Панадол, today at 12:0')
})

test('a blood pressure is noted, corrected, deleted and brought back, offline', async ({ phone, page }) => {
  await openToday(phone, { at: '07 09:00' })
  await phone.call('syncNow')
  await phone.goOffline()
  await phone.go('Diary')
  await pressButton(phone, 'Add an entry')
  await page.getByRole('radio', { name: 'Blood pressure' }).click()
  await field(phone, 'Blood pressure').fill('120/80')
  await pressButton(phone, 'Save')
  await pressButton(phone, /120\/80\smmHg/)
  await field(phone, 'Pulse').fill('72')
  await pickOnWheels(phone, /^Time/, '07:15')
  await pressButton(phone, 'Save')
  await pressButton(phone, /07:15.*pulse\s72/)
  await pressButton(phone, 'Delete')
  await expect(shown(phone, 'Me: no entries for these days')).toBeVisible()
  await pressButton(phone, 'Undo')
  await expect(shown(phone, /120\/80\smmHg · pulse\s72/)).toBeVisible()
})

test('a relative’s pill box is ticked off and printed, and the report is theirs too', async ({ phone, page }) => {
  await openWithChild(phone, '07 07:00', {
    items: [{ counted: 5 }],
    schedules: [{ personId: CHILD.id, startDate: '2027-01-05', doseByWeekday: { 6: 0.5 } }],
  })
  await phone.go('PillBox')
  await expect(
    page.getByRole('img', { name: /^08:00\. Thursday: 1\stablet\. Friday: 1\stablet\. Saturday: 0.5/ }),
  ).toBeVisible()
  await pressButton(phone, 'Laid out: Testolin')
  await expect(shown(phone, '1 of 1 laid out')).toBeVisible()
  const [sheet] = await pagesOf(await sharedFile(phone, 'Print or share', test.info().outputPath('pill-box.pdf')))
  expect(sheet).toMatch(/Patient Маша .* Not enough in this pack: 5 tablets left 6.5 tablets 08:00 .* 1 1 0.5 1 1 1 1/)

  await phone.go('DoctorReport')
  await expect(page.getByRole('radio', { name: 'Маша' })).toBeChecked()
  expect((await pagesOf(await sharedFile(phone, 'Share')))[0]).toMatch(/Patient Маша .* Testolin/)
})

test('an ending prescription is renewed from its card, and the new term follows its issue date', async ({
  phone,
  page,
}) => {
  await openToday(phone, { at: '07 07:00', schedules: [sampleSchedule({ remind: false })] })
  await phone.call('saveRecord', 'prescriptions', {
    id: 'paper',
    title: 'Heart',
    issuedOn: '2026-11-19',
    validUntil: '2027-01-18',
    photoPaths: ['a'],
  })
  await phone.go('PrescriptionEdit', { prescriptionId: 'paper' })
  await pressButton(phone, /^Link a medicine/)
  await page.getByRole('radio', { name: /Testolin/ }).click()
  await pressButton(phone, 'Save')
  await expect
    .poll(() => phone.call('getRecord', 'prescriptions', 'paper'))
    .toMatchObject({ medicines: [linkTo(sampleItem())] })

  await phone.go('Home')
  await expect(shown(phone, 'Testolin runs out on 27 January')).toBeVisible()
  await pressButton(phone, 'Add the next one')
  await addFromGallery(page, [pictureOf('red')])
  await pickOnWheels(phone, /^Issue date/, '2027-01-10')
  await expect(page.getByRole('button', { name: /^Valid until: 11\sMarch\s2027/ })).toBeVisible()
  await pressButton(phone, 'Save')
  await expect(questionOn(phone)).toContainText('Issued in the future?')
  await questionOn(phone).getByRole('button', { name: 'Save' }).click()
  await expect.poll(() => phone.call('getRecords', 'prescriptions')).toHaveLength(2)
  await phone.go('Home')
  await expect(shown(phone, 'A prescription ends on')).toBeHidden()
})
