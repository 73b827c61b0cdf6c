import { given, sampleLimit } from '../support/fever-samples'
import { sampleItem } from '../support/schedule-samples'
import { doseCard, editFromToday, openToday, pickOnWheels, pressButton, remainingOf, summaryOn } from './support/doses'
import { expect, test } from './support/test'

const TAPER = { dose: 4, phases: [{ days: 3 }, { dose: 3, days: 3 }, { dose: 2, days: 3 }] }
const doseField = page => page.getByRole('textbox', { name: 'Dose', exact: true })
const answer = (page, name: string) => page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click()

test('a taper opens on the phase that it has reached, and that is the dose which changes', async ({ phone, page }) => {
  await openToday(phone, { at: '14 07:00', schedules: [TAPER] })
  await editFromToday(phone, 'today at 08:00')
  await expect(doseField(page)).toHaveValue('2')
  await doseField(page).fill('1')
  await pressButton(phone, 'Save')
  await expect(doseCard(phone, 'today at 08:00')).toContainText('1 tablet')
  await expect(doseCard(phone, 'yesterday at 08:00')).toContainText('2 tablets')
  expect(await phone.call('getRecords', 'schedules')).toMatchObject([
    { dose: 4, phases: [{}, { dose: 3 }, { dose: 1, days: 3 }] },
  ])
})

test('more doses a day keep the last day of a course in days, and ask about one in doses', async ({ phone, page }) => {
  await openToday(phone, {
    at: '07 07:00',
    items: [{}, { id: 'second', customName: 'Probazol' }],
    schedules: [
      { length: { kind: 'days', count: 7 } },
      { id: 'other', itemId: 'second', length: { kind: 'doses', count: 7 } },
    ],
  })
  await editFromToday(phone, 'Testolin, today')
  await page.getByRole('button', { name: 'Increase: Times a day' }).click({ clickCount: 2, delay: 50 })
  await expect(summaryOn(phone)).toContainText(/13 January at 20:00.*21 doses/)
  await pressButton(phone, 'Save')

  await editFromToday(phone, 'Probazol, today')
  await pressButton(phone, 'Every N hours')
  await pressButton(phone, /^Every 8\shours/)
  await expect(summaryOn(phone)).toContainText('00:00, 08:00, 16:00')
  await pressButton(phone, 'Save')
  await expect(page.getByRole('alertdialog')).toContainText(/Last day\s+Before: 13\sJanuary\s+After: 9\sJanuary/)
})

test('a stronger pack asks for the dose, and shows before and after', async ({ phone, page }) => {
  await openToday(phone, {
    at: '07 07:00',
    items: [{ strength: '5 mg' }, { id: 'strong', strength: '20 mg' }],
    schedules: [{ dose: 2 }],
  })
  await editFromToday(phone, 'today at 08:00')
  await pressButton(phone, /^Medicine/)
  await page.getByRole('radio', { name: /Testolin 20/ }).click()
  await pressButton(phone, 'Save')
  await expect(page.getByText('Enter a number above 0')).toBeVisible()

  await page.getByRole('checkbox', { name: '½' }).click()
  await pressButton(phone, 'Save')
  await expect(page.getByRole('alertdialog')).toContainText(
    /Before: Testolin 5\smg\s— 2\stablets.*After: Testolin 20\smg\s— 0\.5/s,
  )
  await answer(page, 'Save')
  await expect(doseCard(phone, 'Testolin 20 mg, today')).toContainText('0.5 tablets')
})

test('a dose that is due comes off the pack chosen for it in the editor', async ({ phone, page }) => {
  const items = [{ counted: 0 }, { id: 'spare', counted: 30, placeId: 'dacha' }]
  await openToday(phone, { at: '07 08:05', items, schedules: [{ dose: 2 }] })
  await editFromToday(phone, 'today at 08:00')
  await pressButton(phone, /^Medicine/)
  await page.getByRole('radio', { name: /30\stablets/ }).click()
  await pressButton(phone, 'Save')
  await doseCard(phone, 'today at 08:00').take()
  await expect.poll(remainingOf(phone, 'spare')).toBe(28)
})

test('a 21/7 cycle made five minutes late asks about today, and has all 21 doses', async ({ phone, page }) => {
  await openToday(phone, { at: '07 08:05', items: [{ counted: 21 }] })
  await pressButton(phone, 'Create schedule')
  await pressButton(phone, /^Days/)
  await page.getByRole('radio', { name: 'In cycles' }).click()
  await pressButton(phone, 'Save')
  await answer(page, 'Still to take')
  await expect(doseCard(phone, 'today at 08:00')).toContainText('Due now')
  await pressButton(phone, 'Schedules')
  await expect(page.getByText('Runs out 4 February')).toBeVisible()
})

