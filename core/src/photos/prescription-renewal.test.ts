import { momentAt, MOSCOW, sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { linkTo } from '../safety'
import { dayAt } from '../time'
import { endOfTerm, renewedFrom } from './prescription-form'
import { renewalNotices, renewalsDue } from './prescription-renewal'

const paper = {
  id: 'paper',
  updatedAt: '',
  title: 'Heart',
  issuedOn: '2026-12-03',
  validUntil: '2027-02-01',
  photoPaths: ['a'],
  medicines: [linkTo(sampleItem())],
}
const householdWith = (tablets: number, other = {}) => ({
  ...{ items: [sampleItem()], schedules: [sampleSchedule()], doses: [], acknowledgements: [] },
  ...{ prescriptions: [paper], stock: new Map([['pack', tablets]]), ...other },
})
const noticeDays = sources =>
  renewalNotices(sources, momentAt('2027-01-07 07:00'))
    .map(({ at }) => dayAt(at, MOSCOW))
    .sort()
const cardsOn = (day: string, sources) => renewalsDue(sources, momentAt(`${day} 07:00`))

it.each([
  ['2027-06-01', '2028-06-01'],
  ['2028-02-29', '2029-02-28'],
  ['2026-12-31', '2027-12-31'],
])('ends a year from %s on %s', (issuedOn, end) => {
  expect(endOfTerm(issuedOn, 'year')).toBe(end)
})

it('starts a successor with the same medicines and term, and no photo', () => {
  expect(renewedFrom(paper, '2027-02-01')).toEqual({
    title: 'Heart',
    medicines: paper.medicines,
    validUntil: '2027-04-02',
  })
})

it('warns through the last week, where the stock lasts long after it', () => {
  expect(noticeDays(householdWith(500))).toEqual(['2027-01-25'])
  const days = ['2027-01-24', '2027-01-25', '2027-02-01', '2027-02-02']
  expect(days.map(day => cardsOn(day, householdWith(500)).length)).toEqual([0, 1, 1, 0])
})

it('warns sooner, and again before the stock is gone, if that happens with no prescription in force', () => {
  expect(noticeDays(householdWith(45))).toEqual(['2027-01-18', '2027-01-25', '2027-02-07'])
  expect(cardsOn('2027-01-18', householdWith(20))).toMatchObject([{ shortage: { runsOutOn: '2027-02-07' } }])
  expect([15, 14].map(tablets => cardsOn('2027-06-01', householdWith(tablets)).length)).toEqual([0, 1])
})

it('counts every pack of the medicine, after the linked one has gone too', () => {
  const items = ['one', 'two'].map(id => sampleItem({ id }))
  const stock = new Map(items.map(({ id }) => [id, 10]))
  expect(
    cardsOn('2027-01-18', householdWith(0, { items, stock, schedules: [sampleSchedule({ itemId: 'one' })] })),
  ).toMatchObject([{ shortage: { runsOutOn: '2027-02-07' } }])
})

it.each([{ endDate: '2027-01-30' }, { personId: 'another' }, { state: 'paused' }])(
  'foresees no shortage for a course with %j',
  fields => {
    expect(noticeDays(householdWith(5, { schedules: [sampleSchedule(fields)] }))).toEqual(['2027-01-25'])
  },
)

it('is silent once that person has a later prescription, or has closed the card', () => {
  const next = { ...paper, id: 'next', title: 'New', validUntil: '2027-12-01' }
  const cardsBeside = other =>
    cardsOn('2027-01-26', householdWith(5, { prescriptions: [paper, { ...next, ...other }] })).length
  expect(
    [{}, { medicines: undefined, title: 'heart' }, { personId: 'another' }, { medicines: undefined }].map(cardsBeside),
  ).toEqual([0, 0, 1, 1])
  expect(
    cardsOn('2027-01-27', householdWith(5, { acknowledgements: cardsOn('2027-01-26', householdWith(5)) })),
  ).toEqual([])
})
