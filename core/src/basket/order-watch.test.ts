import { holdWarningAt, lastKnownOrderState } from './order-watch'

// 7 January 2027 is a Thursday.
const inJanuary = dayAndTime => `2027-01-${dayAndTime.replace(' ', 'T')}:00+03:00`
const readyOrder = (hours, from, until) => ({
  state: 'ready',
  createdAt: inJanuary(from),
  updatedAt: inJanuary(from),
  holdUntil: inJanuary(until),
  pharmacy: { hours, is24h: false },
})

it.each([
  ['three hours ahead', 'Круглосуточно', '07 15:00', '09 15:00', '09 12:00'],
  ['three hours ahead where the hours are unknown', '', '07 15:00', '09 15:00', '09 12:00'],
  ['in the evening, not at night', 'Круглосуточно', '07 06:00', '09 06:00', '08 20:00'],
  ['two hours before the door closes', 'Ежедневно 09:00–18:00', '07 22:00', '09 22:00', '09 16:00'],
  ['on Friday, for a hold that ends on a day off', 'Пн–Пт 09:00–20:00', '08 15:00', '10 15:00', '08 18:00'],
  ['halfway through a short hold', 'Ежедневно 09:00–18:00', '07 16:00', '07 18:00', '07 17:00'],
])('warns of the end of a hold %s', (_when, hours, from, until, expected) => {
  expect(holdWarningAt(readyOrder(hours, from, until))).toBe(Date.parse(inJanuary(expected)))
})

it('has no warning once the order is collected', () => {
  expect(holdWarningAt({ ...readyOrder('', '07 15:00', '09 15:00'), state: 'collected' })).toBeUndefined()
})

it('ends a hold by the clock, but leaves a rejection to the server', () => {
  const order = readyOrder('', '07 15:00', '09 15:00')
  const end = Date.parse(order.holdUntil)
  expect([end - 1, end].map(now => lastKnownOrderState(order, now))).toEqual(['ready', 'expired'])
  expect(lastKnownOrderState({ ...order, state: 'pending' }, end)).toBe('pending')
})