test("a deleted person's schedule asks whose it is before it starts again", async ({ phone, page }) => {
  await openToday(phone, { at: '07 07:00', schedules: [{ personId: 'gone', state: 'ended' }] })
  await phone.go('ScheduleEditor', { scheduleId: 'plan' })
  await pressButton(phone, 'Save')
  await expect(page.getByRole('alertdialog')).toContainText('Whose schedule is this?')
  expect(await phone.call('getRecords', 'schedules')).toMatchObject([{ state: 'ended' }])
  await answer(page, 'Me')
  await expect(doseCard(phone, 'today at 08:00')).toBeVisible()
  expect((await phone.call('getRecords', 'schedules'))[0].personId).toBeUndefined()
})

test('the list and the editor agree on the run-out day and on what has finished', async ({ phone, page }) => {
  await openToday(phone, {
    at: '10 12:00',
    items: [
      { counted: 9 },
      { id: 'second', customName: 'Probazol', counted: 0 },
      { id: 'spare', customName: 'Probazol' },
    ],
    schedules: [{ effectiveFrom: '2027-01-07T04:00:00.000Z' }, { id: 'over', itemId: 'second', endDate: '2027-01-10' }],
  })
  await pressButton(phone, 'Schedules')
  await expect(page.getByText('Runs out 20 January')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Use the other pack' })).toBeHidden()
  await pressButton(phone, /Probazol.*Finished/)
  await expect(page.getByText('It has no doses left')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Pause' })).toBeHidden()
  await phone.go('ScheduleEditor', { scheduleId: 'plan' })
  await expect(summaryOn(phone)).toContainText('Runs out 20 January')
})

test('eight long-term medicines for a relative are set up in at most 64 taps', async ({ phone, page }) => {
  await openToday(phone, { at: '07 07:00', items: [] })
  await phone.call('saveRecord', 'people', { id: 'mother', name: 'Mother', tint: 'purple' })
  let taps = 0
  async function tap(role, name) {
    taps += 1
    await page.getByRole(role, { name, exact: true }).click()
  }
  // Every field counts as a tap, the name too, though it has the focus already.
  async function type(name: string, text: string) {
    await tap('textbox', name)
    await page.getByRole('textbox', { name, exact: true }).fill(text)
  }
  const oneMoreADay = () => tap('button', 'Increase: Times a day')
  const medicines: [string, string, string, ...(() => Promise<unknown>)[]][] = [
    ['Бисопролол', '5 мг', '30', () => tap('checkbox', '½')],
    ['Метформин', '1000 мг', '60', oneMoreADay, () => tap('checkbox', 'With food')],
    [
      'Варфарин',
      '2,5 мг',
      '100',
      () => tap('button', 'The dose varies'),
      () => tap('button', 'By day of the week'),
      ...['Tu', 'Th', 'Sa'].map(day => () => type(`${day}, tablets`, '1,5')),
    ],
    ['Лантус', '100 ЕД/мл', '1500', () => type('Dose', '14')],
    ['Тимолол', '0,5%', '100', () => tap('radio', 'Drops'), oneMoreADay],
    ['Лозартан', '50 мг', '30'],
    ['Аторвастатин', '20 мг', '30'],
    ['Эутирокс', '25 мкг', '100'],
  ]

  await tap('button', 'Add a treatment')
  await tap('radio', 'Mother')
  for (const [index, [name, strength, count, ...rest]] of medicines.entries()) {
    await type('Name', name)
    await type('Strength', strength)
    await type('Amount at home', count)
    for (const step of rest) await step()
    const isLast = index === medicines.length - 1
    await tap('button', isLast ? 'Done' : 'Add another')
    if (!isLast) await expect(page.getByText(new RegExp(`^Added: .*${name}`))).toBeVisible()
  }

  await expect(doseCard(phone, 'Бисопролол')).toContainText(/Mother.*0\.5\stablets/)
  await expect(doseCard(phone, 'Варфарин')).toContainText('1.5 tablets')
  await expect(doseCard(phone, 'Лантус')).toContainText(/14\s(units|IU)/)
  await expect(doseCard(phone, 'Метформин 1000 мг, today at 08:00')).toContainText('with food')
  await expect(doseCard(phone, 'Тимолол 0,5%, today at 08:00')).toContainText('1 drop')
  expect((await phone.call('getRecords', 'schedules')).map(({ personId }) => personId)).toEqual(
    medicines.map(() => 'mother'),
  )
  expect(taps).toBe(45)
})

test('a number typed in a new item stays as it is when its form or unit is chosen after it', async ({
  phone,
  page,
}) => {
  await openToday(phone, { at: '07 07:00', items: [] })
  await phone.go('ItemEdit')
  const packQty = page.getByRole('textbox', { name: await phone.call('t', 'cabinet.item.packQty') })
  await packQty.fill('200')
  await pressButton(phone, /^Form/)
  await page.getByRole('radio', { name: await phone.call('t', 'measures.forms.liquid') }).click()
  await pressButton(phone, /^(Unit|Counted).*: ml/)
  await page.getByRole('radio', { name: 'drops', exact: true }).click()
  await expect(page.getByRole('button', { name: /: drops/ })).toBeVisible()
  await expect(packQty).toHaveValue('200')
})

test('the quick set-up takes a strength from the catalogue with no maker, and counts insulin in units', async ({
  backend,
  phone,
  page,
}) => {
  const rows = [
    'gtin,tradeName,inn,form,strength,packQty,unit,manufacturer,country',
    '4600000000015,Глюкобаз,Инсулин пробный,injection,100 ЕД/мл,15,ml,Первый,Россия',
    '4600000000022,Глюкобаз,Инсулин пробный,injection,100 ЕД/мл,15,ml,Второй,Россия',
    '4600000000039,Глюкобаз,Инсулин пробный,injection,300 ЕД/мл,5,ml,Первый,Россия',
  ]
  await backend.cli('import', 'products', await backend.writeFile('insulin.csv', rows.join('\n')))
  await openToday(phone, { at: '07 07:00', items: [] })
  await phone.go('QuickSetUp')
  await page.getByRole('textbox', { name: 'Name' }).fill('глюкоб')
  await pressButton(phone, /^Глюкобаз/)
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^100\sЕД/ })
    .click()
  await doseField(page).fill('14')
  await pressButton(phone, 'Done')
  await expect(doseCard(phone, 'Глюкобаз')).toBeVisible()
  const [{ unit, counted, gtin, manufacturer }] = await phone.call('getRecords', 'cabinet')
  expect([unit, counted, gtin, manufacturer]).toEqual(['unit', 1500, undefined, undefined])
})

