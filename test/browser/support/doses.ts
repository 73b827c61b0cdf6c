import type { CabinetItem, Schedule } from '@sklyanka/core'
import { sampleItem, sampleSchedule } from '../../support/schedule-samples'
import type { Phone } from './phone'

/** A time in January 2027 in Moscow, such as `07 08:00`. */
export const inJanuary = (dayAndTime: string) => `2027-01-${dayAndTime.replace(' ', 'T')}:00+03:00`

interface Scene {
  at: string
  items?: Partial<CabinetItem>[]
  schedules?: Partial<Schedule>[]
}

/** A signed-in phone on Today. Unless told otherwise, it holds 20 tablets of Testolin under the id `pack`. */
export async function openToday(phone: Phone, { at, items = [{}], schedules = [] }: Scene) {
  await phone.setTime(inJanuary(at))
  await phone.signIn()
  await phone.call('commitChanges', [
    ...items.map(item => ({ kind: 'cabinet', save: sampleItem(item) })),
    ...schedules.map(schedule => ({ kind: 'schedules', save: sampleSchedule({ remind: false, ...schedule }) })),
  ])
  await phone.go('Today')
}

/** `label` reads like `Testolin, today at 08:00`. */
export function doseCard({ page }: Phone, label: string) {
  const card = page.getByRole('group', { name: label })
  const press = (name: RegExp) => card.getByRole('button', { name }).click()
  return Object.assign(card, {
    take: () => press(/^Taken:/),
    skip: () => press(/^Skip:/),
    undo: () => press(/^Undo:/),
    open: () => card.getByRole('button').first().click(),
  })
}

export const pressButton = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click()

/** Opens a date or time field and sets its wheels. */
export async function pickOnWheels(phone: Phone, field: string | RegExp, value: string) {
  await pressButton(phone, field)
  const wheels = phone.page.getByRole('dialog').locator('input[type=time], input[type=date]')
  await wheels.fill(value)
  await pressButton(phone, 'Done')
  await wheels.waitFor({ state: 'detached' })
}

export const summaryOn = ({ page }: Phone) => page.getByRole('group', { name: 'Summary' })

export async function editFromToday(phone: Phone, dose: string) {
  await doseCard(phone, dose).open()
  await pressButton(phone, 'Edit schedule')
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' })
}

/** For `expect.poll`. */
export const remainingOf =
  (phone: Phone, itemId = 'pack') =>
  () =>
    phone.call('remainingOf', itemId)
