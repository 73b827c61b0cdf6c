import { eq } from 'drizzle-orm'
import { households } from '../../server/src/households/tables'
import { joinHousehold } from '../support/households'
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

test('a dose that the other parent has just given is found before it is marked again', async ({
  backend,
  phone,
  secondPhone,
}) => {
  await secondPhone.page.route('**/api/changes*', () => undefined)
  await joinFamily({ backend, phone, secondPhone })
  await secondPhone.go('Today')
  await expect(doseCard(secondPhone, DOSE)).toBeVisible()
  // With his timers stopped, no routine sync comes first and the short one has all the time it needs.
  await secondPhone.page.clock.pauseAt(new Date(inJanuary('07 08:15')))
  await secondPhone.call('syncNow')
  await doseCard(phone, DOSE).take()
  await expect(doseCard(phone, DOSE)).toContainText('Given by you')

  await doseCard(secondPhone, DOSE).take()
  await expect(doseCard(secondPhone, DOSE)).toContainText('Given by Anna')
  await secondPhone.call('syncNow')
  expect((await secondPhone.call('getRecentDoses'))[0]).not.toHaveProperty('alsoTaken')
})

test("a member's dose is judged in their own zone, and is never called missed", async ({ backend, phone }) => {
  const [anna, boris] = [await backend.signIn(TEST_LOGIN), await backend.signIn(SECOND_LOGIN)]
  const { id, personId } = await joinHousehold(anna, anna.user.id, boris)
  await boris.post(`/sync?household=${id}`, { phone: { zone: 'Asia/Omsk', ringsFor: [] } })
  await phone.call('saveRecord', 'schedules', sampleSchedule({ id: 'his', personId, times: ['09:00'] }))
  await expect(doseCard(phone, 'Testolin, today at 09:00')).toContainText('Not confirmed')

  await phone.go('Sharing')
  const isArmed = async () => (await armedNotifications(phone.page)).some(({ text }) => text.includes('09:00'))
  await expect.poll(isArmed).toBe(false)
  await pressButton(phone, 'Ring on this phone')
  await expect.poll(isArmed).toBe(true)
})

test('a viewer is offered nothing that would be refused, until made an editor', async ({
  backend,
  phone,
  secondPhone,
}) => {
  for (const kind of ['prescriptions', 'purchases', 'places'])
    await phone.call('saveRecord', kind, SAMPLE_RECORDS[kind])
  await phone.call('saveRecord', 'cabinet', { ...SAMPLE_RECORDS.cabinet, id: 'loose', batch: undefined })
  await joinFamily({ backend, phone, secondPhone }, { role: 'viewer' })
  const main = secondPhone.page.getByRole('main')
  const writing = main.getByRole('button', {
    name: /^(Add|Create|Save|Edit|Delete|Taken:|Take |Skip|Invite|Choose a file)/,
  })
  const screens = [
    ['Today', 'Testolin'],
    ['Cabinet', 'Testolin'],
    ['Schedules', 'Testolin'],
    ['ItemEdit', 'Testolin', { itemId: 'pack' }],
    ['Places', 'Dacha'],
    ['ItemEdit', 'The owner or an editor can add it', { itemId: 'loose' }],
    ['People', 'Child'],
    ['Prescriptions', 'For a cough'],
    ['Prescription', 'For a cough', { prescriptionId: 'paper' }],
    ['Purchases', 'Plasters'],
    ['Transfer', 'A file can be imported only'],
    ['ScheduleEditor', 'View only', { scheduleId: 'plan' }],
    ['Sharing', 'You can look'],
  ] as const
  for (const [screen, text, params] of screens) {
    await secondPhone.go(screen, params)
    await expect(main.getByText(text).filter({ visible: true }).first(), screen).toBeVisible()
    await expect(writing, screen).toHaveCount(0)
  }

  await secondPhone.go('Today')
  await phone.go('Sharing')
  await pressButton(phone, /^Boris\s*Viewer/)
  await pressButton(phone, /^Make an editor/)
  await doseCard(secondPhone, DOSE).take()
  await expect(doseCard(secondPhone, DOSE)).toContainText('Given by you')
})

test('an owner switches to a household, hands it over and leaves', async ({ backend, phone }) => {
  const [anna, boris] = [await backend.signIn(TEST_LOGIN), await backend.signIn(SECOND_LOGIN)]
  const { id } = (await anna.post('/households', { name: 'Dacha' })).body
  await joinHousehold(anna, id, boris, { name: 'Boris' })
  await phone.call('syncNow')
  await pressButton(phone, /Switch household$/)
  await phone.page.getByRole('radio', { name: 'Dacha' }).click()
  await expect(phone.page.getByRole('button', { name: 'Dacha. Switch household' })).toBeVisible()
  await expect(phone.page.getByRole('heading', { name: /^Today, / })).toBeVisible()
  await expect(doseCard(phone, DOSE)).toBeHidden()

  await phone.go('Sharing')
  await pressButton(phone, /^Boris\s*Editor/)
  for (const action of ['Make the owner', 'Leave the household']) {
    await pressButton(phone, action)
    await agree(phone, action)
  }
  await expect.poll(() => phone.call('getRecords', 'cabinet')).toHaveLength(1)
  expect((await boris.get('/households')).body.items[1]).toMatchObject({ role: 'owner', members: [{}] })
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
