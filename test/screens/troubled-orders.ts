import { handOverAll, INVENTED_PHARMACIES } from '../../dev/partner-simulator'
import type { Backend } from '../browser/support/backend'
import { type Phone, TEST_LOGIN } from '../browser/support/phone'
import { addPartner, placeOrder } from '../support/pharmacies'
import { CATALOGUE } from './catalogue'

const { twenty, ten, brand, smallSyringes } = CATALOGUE.generics
const priceOf = ({ packQty }: typeof ten) => (packQty === ten.packQty ? 14 : 2 * packQty)

/** A medicine of several makers, with an order that is open, one collected in part and one rejected. */
export async function addTroubledOrders(phone: Phone, backend: Backend) {
  const [partner, buyer] = [await addPartner(backend), await backend.signIn(TEST_LOGIN)]
  const pharmacyId = (await partner.sendPharmacies(INVENTED_PHARMACIES.slice(-1))).items[0]!.id
  await partner.sendOffers(
    pharmacyId,
    Object.values(CATALOGUE.generics).map(pack => ({ gtin: pack.gtin, price: priceOf(pack), inStock: 9 })),
  )
  const order = (pack: typeof ten, qty: number) =>
    placeOrder(buyer, { pharmacyId, productId: pack.id, price: priceOf(pack), qty })

  await order(ten, 2)
  const collected = await order(smallSyringes, 3)
  await partner.confirm(collected.id)
  await partner.makeReady(collected.id)
  await handOverAll(partner, { ...collected, lines: [{ productId: smallSyringes.id, qty: 1 }] })
  await partner.reject((await order(brand, 1)).id, 'Упаковка повреждена')

  const line = { id: 'fever', name: twenty.tradeName, details: '500 мг · таблетки · 20 шт.', packs: 3, bought: false }
  await phone.call('saveRecord', 'purchases', { ...line, productId: twenty.id, anyMaker: true })
  await phone.go('Orders')
  await phone.page.getByText('Упаковка повреждена').last().waitFor()
}
