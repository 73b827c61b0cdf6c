import { timelineOn } from '@sklyanka/core'
import { api } from '@/shared/api'
import { startSession } from '@/shared/session'
import { createFakeServer, routeThroughFake } from '../../../../test/fakes/server'
import { joinHousehold } from '../../../../test/support/households'
import { sampleItem, sampleSchedule } from '../../../../test/support/schedule-samples'
import { signInTo } from '../../../../test/support/sign-in'
import { skipWithUndo } from './presses'

it('does not let Skip erase a dose that another member has just given', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 8, 5) })
  const server = createFakeServer()
  routeThroughFake(api, server)
  startSession()
  const clientOf = (address: string) => ({
    post: async (url: string, body: unknown) =>
      server.handle({ method: 'POST', url, body, token: server.accounts.signIn(address).accessToken }),
  })
  const anna = clientOf('anna@example.com')
  const { id } = server.accounts.signIn('anna@example.com').user
  await anna.post('/sync', { changes: { cabinet: [sampleItem()], schedules: [sampleSchedule()] } })
  await joinHousehold(anna, id, clientOf('boris@example.com'))
  const household = await (await signInTo(server, 'boris@example.com')).addHousehold(id)
  await household.syncNow()

  const [{ dose }] = timelineOn(household.getDoseSources(), '2027-01-07', household.moment())
  await anna.post('/sync', { changes: { doses: [{ ...dose, status: 'taken', updatedAt: new Date().toISOString() }] } })
  jest.advanceTimersByTime(5000)
  await skipWithUndo(household, dose)
  await household.syncNow()
  expect(household.getRecentDoses()).toMatchObject([{ status: 'taken', actedBy: id }])
})
