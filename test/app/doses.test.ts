import { addDays, DAY_MS, doseIdOf, readAmount, type Schedule, timelineBetween, toInstant } from '@sklyanka/core'
import * as localize from 'react-native-localize'
import { recordAsNeeded, skipDoses, undoDoses } from '@/entities/dose/model/answers'
import { takeDoses } from '@/entities/schedule'
import { askAndDeleteItem } from '@/features/edit-item/model/delete-item'
import { correctDose } from '@/features/take-dose/model/presses'
import { api } from '@/shared/api'
import { currentMoment } from '@/shared/clock'
import { changesBy } from '@/shared/records'
import { startSession } from '@/shared/session'
import { choose } from '@/shared/ui'
import { createFakeServer, routeThroughFake } from '../fakes/server'
import { editing, momentAt, MOSCOW, sampleItem, sampleSchedule } from '../support/schedule-samples'
import { signInTo } from '../support/sign-in'

jest.mock('@/shared/ui', () => ({ ...jest.requireActual('@/shared/ui/overlays/toast'), choose: jest.fn() }))

const server = createFakeServer(() => Date.now())
const FIRST = doseIdOf('plan', '2027-01-07', '08:00')
let household

function setClock(wallClock: string, zone = MOSCOW) {
  jest.spyOn(Date, 'now').mockReturnValue(momentAt(wallClock, zone).now)
  jest.mocked(localize.getTimeZone).mockReturnValue(zone)
}

async function startWith(counted: number, ...schedules: Partial<Schedule>[]) {
  setClock('2027-01-07 08:00')
  household = (await signInTo(server)).ownHousehold
  await household.commitChanges([
    { kind: 'cabinet', save: sampleItem({ counted }) },
    ...schedules.map(fields => ({ kind: 'schedules' as const, save: sampleSchedule(fields) })),
  ])
}

const remaining = () => household.getStock().get('pack')

async function historyThrough(lastDay: string) {
  const doses = await household.loadDoses(0, Date.now() + DAY_MS)
  return timelineBetween({ ...household.getDoseSources(), doses }, '2027-01-01', lastDay, currentMoment())
}

beforeAll(() => {
  routeThroughFake(api, server)
  startSession()
})

describe('answering a dose with no screen', () => {
  it('counts two presses that arrive together once, and a late Skip does not replace them', async () => {
    await startWith(20, { dose: 2 })
    const changed = await Promise.all([
      takeDoses(household, [FIRST, FIRST]),
      takeDoses(household, [FIRST]),
      skipDoses(household, [FIRST]),
    ])
    expect(changed.map(doses => doses.length)).toEqual([1, 0, 0])
    expect(remaining()).toBe(18)
  })

  it('takes doses of 1 and 2 at the same time from 100 to 97', async () => {
    await startWith(100, {}, { id: 'second', dose: 2 })
    await takeDoses(household, [FIRST, doseIdOf('second', '2027-01-07', '08:00')])
    expect(remaining()).toBe(97)
  })

  it('records a dose from an empty pack', async () => {
    await startWith(0, {})
    expect(await takeDoses(household, [FIRST])).toMatchObject([{ status: 'taken', name: 'Testolin' }])
    expect(remaining()).toBe(0)
  })

  it("refuses tomorrow's dose, an unknown one, and an undo after 24 hours", async () => {
    await startWith(20, {})
    expect(
      await takeDoses(household, [
        doseIdOf('plan', '2027-01-08', '08:00'),
        doseIdOf('plan', '2027-01-07', '09:00'),
        'other',
      ]),
    ).toEqual([])
    await takeDoses(household, [FIRST])
    setClock('2027-01-08 08:01')
    expect(await undoDoses(household, [FIRST])).toEqual([])
    expect(remaining()).toBe(19)
  })

  it('does not take again in Vladivostok what was taken in Moscow', async () => {
    await startWith(20, {})
    await takeDoses(household, [FIRST])
    setClock('2027-01-07 23:00', 'Asia/Vladivostok')
    expect(await takeDoses(household, [FIRST])).toEqual([])
    await undoDoses(household, [FIRST])
    await takeDoses(household, [FIRST])
    expect(remaining()).toBe(19)
    expect((await historyThrough('2027-01-08')).map(({ dose }) => dose.status)).toEqual(['taken', 'pending'])
  })

  it('moves an as-needed dose to its real time', async () => {
    await startWith(20)
    await recordAsNeeded(household, { id: 'extra', item: sampleItem(), amount: 1 })
    await correctDose(household, 'extra', { takenAt: toInstant(momentAt('2027-01-06 23:30').now) })
    expect(await historyThrough('2027-01-07')).toMatchObject([{ day: '2027-01-06', time: '23:30' }])
    expect(remaining()).toBe(19)
  })
})

