import { CONSENT_VERSION, doseIdOf, IOS_REMINDER_BUDGET, type InvitationRequest, toInstant } from '@sklyanka/core'
import { FakeAndroid, FakeIphone, type FakePhone } from '../../fakes/notifee'
import { createFakeServer, routeThroughFake } from '../../fakes/server'
import { joinHousehold } from '../../support/households'
import { SAMPLE_RECORDS } from '../../support/record-samples'
import { sampleItem, sampleSchedule } from '../../support/schedule-samples'
import { Owner, PHONES } from './owner'

/** Boris has his own Testolin at 08:00. He joins Anna, who has a dose at 09:00, and whose child has one at 08:00. */
async function joined(Model: new () => FakePhone, invitation: Partial<InvitationRequest> = {}) {
  const boris = await Owner.of(Model)
  const server = createFakeServer()
  const clientOf = (address: string) => ({
    post: async (url: string, body: unknown, method = 'POST') =>
      server.handle({ method, url, body, token: server.accounts.signIn(address).accessToken }),
  })
  const [anna, his] = [clientOf('anna@example.com'), clientOf('boris@example.com')]
  const { id } = server.accounts.signIn('anna@example.com').user
  const schedules = [sampleSchedule({ personId: 'child' }), sampleSchedule({ id: 'hers', times: ['09:00'] })]
  const changes = { people: [SAMPLE_RECORDS.people], cabinet: [sampleItem({ customName: 'Syrup' })], schedules }
  await anna.post('/sync', { changes, settings: { displayName: 'Anna' } })
  await joinHousehold(anna, id, his, invitation)
  await his.post('/me/consent', { version: CONSENT_VERSION }, 'PUT')

  routeThroughFake(boris.app.api, server)
  await boris.does(async app => {
    await app.requestSignInCode('boris@example.com', 'en')
    await app.signInWithCode('boris@example.com', server.accounts.codeFor('boris@example.com')!)
    await (await (await app.currentAccount()).addHousehold(id)).syncNow()
  })
  await boris.schedules()
  const annaSees = async () => (await anna.post('/sync', {})).body
  return { boris, anna, annaSees, id }
}

describe.each(PHONES)('a member on %s', (_, Model) => {
  it('is reminded of their own doses and of people with no login, and the others are told so', async () => {
    const { boris, annaSees } = await joined(Model)
    expect((await annaSees()).membership.members[1].ringsFor).toContain('child')
    await boris.closesApp()
    await boris.waitsUntil('10:00')
    expect(boris.reminderTimes).toEqual(['2027-01-07 08:00', '2027-01-07 08:00'])
    expect(boris.reminders.map(({ body }) => body.split(' —')[0]).sort()).toEqual(['Child: Syrup', 'Testolin'])
  })

  it("marks a reminder's dose in its own household, though another has the same ids", async () => {
    const { boris, id } = await joined(Model)
    await boris.edits({ times: ['07:30'] })
    await boris.closesApp()
    await boris.waitsUntil('08:00')
    await boris.presses('Taken')
    const { households, shownHousehold } = await boris.app.currentAccount()
    const taken = households.map(household => household.getRecentDoses().filter(({ status }) => status === 'taken'))
    expect(taken).toMatchObject([[], [{ name: 'Syrup' }]])
    expect(shownHousehold.id).toBe(id)
  })

  it('has no Taken as a viewer', async () => {
    const { boris } = await joined(Model, { role: 'viewer' })
    await boris.closesApp()
    await boris.waitsUntil('08:00')
    const buttonsFor = (name: string) => boris.reminders.find(({ body }) => body.includes(name))!.buttons
    expect(buttonsFor('Testolin')).toContain('Taken')
    expect(buttonsFor('Syrup')).toEqual(buttonsFor('Testolin').filter(button => button !== 'Taken'))
  })
})

it('takes down a reminder on Android when its delivery finds the dose marked elsewhere', async () => {
  const { boris, anna } = await joined(FakeAndroid)
  boris.app.setState('background')
  await boris.waitsUntil('07:59')
  const dose = { id: doseIdOf('plan', '2027-01-07', '08:00'), scheduleId: 'plan', status: 'taken', amount: 1 }
  await anna.post('/doses', { items: [{ ...dose, dueAt: toInstant(Date.now() + 60_000) }] }, 'PUT')
  await boris.waitsUntil('08:01')
  expect(boris.reminders).toHaveLength(2)
  expect(boris.phone.onShow.map(({ id }) => id)).toEqual(['dose/2027-01-07/08:00'])
})

it('keeps two households within the budget of iOS, and rings for both for months', async () => {
  const { boris } = await joined(FakeIphone)
  expect((await boris.app.notifier.pending()).length).toBeLessThanOrEqual(IOS_REMINDER_BUDGET.total)
  await boris.closesApp()
  await boris.waitsUntil('2027-04-16 12:00')
  expect(boris.reminders).toHaveLength(2 * 100)
})
