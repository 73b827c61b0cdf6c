import { sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import type { Schedule } from '../records'
import { findIngredientOverlaps } from './overlap'

const plain = sampleItem({ id: 'pack', inn: 'Парацетамол' })
const powder = sampleItem({ id: 'powder', inn: 'Парацетамол+Фенилэфрин+[Аскорбиновая кислота]' })
const unrelated = sampleItem({ id: 'unrelated', inn: 'Ибупрофен' })
const items = [plain, powder, unrelated, { ...powder, id: 'next-powder' }]

const overlapsWith = (second: Partial<Schedule>, first: Partial<Schedule> = {}) =>
  findIngredientOverlaps(
    [sampleSchedule(first), sampleSchedule({ id: 'second', itemId: 'powder', ...second })],
    items,
    '2027-01-10',
  )

describe('an overlap', () => {
  it('is found inside a combination, whatever the times', () => {
    expect(overlapsWith({ times: ['21:00'] })).toMatchObject([{ ingredients: ['Парацетамол'] }])
  })

  it('is one warning however many substances are shared', () => {
    expect(overlapsWith({}, { itemId: 'next-powder' }).map(({ ingredients }) => ingredients.length)).toEqual([3])
  })

  it('is found for one item entered twice at the same time', () => {
    expect(overlapsWith({ itemId: 'pack' })).toHaveLength(1)
  })

  it.each<[string, Partial<Schedule>, Partial<Schedule>?]>([
    ['another substance', { itemId: 'unrelated' }],
    ['another person', { personId: 'child' }],
    ['a paused schedule', { state: 'paused' }],
    ['a finished course', { endDate: '2027-01-09' }],
    ['courses that follow each other', { startDate: '2027-01-15' }, { endDate: '2027-01-14' }],
    ['one item at different times', { itemId: 'pack', times: ['20:00'] }],
    [
      'one item on alternate days',
      { itemId: 'pack', pattern: 'every_n', everyN: 2, startDate: '2027-01-08' },
      { pattern: 'every_n', everyN: 2 },
    ],
  ])('is not found for %s', (_case, second, first = {}) => {
    expect(overlapsWith(second, first)).toEqual([])
  })

  it('keeps its id, and so its acknowledgement, through an edit or a new pack but not for a new schedule', () => {
    const idWith = (fields: Partial<Schedule>) => overlapsWith(fields)[0]!.id
    expect(idWith({ times: ['12:00'], itemId: 'next-powder' })).toBe(idWith({}))
    expect(idWith({ id: 'third' })).not.toBe(idWith({}))
  })
})
