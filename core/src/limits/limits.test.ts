import fc from 'fast-check'
import { CEFECON, given, nightMoment, NUROFEN, PANADOL, sampleLimit } from '../../../test/support/fever-samples'
import { recordsToMove } from '../households'
import { linkTo } from '../safety'
import { mapRecordKinds } from '../sync'
import { MINUTE_MS, toInstant } from '../time'
import { dosesToWatch, likelyTakerOf, usualAmountOf } from './as-needed'
import { limitFormSchema, limitFormValuesOf, limitFromForm } from './limit-form'
import { breachesOf, endOfWaitNotices, limitsOn, limitStatusOf } from './limits'

const at = (dayAndTime: string) => nightMoment(dayAndTime).now
const sourcesWith = (doses, limits = [sampleLimit()]) => ({ doses, limits, items: [PANADOL, NUROFEN, CEFECON] })

describe('a limit', () => {
  const limits = [sampleLimit()]
  const night = sourcesWith([
    given(CEFECON, '07 21:00', { scheduleId: 'plan' }),
    given(NUROFEN, '07 23:00'),
    given(PANADOL, '08 01:20'),
    given(PANADOL, '08 01:30', { personId: undefined }),
  ])
  const fourDoses = sourcesWith(['07 08:00', '07 13:00', '07 18:00', '07 23:00'].map(time => given(PANADOL, time)))

  it('counts this person’s doses of every item with the substance, and outlives its pack', () => {
    expect(limitStatusOf(limits, night, at('08 02:00'))).toEqual({
      notBefore: at('08 05:20'),
      count: { taken: 2, most: 4 },
    })
    expect(limitStatusOf(limits, night, at('08 05:20')).notBefore).toBeUndefined()
    expect(limitsOn(linkTo(CEFECON), 'child', { ...night, items: [] })).toEqual(limits)
    expect([limitsOn(linkTo(NUROFEN), 'child', night), limitsOn(linkTo(PANADOL), undefined, night)]).toEqual([[], []])
  })

  it('waits, once the most is reached, until the oldest dose is 24 hours old', () => {
    expect(limitStatusOf(limits, fourDoses, at('08 04:00')).notBefore).toBe(at('08 08:00'))
    expect(breachesOf(limits, fourDoses, at('08 07:59'))).toEqual([{ kind: 'count', most: 4, withThis: 5 }])
    expect(endOfWaitNotices({ ...fourDoses, limits: [sampleLimit({ remind: true })] }, at('08 00:00'))).toMatchObject([
      { at: at('08 08:00') },
    ])
    expect(endOfWaitNotices(fourDoses, at('08 00:00'))).toEqual([])
  })

  it('judges a dose that is entered late against the later ones', () => {
    expect(breachesOf(limits, fourDoses, at('07 05:00')).map(({ kind }) => kind)).toEqual(['interval', 'count'])
  })

  it('goes with its medicine to a shared household', () => {
    const own = { ...mapRecordKinds(() => []), cabinet: night.items, limits }
    const move = { prescriptionIds: [], stock: new Map(), countedAt: '', me: 'me', peopleThere: [] }
    expect([PANADOL, NUROFEN].map(({ id }) => recordsToMove(own, { ...move, itemIds: [id] }).limits)).toEqual([
      limits,
      [],
    ])
  })

  it('is the stricter of two', () => {
    const both = [...limits, sampleLimit({ medicine: linkTo(CEFECON), intervalMinutes: 360, mostDoses: 3 })]
    expect(limitStatusOf(both, night, at('08 02:00'))).toEqual({
      notBefore: at('08 07:20'),
      count: { taken: 2, most: 3 },
    })
  })

  it('asks about a dose exactly until the time that it shows', () => {
    const now = at('10 12:00')
    const anyLimit = fc.record(
      { intervalMinutes: fc.integer({ min: 1, max: 3000 }), mostDoses: fc.integer({ min: 1, max: 6 }) },
      { requiredKeys: [] },
    )
    fc.assert(
      fc.property(anyLimit, fc.array(fc.integer({ min: 0, max: 200_000 })), (figures, secondsAgo) => {
        const only = [sampleLimit({ intervalMinutes: undefined, mostDoses: undefined, ...figures })]
        const sources = sourcesWith(
          secondsAgo.map(ago => given(PANADOL, '10 12:00', { takenAt: toInstant(now - 1000 * ago) })),
        )
        const { notBefore } = limitStatusOf(only, sources, now)
        expect(breachesOf(only, sources, notBefore ?? now)).toEqual([])
        if (notBefore) expect(breachesOf(only, sources, notBefore - MINUTE_MS)).not.toEqual([])
      }),
    )
  })

  it('is watched through the latest dose of each person and substance, for a day or until its wait ends', () => {
    const watched = (sources, time) => dosesToWatch(sources, at(time)).map(({ id }) => id)
    expect(watched(night, '08 02:00')).toEqual(['panadol 08 01:30', 'panadol 08 01:20', 'nurofen 07 23:00'])
    expect(watched(night, '09 02:00')).toEqual([])
    expect(watched({ ...night, limits: [sampleLimit({ intervalMinutes: 2880 })] }, '09 02:00')).toEqual([
      'panadol 08 01:20',
    ])
  })
})

