import { becomesOtherMedicine } from './identity'

it.each([
  [{ strength: '5 мг' }, { strength: '20 мг' }, true],
  [{ strength: '2,5 мг' }, { strength: '2.5мг' }, false],
  [{}, { strength: '5 мг', inn: 'Варфарин' }, false],
  [{}, { customName: 'Мамины' }, false],
  [{ inn: 'Варфарин' }, { inn: 'Ривароксабан' }, true],
  [{}, { productId: 'one', productName: 'ВАРФАРИН', strength: '2.5 мг' }, false],
  [{}, { productId: 'other', productName: 'Ксарелто' }, true],
])('an edit from %j to %j makes another medicine: %s', (before, after, expected) => {
  const typed = { customName: 'Варфарин', form: 'tablet' }
  expect(becomesOtherMedicine({ ...typed, ...before }, { ...typed, ...after })).toBe(expected)
})
