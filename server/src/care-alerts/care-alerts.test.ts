import { CARE_MESSAGES_A_DAY, doseIdOf } from '@sklyanka/core'
import { range } from 'es-toolkit'
import { startInbox } from '../../../dev/inbox'
import { joinHousehold } from '../../../test/support/households'
import { outcomeOf } from '../../../test/support/http-client'
import { startSmsGateway } from '../../../test/support/loopback'
import { sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { startTestServer } from '../../../test/support/server'
import { NOTICE_LIFE_MS, sendEndingNotices } from './endings'
import { sendCareAlerts } from './judge'
import { claimLengthOf } from './tell-carer'

let server, inbox
beforeAll(async () => {
  inbox = await startInbox()
  server = await startTestServer({ SMTP_URL: inbox.smtpUrl, SMS_GATEWAY_URL: inbox.smsGatewayUrl })
})
afterAll(() => Promise.all([server.stop(), inbox.close()]))

const inMoscow = (dayAndTime: string) => new Date(`2027-01-${dayAndTime.replace(' ', 'T')}:00+03:00`)

async function watchMother({ times = ['08:00'], zone = 'Europe/Moscow', address = undefined, ...alert } = {}) {
  // The server's own clock stays here, so that its own passes find nothing to send.
  server.clock.set(inMoscow('07 00:00'))
  const [daughter, mother] = [await server.signIn(address), await server.signIn()]
  const { id, personId } = await joinHousehold(daughter, daughter.user.id, mother, { name: 'Мама' })
  const schedule = sampleSchedule({ personId, times })
  await daughter.post('/sync', { changes: { cabinet: [sampleItem()], schedules: [schedule] } })
  await mother.post(`/sync?household=${id}`, { phone: { zone, ringsFor: [personId] } })
  await daughter.put(`/households/${id}/alerts`, { personId, delayMinutes: 30, ...alert })

  const messages = () => inbox.messages.filter(({ to }) => to === daughter.user.authId).reverse()
  /** Two processes make a pass at once. Gives the first lines of all her messages so far. */
  async function passAt(time: string | Date, settings = {}) {
    const now = () => (typeof time === 'string' ? inMoscow(time) : time)
    const context = { ...server.context, settings: { ...server.context.settings, ...settings }, now }
    await Promise.all(range(2).map(() => sendCareAlerts(context)))
    // A row that the server's own pass had locked is skipped.
    await sendCareAlerts(context)
    await Promise.all(range(2).map(() => sendEndingNotices(context)))
    return messages().map(({ text }) => text.split('\n')[0])
  }
  const answer = (time: string, status: string) => {
    const dose = { id: doseIdOf('plan', '2027-01-07', time), scheduleId: 'plan', amount: 1, status }
    return mother.put(`/doses?household=${id}`, { items: [{ ...dose, dueAt: inMoscow(`07 ${time}`) }] })
  }
  return { daughter, mother, id, personId, schedule, messages, passAt, answer }
}

it('sends one message for a time of day, after the delay, and names no medicine', async () => {
  const { daughter, schedule, messages, passAt } = await watchMother()
  await daughter.put('/schedules', { items: [{ ...schedule, id: 'second' }] })
  expect(await passAt('07 08:29')).toEqual([])
  expect(await passAt('07 08:30')).toEqual(['Мама: приём в 08:00 не подтверждён.'])
  await daughter.put('/cabinet', { items: [sampleItem({ id: 'other' })] })
  expect(await passAt('07 23:00')).toHaveLength(1)
  expect(await passAt('08 08:30')).toHaveLength(2)
  expect(JSON.stringify(messages())).not.toMatch(/Testolin|пропущ/)
})

it('says nothing of a dose that was taken or skipped', async () => {
  const { passAt, answer } = await watchMother({ times: ['08:00', '09:00', '10:00'] })
  await answer('08:00', 'taken')
  await answer('09:00', 'skipped')
  expect(await passAt('07 10:30')).toEqual(['Мама: приём в 10:00 не подтверждён.'])
})

it('follows a schedule that is added after the last pass', async () => {
  const { daughter, schedule, passAt } = await watchMother({ times: ['20:00'] })
  await passAt('07 07:00')
  await daughter.put('/schedules', { items: [{ ...schedule, id: 'second', times: ['09:00'] }] })
  expect(await passAt('07 09:30')).toHaveLength(1)
})

it('judges in the zone of the person who takes the dose', async () => {
  const { passAt } = await watchMother({ zone: 'Europe/Kaliningrad' })
  expect(await passAt('07 09:29')).toEqual([])
  expect(await passAt('07 09:30')).toEqual(['Мама: приём в 08:00 не подтверждён. Время местное (Europe/Kaliningrad).'])
})

it('holds messages through quiet hours, and then sends one for what is still not confirmed', async () => {
  const quietHours = { from: '21:00', until: '07:00' }
  const { passAt, answer } = await watchMother({ times: ['21:00', '22:00', '23:00'], quietHours })
  expect(await passAt('07 23:45')).toEqual([])
  await answer('22:00', 'taken')
  expect(await passAt('08 06:59')).toEqual([])
  expect(await passAt('08 07:00')).toEqual(['Мама: приём в 21:00, 23:00 не подтверждён.'])
})

it('stops at the daily cap, says so, and starts again the next day', async () => {
  const times = range(10, 17).map(hour => `${hour}:00`)
  const { passAt } = await watchMother({ times })
  for (const time of times) await passAt(`07 ${time.replace(':00', ':30')}`)
  const sent = await passAt('08 10:30')
  expect(sent.slice(CARE_MESSAGES_A_DAY - 1)).toEqual([
    'Мама: приём в 14:00 не подтверждён. Сегодня сообщений больше не будет.',
    'Мама: приём в 10:00 не подтверждён.',
  ])
})

it('sends an SMS to someone who signs in by phone, and tries again after the gateway has failed', async () => {
  const { passAt } = await watchMother({ address: '+79161234567' })
  expect(await passAt('07 08:30', { SMS_GATEWAY_URL: `${inbox.pageUrl}/broken` })).toEqual([])
  const retry = new Date(inMoscow('07 08:30').getTime() + claimLengthOf(server.context))
  expect(await passAt(retry)).toEqual(['Склянка. Мама: приём в 08:00 не подтверждён.'])
})

it('shows the person who is watching, and stops when asked', async () => {
  const { daughter, mother, id, personId, passAt } = await watchMother()
  const { members } = (await mother.post(`/sync?household=${id}`, {})).body.membership
  expect(members[0]).toMatchObject({ userId: daughter.user.id, alerts: [{ personId, delayMinutes: 30 }] })
  await daughter.delete(`/households/${id}/alerts`, { query: { personId } })
  expect(await passAt('07 09:00')).toEqual([])
})

it('sends a message once more, and no oftener, if the gateway does not say that it left', async () => {
  const gateway = await startSmsGateway()
  gateway.answer = response => response.writeHead(504).end()
  const { passAt } = await watchMother({ address: '+79160000001' })
  for (const time of ['07 08:30', '07 08:40', '07 08:50']) await passAt(time, { SMS_GATEWAY_URL: gateway.url })
  expect(JSON.stringify(gateway.requests).match(/79160000001/g)).toHaveLength(2)
})

it("is sent though sign-in codes have used up the day's SMS", async () => {
  const { passAt } = await watchMother({ address: '+79160000002' })
  for (const index of range(10))
    expect(outcomeOf(await server.guest.post('/auth/code', { address: `+7917000000${index}` }))).toBe('ok')
  expect(await passAt('07 08:30', { SMS_PER_DAY: 10 })).toHaveLength(1)
})

describe('an alert that has ended', () => {
  // The server's own clock stands within them, so its own passes send nothing.
  const quietHours = { from: '23:00', until: '07:00' }
  const DELETED = 'Мама: сообщения о приёмах отключены. Этот человек удалил свой аккаунт.'

  it.each(['is a member', 'has left'])('is told of once, after quiet hours, if the deleted account %s', async state => {
    const { mother, id, passAt } = await watchMother({ quietHours })
    if (state === 'has left') await mother.delete(`/households/${id}/members/${mother.user.id}`)
    await mother.delete('/me')
    expect(await passAt('07 06:59')).toEqual([])
    expect(await passAt('07 07:00')).toEqual([DELETED])
    expect(await passAt('07 09:00')).toEqual([DELETED])
  })

  it.each([
    ['the household goes with its owner', ({ mother }) => mother.delete('/me'), [DELETED]],
    ['the carer is removed', ({ mother, path }) => mother.delete(path), [expect.stringMatching(/^Мама.*нет доступа/)]],
    ['the carer leaves', ({ daughter, path }) => daughter.delete(path), []],
  ])("is told of unless it was the carer's own act: %s", async (_, end, told) => {
    const { daughter, mother, id, personId, passAt } = await watchMother()
    await daughter.delete(`/households/${id}/alerts`, { query: { personId } })
    await mother.put('/me', { displayName: 'Мама' })
    await joinHousehold(mother, mother.user.id, daughter, { role: 'viewer' })
    await daughter.put(`/households/${mother.user.id}/alerts`, { personId: '', delayMinutes: 30, quietHours })
    await end({ daughter, mother, path: `/households/${mother.user.id}/members/${daughter.user.id}` })
    expect(await passAt('07 07:00')).toEqual(told)
  })

  it.each([
    ['+79160000003', NOTICE_LIFE_MS - 1, [`Склянка. ${DELETED}`]],
    ['+79160000004', NOTICE_LIFE_MS, []],
  ])('is tried again for %s after a failure at %d ms, until its notice expires', async (address, failsAfter, told) => {
    const { mother, passAt } = await watchMother({ address, quietHours })
    await mother.delete('/me')
    const failsAt = server.clock.now().getTime() + failsAfter
    await passAt(new Date(failsAt), { SMS_GATEWAY_URL: `${inbox.pageUrl}/broken` })
    expect(await passAt(new Date(failsAt + claimLengthOf(server.context)))).toEqual(told)
  })
})
