import { CEFECON, CHILD, given, measured, PANADOL, sampleLimit } from '../../support/fever-samples'
import { Owner, PHONES } from './owner'

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]

describe.each(PHONES)('on %s', (_, Model) => {
  let owner
  const saves = (kind, draft) => owner.does(app => app.household.saveRecord(kind, draft))
  const noticesRung = () => owner.notices.map(({ localTime, title }) => `${localTime} ${title}`)

  beforeEach(async () => {
    owner = await Owner.of(Model, '2027-01-07 12:00')
    await saves('people', CHILD)
    await saves('cabinet', PANADOL)
  })

  it.each([
    ['shown', /Панадол, 7 January, 12:00/],
    ['hidden', /taken: 7 January, 12:00/],
  ])(
    'a scheduled dose’s reminder tells of an as-needed one with its substance, with names %s',
    async (names, warning) => {
      await owner.does(app => app.chooseMedicineNames(names))
      await owner.schedules({ personId: CHILD.id, times: ['13:30'] }, CEFECON)
      await saves('doses', given(PANADOL, '07 12:00'))
      await owner.closesApp()
      await owner.waitsUntil('13:30')
      expect(owner.reminders.map(({ body }) => body)).toEqual([expect.stringMatching(warning)])
      await owner.presses('Taken')
      await owner.waitsUntil('2027-01-08 13:30')
      expect(owner.reminders[1].body).not.toContain('same ingredient')
    },
  )

  it.each([
    ['shown', { mostDoses: undefined }, '7 January, 16:00'],
    ['hidden', { intervalMinutes: undefined, mostDoses: 1 }, '8 January, 12:00'],
  ])('a reminder with names %s says until when its dose would go past %j', async (names, limit, end) => {
    await owner.does(app => app.chooseMedicineNames(names))
    await owner.schedules({ personId: CHILD.id, times: ['13:30'] }, CEFECON)
    await saves('doses', given(PANADOL, '07 12:00'))
    await saves('limits', sampleLimit(limit))
    await owner.closesApp()
    await owner.waitsUntil('13:30')
    expect(owner.reminders[0].body).toContain(`By the limits that you entered, not before ${end}`)
  })

  it.each([
    [false, 'taken'],
    [true, 'pending'],
  ])('Taken records a dose past a limit, says so, and can take it back: %s', async (takesBack, status) => {
    const dose = () => owner.app.household.getRecord('doses', 'plan_2027-01-07T13:30')
    await saves('limits', sampleLimit())
    await owner.schedules({ personId: CHILD.id, times: ['13:30'] }, CEFECON)
    await owner.closesApp()
    await owner.waitsUntil('13:40')
    await saves('doses', given(PANADOL, '07 13:35'))
    await owner.closesApp()
    await owner.presses('Taken', { arrivals: 2 })
    expect(dose().status).toBe('taken')
    expect(owner.questions).toMatchObject([{ message: expect.stringMatching(/interval is 4 h.*Панадол/) }])
    await owner.does(() => owner.questions.pop().answer(takesBack))
    expect(dose().status).toBe(status)

    await owner.closesApp()
    await owner.waitsUntil('2027-01-08 13:30')
    await owner.presses('Taken')
    expect([owner.reminders.at(-1).body.includes('limits'), owner.questions]).toEqual([false, []])
  })

  it('the end of a wait is told once, by the latest dose', async () => {
    await saves('limits', sampleLimit({ remind: true }))
    await saves('doses', given(PANADOL, '07 11:00'))
    await saves('doses', given(PANADOL, '07 12:00'))
    await owner.closesApp()
    await owner.waitsUntil('2027-01-09 12:00')
    expect(noticesRung()).toEqual(['2027-01-07 16:00 The interval that you entered has passed'])
    await owner.presses()
    expect(owner.visits).toEqual([['Diary', { personId: CHILD.id }]])
  })

  it('a diary reminder rings with the app closed, unless the reading was just made, and opens its form', async () => {
    await saves('readingReminders', {
      id: 'noon',
      personId: CHILD.id,
      type: 'temperature',
      times: ['12:30'],
      weekdays: EVERY_DAY,
    })
    await saves('readings', measured(37, '07 12:00'))
    await owner.closesApp()
    await owner.waitsUntil('2027-01-09 13:00')
    expect(noticesRung()).toEqual(['08', '09'].map(day => `2027-01-${day} 12:30 Time for a diary entry`))
    await owner.presses()
    expect(owner.visits).toEqual([['ReadingEdit', { personId: CHILD.id, type: 'temperature' }]])
  })

  it('diary reminders take no dose reminder’s place', async () => {
    const times = ['01:00', '02:00', '03:00', '04:00', '05:00', '06:00', '07:00', '09:00']
    for (const type of ['glucose', 'pressure', 'weight'])
      await saves('readingReminders', { id: type, type, times, weekdays: EVERY_DAY })
    await owner.schedules({ times: ['08:00', '20:00'], endDate: '2027-01-13' }, { counted: 100 })
    await owner.closesApp()
    await owner.waitsUntil('2027-01-14 00:00')
    expect(owner.reminders).toHaveLength(13)
  })

  it('a prescription is told of a week before it ends', async () => {
    await saves('prescriptions', {
      id: 'paper',
      title: 'Heart',
      issuedOn: '2027-01-01',
      validUntil: '2027-01-16',
      photoPaths: ['a'],
    })
    await owner.closesApp()
    await owner.waitsUntil('2027-01-12 00:00')
    expect(noticesRung()).toEqual(['2027-01-09 10:00 A prescription ends on 16 January · Me'])
  })
})
