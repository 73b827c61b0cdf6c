import { mapValues } from 'es-toolkit'
import { CEFECON, given, nightMoment, NUROFEN, PANADOL } from '../../../test/support/fever-samples'
import { sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { linkTo } from './medicine-links'
import { asNeededSinceLastDose, comingDosesLike, recentIntakeOf } from './recent-intake'

const items = [PANADOL, NUROFEN, CEFECON]
const noon = nightMoment('10 12:00')
const typed = (customName: string) => sampleItem({ id: 'typed', customName })
const listsFor = (item, doses, cabinet = items) =>
  mapValues(recentIntakeOf(linkTo(item), 'child', { doses, items: cabinet }, noon.now), list =>
    list.map(({ id }) => id),
  )

it('sorts the last 24 hours into the same substance, the unknown, the rest, and other people’s', () => {
  const doses = [
    given(PANADOL, '09 11:59'),
    given(CEFECON, '09 22:00'),
    given(PANADOL, '10 07:00'),
    given(NUROFEN, '10 08:00'),
    given(typed('Порошок'), '10 08:30'),
    given(PANADOL, '10 09:00', { personId: undefined }),
    given(NUROFEN, '10 09:30', { personId: undefined }),
    given(PANADOL, '10 10:00', { status: 'pending' }),
  ]
  expect(listsFor(PANADOL, doses)).toEqual({
    alike: ['panadol 10 07:00', 'cefecon 09 22:00'],
    uncompared: ['typed 10 08:30'],
    different: ['nurofen 10 08:00'],
    ofOthers: ['panadol 10 09:00'],
  })
})

it.each([
  ['Парацетамол детский', PANADOL, 'alike'],
  ['Нурофен', NUROFEN, 'alike'],
  ['Нурофен', PANADOL, 'uncompared'],
  ['Калпол', PANADOL, 'uncompared'],
])('never calls a typed «%s» different, either way round', (name, item, list) => {
  expect(listsFor(item, [given(typed(name), '10 11:00')])[list]).toHaveLength(1)
  expect(listsFor(typed(name), [given(item, '10 11:00')])[list]).toHaveLength(1)
})

it.each([
  ['Парацетамол и кофеин', 'alike'],
  ['ибупрофен/парацетамол', 'alike'],
  ['caffeine and paracetamol', 'alike'],
  ['парацетамол с кофеином', 'alike'],
  ['ибупрофен парацетамол', 'uncompared'],
  ['парацетмол', 'uncompared'],
  ['Панадол', 'uncompared'],
  ['Ибупрофен и кофеин', 'different'],
])('an ingredient typed as «%s» is %s to Панадол, either way round', (inn, list) => {
  const item = { ...typed('Порошок'), inn }
  expect(listsFor(PANADOL, [given(item, '10 11:00')])[list]).toHaveLength(1)
  expect(listsFor(item, [given(PANADOL, '10 11:00')])[list]).toHaveLength(1)
})

it('does not call a dose different once its item’s ingredient has been corrected to this one', () => {
  const dose = given({ ...typed('Калпол'), inn: 'Ибупрофен' }, '10 11:00')
  expect(listsFor(PANADOL, [dose], [{ ...typed('Калпол'), inn: 'Парацетамол' }]).uncompared).toHaveLength(1)
})

it('gives a past dose the ingredient that its item has been given since', () => {
  const cabinet = [{ ...typed('Калпол'), inn: 'paracetamol' }]
  expect(listsFor(PANADOL, [given(typed('Калпол'), '10 11:00')], cabinet).alike).toHaveLength(1)
})

describe('an as-needed dose and a schedule with its substance', () => {
  const schedule = sampleSchedule({ itemId: 'cefecon', personId: 'child', times: ['13:30', '21:00'] })
  const planned = { ...linkTo(CEFECON), scheduleId: schedule.id, personId: 'child' }

  it('finds the schedule’s next dose, for that person only', () => {
    const comingFor = (item, personId?: string) =>
      comingDosesLike(linkTo(item), personId, { schedules: [schedule], items, doses: [] }, noon)
    expect(comingFor(PANADOL, 'child')).toMatchObject([{ day: '2027-01-10', time: '13:30' }])
    expect([comingFor(PANADOL), comingFor(NUROFEN, 'child')]).toEqual([[], []])
  })

  it('finds the as-needed dose until the schedule’s next one is taken', () => {
    const doses = [given(PANADOL, '10 07:00'), given(NUROFEN, '10 08:00')]
    expect(asNeededSinceLastDose(planned, { doses, items }, noon.now)).toBe(doses[0])
    doses.push(given(CEFECON, '10 11:00', { scheduleId: schedule.id }))
    expect(asNeededSinceLastDose(planned, { doses, items }, noon.now)).toBeUndefined()
  })
})
