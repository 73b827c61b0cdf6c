import fc from 'fast-check'
import { sampleItem } from '../../../test/support/schedule-samples'
import { toThousandths } from '../amounts'
import { scheduledAmountsOf } from '../records'
import {
  itemEditsFromForm,
  itemFormSchema,
  type ItemFormValues,
  itemFormValuesOf,
  readTypedExpiry,
  restatedAmountsOf,
} from '.'

const stored = {
  productId: 'drops',
  productName: 'Капли',
  gtin: '04600000000015',
  form: 'drops',
  unit: 'ml',
  packQty: 1500,
  lowStockAt: 2.5,
  expiry: '2028-05-31',
  placeId: 'car',
} as const
const before = itemFormValuesOf(stored, 8, [0.5])
function saved(change: Partial<ItemFormValues>) {
  const edits = itemEditsFromForm(sampleItem({ ...stored, counted: 8 }), before, { ...before, ...change })
  return { item: edits[0].set, sealed: edits[1]?.set }
}
const faultsOf = (change: Partial<ItemFormValues>) =>
  itemFormSchema(fault => fault, 'ml')
    .safeParse({ ...before, ...change })
    .error?.issues.map(issue => issue.message)

it('changes nothing for an untouched form, and does not count the item again', () => {
  expect(saved({})).toEqual({ item: {} })
  expect(saved({ remaining: '8,0', note: 'In the door' }).item).not.toHaveProperty('counted')
})

it('counts again when the quantity or its unit changes', () => {
  expect(saved({ remaining: '1,5' }).item.counted).toBe(1.5)
  expect(saved({ remaining: '0' }).item.counted).toBe(0)
  expect(saved({ unit: 'drop' }).item.counted).toBe(8)
})

it.each(['05.2028', '5/28', '05,2028', '0528', '052028', '31.05.2028', '31052028', '2028-05'])(
  'reads the expiry %s',
  typed => {
    expect(readTypedExpiry(typed)).toBe('2028-05-31')
  },
)

it.each([
  [{ name: ' ' }, 'name'],
  [{ note: 'a\0' }, 'text'],
  [{ remaining: '' }, 'amount'],
  [{ packQty: '-1' }, 'amount'],
  [{ lowStockAt: '2000000' }, 'tooMuch'],
  [{ gtin: '123' }, 'barcode'],
  [{ expiry: '31052' }, 'expiry'],
  [{ expiry: '30.02.2028' }, 'expiry'],
  [{ daysAfterOpening: '1,5' }, 'days'],
  [{ daysAfterOpening: 'month' }, 'days'],
  [{ unit: 'drop' }, 'dose'],
  [{ unit: 'drop', doses: { was500: '101' } }, 'dose'],
])('refuses %j', (change, fault) => {
  expect(faultsOf(change)).toEqual([fault])
})

it('takes a wrong check digit, another spelling of the unit, and a restated dose', () => {
  expect(faultsOf({ gtin: '4600000000012', unit: 'мл' })).toBeUndefined()
  expect(faultsOf({ unit: 'drop', doses: { was500: '10' } })).toBeUndefined()
})

it('restates every amount of a schedule, or none', () => {
  const schedule = { dose: 0.5, doseByTime: { '20:00': 1 }, phases: [{ days: 3 }, { dose: 0.5 }] }
  expect(scheduledAmountsOf([schedule])).toEqual([0.5, 1])
  expect(restatedAmountsOf(schedule, { was500: '10', was1000: '20' })).toEqual({
    dose: 10,
    doseByTime: { '20:00': 20 },
    phases: [{ days: 3 }, { dose: 10 }],
  })
  expect(restatedAmountsOf(schedule, { was500: '10' })).toBeUndefined()
})

it('opens at most one pack and loses nothing', () => {
  const thousandths = fc.integer({ min: 1, max: 500_000 })
  fc.assert(
    fc.property(thousandths, thousandths, (all, pack) => {
      const { item, sealed } = saved({
        remaining: String(all / 1000),
        packQty: String(pack / 1000),
        openedOn: '2027-01-07',
      })
      const [inUse, untouched] = [toThousandths(item.counted ?? 8), toThousandths(sealed?.counted ?? 0)]
      expect(inUse + untouched).toBe(all)
      expect(untouched % pack).toBe(0)
      expect(inUse).toBeGreaterThan(0)
      expect(inUse).toBeLessThan(2 * pack)
      expect(sealed?.openedOn).toBeUndefined()
    }),
  )
})

it('is not low on opening one 15 ml pack of a 32 ml stock', () => {
  const { item, sealed } = saved({ remaining: '32', packQty: '15', lowStockAt: '3', openedOn: '2027-01-07' })
  expect([item.counted, sealed?.counted]).toEqual([17, 15])
})
