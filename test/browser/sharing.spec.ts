import { eq } from 'drizzle-orm'
import { households } from '../../server/src/households/tables'
import { photoForm, smallJpeg } from '../support/pictures'
import { SAMPLE_RECORDS } from '../support/record-samples'
import { sampleItem, sampleSchedule } from '../support/schedule-samples'
import { doseCard, inJanuary, openToday, pressButton } from './support/doses'
import { joinFamily, SECOND_LOGIN, showHousehold } from './support/family'
import { armedNotifications, notificationsOn } from './support/notifications'
import { type Phone, TEST_LOGIN } from './support/phone'
import { expect, test } from './support/test'

const DOSE = 'Testolin, today at 08:00'

const agree = ({ page }: Phone, name: string) => page.getByRole('alertdialog').getByRole('button', { name }).click()

test.beforeEach(async ({ phone, secondPhone }) => {
  await secondPhone.setTime(inJanuary('07 08:05'))
  await openToday(phone, { at: '07 08:05', schedules: [{ personId: 'child', remind: true }] })
  await phone.call('saveRecord', 'people', SAMPLE_RECORDS.people)
})

test('two parents who each give one dose are both told', async ({ backend, phone, secondPhone }) => {
  await joinFamily({ backend, phone, secondPhone })
  await secondPhone.go('Today')
  await secondPhone.goOffline()
  await doseCard(phone, DOSE).take()
  await doseCard(secondPhone, DOSE).take()
  await expect(doseCard(secondPhone, DOSE)).toContainText('Taken at')
  await secondPhone.goOnline()

  for (const { page, go } of [phone, secondPhone]) {
    await expect(notificationsOn(page).filter({ hasText: 'may have been given twice' })).toContainText(
      'Child: Testolin',
    )
    await go('Home')
    await expect(page.getByRole('main').getByText('A dose may have been given twice').first()).toBeVisible()
  }
})

test('a removed member is told, and nothing that they had not sent is applied', async ({
  backend,
  phone,
  secondPhone,
}) => {
  await joinFamily({ backend, phone, secondPhone })
  await expect.poll(() => armedNotifications(secondPhone.page)).not.toEqual([])
  await secondPhone.goOffline()
  await secondPhone.call('saveRecord', 'cabinet', sampleItem({ id: 'late' }))

  await phone.go('Sharing')
  await pressButton(phone, /^Boris\s*Editor/)
  await pressButton(phone, 'Remove')
  await agree(phone, 'Remove')
  await expect(phone.page.getByText('One cabinet, a login each')).toBeVisible()

  await secondPhone.goOnline()
  const home = secondPhone.page.getByRole('main')
  await expect(home.getByText('You were removed from “Anna’s household”')).toBeVisible()
  await expect(home.getByText(/1\schange of yours had not been sent/)).toBeVisible()
  expect(await secondPhone.call('getRecords', 'cabinet')).toEqual([])
  await expect.poll(() => armedNotifications(secondPhone.page)).toEqual([])
  await phone.call('syncNow')
  expect(await phone.call('getRecords', 'cabinet')).toHaveLength(1)
})

test('a member brings chosen records along, and they stay theirs', async ({ backend, phone, secondPhone }) => {
  const boris = await backend.signIn(SECOND_LOGIN)
  const packs = ['Borisol', 'Privatin'].map(name => sampleItem({ id: name, customName: name }))
  await boris.put('/cabinet', { items: packs })
  await boris.put('/schedules', { items: [sampleSchedule({ id: 'his', itemId: 'Borisol', times: ['07:00'] })] })
  const dose = {
    id: 'his_2027-01-07T07:00',
    scheduleId: 'his',
    name: 'Borisol',
    dueAt: inJanuary('07 07:00'),
    status: 'taken',
    amount: 1,
  }
  await boris.put('/doses', { items: [dose] })
  await boris.put('/prescriptions', { items: [SAMPLE_RECORDS.prescriptions] })
  await boris.post('/prescriptions/paper/photos', photoForm('photo', await smallJpeg()))

  const { personId } = await joinFamily({ backend, phone, secondPhone })
  await secondPhone.go('Sharing')
  await pressButton(secondPhone, /^Bring your records/)
  for (const name of [/^Borisol/, /^For a cough/]) await secondPhone.page.getByRole('checkbox', { name }).click()
  await pressButton(secondPhone, 'Move (2)')
  await expect(doseCard(secondPhone, 'Borisol, today at 07:00')).toContainText('Me')
  await expect(doseCard(phone, 'Borisol, today at 07:00')).toContainText('Taken at')

  const anna = await backend.signIn(TEST_LOGIN)
  const listed = (client: typeof anna, path: string) => async () => (await client.get(path)).body.items
  expect(await listed(anna, '/cabinet')()).toMatchObject([{ id: 'pack' }, { id: 'Borisol', remaining: 19 }])
  expect(await listed(anna, '/prescriptions')()).toMatchObject([{ personId }])
  await expect.poll(listed(anna, '/photos')).toHaveLength(1)
  await expect.poll(listed(boris, '/cabinet')).toMatchObject([{ id: 'Privatin' }])
  expect(await listed(boris, '/schedules')()).toEqual([])
})

test('a household that the server has lost stays on the phone, and can be made again', async ({ backend, phone }) => {
  const anna = await backend.signIn(TEST_LOGIN)
  const { id } = (await anna.post('/households', { name: 'Dacha' })).body
  await showHousehold(phone, id)
  await phone.call('saveRecord', 'cabinet', sampleItem({ id: 'only-copy' }))
  await phone.call('syncNow')
  await backend.db.delete(households).where(eq(households.id, id))
  await phone.call('syncNow')

  await pressButton(phone, 'Create it again')
  await expect
    .poll(async () => {
      const [, remade] = (await anna.get('/households')).body.items
      return remade && (await anna.get(`/cabinet?household=${remade.id}`)).body.items
    })
    .toMatchObject([{ id: 'only-copy' }])
})
