import { GENERICS } from '../../../test/support/generics'
import { isAcceptablePack, medicineKeyOf } from './same-medicine'

const { twenty, ten, smallSyringes, fewSmallSyringes, largeSyringes } = GENERICS

it('keeps a medicine with a narrow margin to its own name', () => {
  const warfarin = (pack, tradeName) => ({ ...pack, tradeName, inn: 'Варфарин' })
  expect(isAcceptablePack(warfarin(ten, 'Варфарин Канон'), warfarin(twenty, 'Варфарин'), true)).toBe(false)
})

it('lists syringes of one volume together, but never chooses among them', () => {
  expect(medicineKeyOf(fewSmallSyringes)).toBe(medicineKeyOf(smallSyringes))
  expect(isAcceptablePack(fewSmallSyringes, smallSyringes, true)).toBe(false)
})

it('parts two volumes, and two that are unknown', () => {
  expect(medicineKeyOf(largeSyringes)).not.toBe(medicineKeyOf(smallSyringes))
  const [one, other] = [smallSyringes, largeSyringes].map(pack => ({ ...pack, container: undefined }))
  expect(isAcceptablePack(one, other)).toBe(false)
})
