import { parse } from 'csv-parse/sync'
import { pickOnWheels, pressButton } from './support/doses'
import { addRelative, openWithHistory, pagesOf, sharedFile } from './support/history'
import type { Phone } from './support/phone'
import { expect, test } from './support/test'

const LONG_NAME = 'Вакцина комбинированная адсорбированная '.repeat(5).slice(0, 190)
const AWKWARD_NAMES = ['=1+1', '<b>', 'Сбор "Ночной"; №2', LONG_NAME]

const share = (phone: Phone) => sharedFile(phone, /^(Share|Поделиться)$/)

const rowsOf = ({ bytes }: { bytes: Buffer }) =>
  parse<Record<string, string>>(bytes, { bom: true, delimiter: ';', columns: true })

test('the owner’s report is made offline, as PDF and as CSV', async ({ phone, page }) => {
  await openWithHistory(phone)
  await addRelative(phone, 'Mum', ['Pressurin'])
  await phone.goOffline()
  await phone.go('DoctorReport')

  await page.getByRole('switch', { name: 'Include the log' }).click()
  const pdf = await share(phone)
  const [summary, ...rest] = await pagesOf(pdf)
  expect([pdf.name, rest]).toEqual(['Medicine report 2027-01-07.pdf', []])
  expect(summary).toContain('Period 9 December 2026 – 7 January 2027')
  expect(summary).toContain('Testolin 1 tablet at 08:00, 20:00')
  expect(summary).toContain('Testolin Taken in all: 19 tablets 34 19 1 14 56%')
  expect(summary).toContain('Syrupin 1 1 2.5 ml 2.5 ml')
  expect(summary).not.toMatch(/Pressurin|Patient/)

  await pickOnWheels(phone, /^From:/, '2027-01-05')
  await pickOnWheels(phone, /^To:/, '2027-01-05')
  await page.getByRole('radio', { name: 'CSV' }).click()
  expect(rowsOf(await share(phone)).map(row => Object.values(row).join('|'))).toEqual([
    '05.01.2027|08:00|Testolin||1|tablets|Taken|05.01.2027 08:00|Scheduled|',
    '05.01.2027|13:10|Syrupin||2,5|ml|Taken|05.01.2027 13:10|As needed|',
    '05.01.2027|20:00|Testolin||1|tablets|Skipped||Scheduled|',
  ])

  await pickOnWheels(phone, /^From:/, '2024-12-31')
  await expect(page.getByText('A report covers two years at most')).toBeVisible()
})

test.describe('in Russian', () => {
  test.use({ locale: 'ru-RU' })

  test('a relative’s report has whole pages, and any name stays text', async ({ phone, page }) => {
    await openWithHistory(phone)
    await addRelative(phone, 'Мама', [...AWKWARD_NAMES, 'Зелёнка 💊'], '2026-12-09')
    await phone.go('History')
    await page.getByRole('radio', { name: 'Мама' }).click()
    await pressButton(phone, 'Отчёт для врача')

    const pages = await pagesOf(await share(phone))
    expect(pages.length).toBeGreaterThan(2)
    for (const text of ['Отчёт о приёме лекарств', 'Пациент Мама', 'Знаком', ...AWKWARD_NAMES]) {
      expect(pages[0]).toContain(text)
    }
    pages.forEach((text, index) => {
      expect(text).toContain('посоветуйтесь с врачом')
      expect(text).toContain(`Стр. ${index + 1} из ${pages.length}`)
      if (index > 0) expect(text).toMatch(/Дата Время Лекарство Доза Отметка \d\d\.\d\d\.202\d/)
    })
    expect(pages.join().split(`06:00 ${LONG_NAME} 1 таблетка Не принято`)).toHaveLength(30 + 1)
    expect(pages.join()).not.toContain('Testolin')

    await page.getByLabel('Имя в отчёте').fill('@Мама')
    await page.getByRole('radio', { name: 'CSV' }).click()
    const rows = rowsOf(await share(phone))
    expect(rows).toHaveLength(5 * 30)
    expect(rows[0]).toMatchObject({ Дата: '09.12.2026', Отметка: 'Не принято', Пациент: "'@Мама" })
    expect(new Set(rows.map(row => row['Лекарство']))).toEqual(
      new Set(["'=1+1", ...AWKWARD_NAMES.slice(1), 'Зелёнка 💊']),
    )
  })
})
