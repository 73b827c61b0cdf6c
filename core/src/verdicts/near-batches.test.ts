import fc from 'fast-check'
import { withdrawnBatchesNear } from './near-batches'

const near = (reading: string, ...cells: string[]) =>
  withdrawnBatchesNear(
    reading,
    cells.map(cell => cell.split('–')).map(([batch = '', through]) => ({ batch, through, verdict: 'recalled' })),
  ).map(({ batch }) => batch)

it.each([
  ['5120325', 'Б120325'],
  ['6120325', 'Б120325'],
  ['5120525', 'Б120325'],
  ['55120', 'ББ120'],
  ['HU0968', 'НV0968'],
  ['12032', '120325'],
  ['1203251', '12-03-25'],
])('%s may be %s', (reading, withdrawn) => expect(near(reading, withdrawn, '770177')).toEqual([withdrawn]))

it('leaves out a batch that is two characters away', () => {
  expect(near('130425', '120325', '010120–030120')).toEqual([])
})

it('looks inside ranges', () => {
  expect(near('020720', '010120–030120')).toEqual(['020120'])
  expect(near('5150', 'Б100–Б200')).toEqual(['Б150'])
})

it('has nothing to ask about a reading that is withdrawn itself', () => {
  expect(near('020120', '010120–030120', '020121')).toEqual([])
  expect(near('A12', 'а 12', 'A13')).toEqual([])
})

it('puts a look-alike first', () => expect(near('8120', '1120', 'B120')).toEqual(['B120', '1120']))

it('finds a batch whichever of its characters was misread, lost or doubled', () => {
  const character = fc.constantFrom(...'0123456789ABБЛ')
  const batches = fc.string({ unit: character, minLength: 3, maxLength: 12 })
  fc.assert(
    fc.property(batches, fc.nat(), fc.oneof(character, fc.constant('')), fc.nat(1), (batch, place, seen, lost) => {
      const at = place % batch.length
      const reading = batch.slice(0, at) + seen + batch.slice(at + lost)
      expect(near(reading, batch)).toEqual(reading === batch ? [] : [batch])
    }),
    { seed: 16 },
  )
})
