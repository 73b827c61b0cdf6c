import { HOUR_MS, toInstant } from '../time'
import { canMoveOrder, ORDER_STATES, type OrderActor, orderStateAt } from './states'

const stepsOf = (actor: OrderActor) =>
  ORDER_STATES.flatMap(from => ORDER_STATES.filter(to => canMoveOrder(actor, from, to)).map(to => `${from} ${to}`))

describe('of all pairs of states', () => {
  it('a pharmacy may take five', () => {
    expect(stepsOf('pharmacy')).toEqual([
      'pending confirmed',
      'pending rejected',
      'confirmed ready',
      'confirmed rejected',
      'ready collected',
    ])
  })

  it('a buyer may take two', () => {
    expect(stepsOf('buyer')).toEqual(['pending cancelled', 'confirmed cancelled'])
  })
})

describe('orderStateAt', () => {
  const placed = Date.UTC(2027, 0, 7)
  const times = { updatedAt: toInstant(placed), holdUntil: toInstant(placed + 50 * HOUR_MS) }

  it('rejects an order the moment it has gone unanswered for 24 hours', () => {
    expect(orderStateAt({ ...times, state: 'pending' }, placed + 24 * HOUR_MS - 1)).toBe('pending')
    expect(orderStateAt({ ...times, state: 'pending' }, placed + 24 * HOUR_MS)).toBe('rejected')
  })

  it('rejects a confirmed order that is not ready after 72 hours', () => {
    expect(orderStateAt({ ...times, state: 'confirmed' }, placed + 72 * HOUR_MS - 1)).toBe('confirmed')
    expect(orderStateAt({ ...times, state: 'confirmed' }, placed + 72 * HOUR_MS)).toBe('rejected')
  })

  it('expires a ready order the moment its hold ends', () => {
    expect(orderStateAt({ ...times, state: 'ready' }, placed + 50 * HOUR_MS - 1)).toBe('ready')
    expect(orderStateAt({ ...times, state: 'ready' }, placed + 50 * HOUR_MS)).toBe('expired')
  })

  it.each(['collected', 'cancelled', 'expired', 'rejected'] as const)('leaves %s as it is', state => {
    expect(orderStateAt({ ...times, state }, placed + 9999 * HOUR_MS)).toBe(state)
  })
})
