import fc from 'fast-check'
import { DOSAGE_FORMS } from '../products'
import { faceOf, faceSchema } from './face'

it.each([
  [{ form: 'tablet', formName: 'таблетки', strength: '500 мг' }, 'round'],
  [{ form: 'tablet', formName: 'таблетки, покрытые оболочкой', strength: '500 мг' }, 'oblong'],
  [{ form: 'tablet', formName: 'таблетки, покрытые оболочкой', strength: '200 мг' }, 'oval'],
  [{ form: 'tablet', formName: 'драже' }, 'softgel'],
  [{ unit: 'капс.' }, 'capsule'],
  [{ form: 'liquid', unit: 'ml' }, 'bottle'],
  [{ form: 'liquid', unit: 'drop' }, 'dropper'],
  [{ form: 'spray', formName: 'аэрозоль для ингаляций' }, 'inhaler'],
  [{ form: 'spray', formName: 'спрей назальный' }, 'spray'],
  [{ form: 'ointment', unit: 'g' }, 'tube'],
  [{ form: 'injection', unit: 'ampoule' }, 'ampoule'],
  [{ form: 'injection', strength: '10 мг/мл, шприц 0,2 мл' }, 'syringe'],
  [{ form: 'injection', strength: '100 ЕД/мл, шприц-ручка 3 мл' }, 'pen'],
  [{ form: 'other', unit: 'sachet' }, 'sachet'],
  [{ form: 'other', formName: 'суппозитории ректальные' }, 'suppository'],
  [{}, 'box'],
] as const)('guesses the shape of %j', (medicine, shape) => expect(faceOf(medicine).shape).toBe(shape))

it('gives a product and its items one face, and never guesses a pill’s colour', () =>
  fc.assert(
    fc.property(fc.stringMatching(/^[а-яa-z]+$/), fc.constantFrom(...DOSAGE_FORMS), (name, form) => {
      const face = faceSchema.parse(faceOf({ tradeName: name, form }))
      expect(faceOf({ productName: name.toUpperCase(), customName: 'От головы', form })).toEqual(face)
      expect(face.colour).toBe('white')
    }),
  ))

it('varies between common tablets', () => {
  const names = 'Анальгин Аспирин Бисопролол Глицин Ибупрофен Лозартан Метформин Но-шпа Парацетамол Супрастин'
  const accents = new Set(names.split(' ').map(name => faceOf({ name }).accent))
  expect(accents.size).toBeGreaterThanOrEqual(6)
})

it('prefers the face that was chosen', () => {
  const face = { shape: 'heart', colour: 'pink', accent: 'teal' } as const
  expect(faceOf({ form: 'tablet', face })).toBe(face)
})