it('three doses typed as 1/3 use up exactly one tablet', async () => {
  const times = ['08:00', '09:00', '10:00']
  await startWith(1, { dose: readAmount('1/3'), times })
  await takeDoses(
    household,
    times.map(time => doseIdOf('plan', '2027-01-07', time)),
  )
  expect(remaining()).toBe(0)
})

describe('with a spare pack at home', () => {
  const addSpare = (fields = {}) => household.saveRecord('cabinet', sampleItem({ id: 'spare', counted: 10, ...fields }))
  const inBoth = () => [remaining(), household.getStock().get('spare')]

  it.each(['pack', 'spare'])('a dose of 2 on the %s takes the one tablet left and one of 10', async itemId => {
    await startWith(1)
    await addSpare()
    await household.saveRecord('schedules', sampleSchedule({ dose: 2, itemId }))
    await takeDoses(household, [FIRST])
    expect(inBoth()).toEqual([0, 9])
    await correctDose(household, FIRST, { amount: 3 })
    expect(inBoth()).toEqual([0, 8])
    await undoDoses(household, [FIRST])
    expect(inBoth()).toEqual([1, 10])
  })

  it('two doses taken together share what is left', async () => {
    await startWith(3, { dose: 2 }, { id: 'second', dose: 2 })
    await addSpare()
    await takeDoses(household, [FIRST, doseIdOf('second', '2027-01-07', '08:00')])
    expect(inBoth()).toEqual([0, 9])
  })

  it.each([{ expiry: '2027-01-06' }, { strength: '20 mg' }, { placeId: 'dacha' }])(
    'nothing comes off one with %j',
    async fields => {
      await startWith(1, { dose: 2 })
      await addSpare(fields)
      await takeDoses(household, [FIRST])
      expect(inBoth()).toEqual([0, 10])
    },
  )

  it('deleting the empty pack offers it, and the course keeps its 13 doses', async () => {
    await startWith(1, { length: { kind: 'doses', count: 14 } })
    await addSpare()
    await takeDoses(household, [FIRST])
    jest.mocked(choose).mockImplementationOnce(async ({ choices }) => choices[0].value)
    await askAndDeleteItem(household, sampleItem())
    const doses = (await historyThrough('2027-02-01')).map(({ dose }) => `${dose.status} ${dose.itemId}`)
    expect(doses).toEqual(['taken pack', ...Array(13).fill('pending spare')])
    expect(remaining()).toBeUndefined()
  })
})

describe('a year of history, most of it not in memory', () => {
  const LAST_DAY = addDays('2027-01-07', 364)

  async function liveAYear() {
    await startWith(20, {})
    await takeDoses(household, [FIRST])
    setClock(`${LAST_DAY} 12:00`)
    const history = await historyThrough(LAST_DAY)
    expect(history.filter(({ dose }) => dose.status === 'missed')).toHaveLength(364)
    return JSON.parse(JSON.stringify(history))
  }

  it('is unchanged by an edit', async () => {
    const history = await liveAYear()
    await household.commitChanges(await changesBy(household, editing({ dose: 2, times: ['09:00'] }), sampleSchedule()))
    expect(await historyThrough(LAST_DAY)).toEqual(history)
    expect(remaining()).toBe(19)
  })

  it.each([
    ['delete', undefined],
    ['end', 'ended'],
  ])('outlives its item when the person chooses to %s the schedule', async (answer, state) => {
    const history = await liveAYear()
    jest.mocked(choose).mockResolvedValueOnce(undefined).mockResolvedValueOnce(answer)
    const deleteItem = () => askAndDeleteItem(household, sampleItem())
    expect([await deleteItem(), await deleteItem()]).toEqual([false, true])
    expect(household.getRecord('schedules', 'plan')?.state).toBe(state)
    expect(await historyThrough(addDays(LAST_DAY, 7))).toEqual(history)
  })
})