test('another strength typed over a scheduled item shows before and after, and asks', async ({ phone, page }) => {
  await openToday(phone, { at: '07 07:00', items: [{ strength: '5 mg' }], schedules: [{ dose: 2 }] })
  await phone.go('ItemEdit', { itemId: 'pack' })
  await page.getByRole('textbox', { name: 'Strength' }).fill('20 mg')
  await pressButton(phone, 'Save')
  await expect(page.getByRole('alertdialog')).toContainText(/Before:.*5\smg.*2\stablets.*After:.*20\smg.*2\stablets/s)
  await answer(page, 'Keep editing')
  await expect(page.getByRole('alertdialog')).toHaveCount(0)
  expect(await phone.call('getRecords', 'cabinet')).toMatchObject([{ strength: '5 mg' }])

  await pressButton(phone, 'Save')
  await answer(page, 'Save')
  await expect(doseCard(phone, 'Testolin 20 mg, today')).toContainText('2 tablets')
})

async function openAtTheLimit(phone, at: string) {
  await openToday(phone, { at, schedules: [{}] })
  await phone.call('commitChanges', [
    {
      kind: 'limits',
      save: sampleLimit({ personId: undefined, medicine: { itemId: 'pack', name: 'Testolin' }, mostDoses: 1 }),
    },
    { kind: 'doses', save: given(sampleItem(), '06 12:00', { id: 'earlier', personId: undefined }) },
  ])
}

test("a reminder's list asks before a dose that goes past a limit", async ({ phone, page }) => {
  await openAtTheLimit(phone, '07 08:01')
  await phone.go('Today', { confirmDoseIds: ['plan_2027-01-07T08:00'] })
  await pressButton(phone, 'Record 1 dose')
  await answer(page, 'Record it anyway')
  await expect(doseCard(phone, 'today at 08:00')).toContainText('Taken at')
})

test('a dose entered late asks if it went past a limit, on time or at another', async ({ phone, page }) => {
  await openAtTheLimit(phone, '07 11:00')
  const dose = doseCard(phone, 'today at 08:00')
  await dose.take()
  await answer(page, 'On time')
  await expect(page.getByRole('button', { name: 'Record it anyway' })).toBeVisible()
  await answer(page, 'Cancel')
  await expect(page.getByRole('alertdialog')).toHaveCount(0)

  await dose.open()
  await pickOnWheels(phone, /^Time taken/, '09:30')
  await pressButton(phone, 'Taken')
  await answer(page, 'Record it anyway')
  await expect(dose).toContainText('Taken at 09:30')
})