describe('the as-needed form', () => {
  it('opens on whoever last had the medicine, or else has its only limit', () => {
    const takerOf = (item, doses, limits = []) =>
      likelyTakerOf(item, sourcesWith(doses, limits), at('08 02:00'))?.personId
    const doses = [given(PANADOL, '07 23:00'), given(CEFECON, '08 01:00', { personId: 'baby' })]
    expect([takerOf(PANADOL, doses), takerOf(CEFECON, doses), takerOf(NUROFEN, doses)]).toEqual([
      'child',
      'baby',
      undefined,
    ])
    expect([takerOf(CEFECON, doses.slice(0, 1)), takerOf(PANADOL, [], [sampleLimit()])]).toEqual(['child', 'child'])
  })

  it('carries an amount to another pack, but to no other person, strength or unit', () => {
    const sources = sourcesWith([given(PANADOL, '07 23:00')], [sampleLimit({ usual: { amount: 7.5, unit: 'ml' } })])
    expect(usualAmountOf({ ...PANADOL, id: 'next' }, 'child', sources)).toBe(7.5)
    expect(usualAmountOf(PANADOL, 'child', { ...sources, limits: [] })).toBe(5)
    expect(usualAmountOf(PANADOL, undefined, sources)).toBeUndefined()
    for (const other of [{ ...PANADOL, strength: '250 мг/5 мл' }, { ...PANADOL, unit: 'drop' }, CEFECON])
      expect(usualAmountOf(other, 'child', sources)).toBeUndefined()
  })
})

describe('the limit form', () => {
  const blank = limitFormValuesOf({}, String)
  const faultsOf = typed =>
    limitFormSchema(String)
      .safeParse({ ...blank, ...typed })
      .error?.issues.map(({ message }) => message)

  it('proposes nothing, and reads figures as typed', () => {
    expect(blank).toEqual({ amount: '', hours: '', mostDoses: '', remind: false })
    for (const hours of ['4,5', '4.5', '4:30'])
      expect(limitFromForm({ ...blank, amount: '7,5', hours }, 'ml')).toEqual({
        usual: { amount: 7.5, unit: 'ml' },
        intervalMinutes: 270,
        remind: false,
      })
  })

  it.each([
    [{}, 'empty'],
    [{ amount: '0' }, 'amount'],
    [{ hours: '4-6' }, 'hours'],
    [{ hours: '400' }, 'hours'],
    [{ mostDoses: '2,5' }, 'mostDoses'],
  ])('refuses %j', (typed, fault) => {
    expect(faultsOf(typed)).toEqual([fault])
  })
})
