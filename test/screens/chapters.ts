import { seedPharmacies } from '../../dev/partner-simulator'
import { settleHousehold } from '../../dev/sample-data/household'
import { sampleDay } from '../../dev/sample-data/packs'
import type { Backend } from '../browser/support/backend'
import { putInCabinet } from '../browser/support/packs'
import { type Phone, TEST_LOGIN } from '../browser/support/phone'
import { addPartner } from '../support/pharmacies'
import { sampleItem, sampleSchedule } from '../support/schedule-samples'
import { CATALOGUE } from './catalogue'
import type { Look } from './looks'
import type { Chapter } from './scene'
import { sharingOpenings } from './sharing-chapters'
import { takeStep } from './steps'
import { addTroubledOrders } from './troubled-orders'

const { packs } = CATALOGUE
const PHARMACIES = 6
const LONG_NAME =
  'Вакцина для профилактики вымышленного недомогания комбинированная инактивированная адсорбированная жидкая, ' +
  'с растворителем, для детей и взрослых, в комплекте с мерным стаканом и аппликатором.'

/** In the preview they would push the app down. */
export function hideNotifications() {
  const sheet = new globalThis.CSSStyleSheet()
  sheet.replaceSync('.shade { display: none } body { display: block !important }')
  globalThis.document.adoptedStyleSheets.push(sheet)
}

/** What happens to the phone and the server before each chapter's scenes. */
export const openings = (phone: Phone, backend: Backend, look: Look): Record<Chapter, () => Promise<unknown>> => ({
  ...sharingOpenings(phone, backend),

  async firstRun() {
    await phone.setTime(`${sampleDay(0)}T13:05:00+03:00`)
    await phone.page.addInitScript(hideNotifications)
    await phone.page.goto(`${backend.appUrl}/?textScale=${look.textScale}`)
    await phone.page.getByRole('heading').first().waitFor()
  },

  async guest() {
    await CATALOGUE.load?.(backend)
    const partner = await addPartner(backend)
    await seedPharmacies(
      partner,
      Object.values(packs).map(({ product }) => product),
      PHARMACIES,
    )
    const { accessToken } = await backend.signIn(TEST_LOGIN)
    const moment = { now: backend.clock.now().getTime(), zone: 'Europe/Moscow' }
    await settleHousehold({ serverUrl: backend.url, accessToken }, partner, moment, packs)
    await phone.call('setRemindersSetUp', true)
    await phone.call('finishFirstRun')
    await phone.page.getByRole('tablist').waitFor()
  },

  async undecided() {
    await takeStep(phone, 'common.dismiss')
    await phone.call('requestSignInCode', 'newcomer@example.com', 'en')
    await phone.call('signInWithCode', 'newcomer@example.com', backend.inbox.codeFor('newcomer@example.com'))
    await takeStep(phone, 'account.consent.later')
  },

  async notLoaded() {
    await phone.page.route('**/api/sync', route => route.fulfill({ status: 503 }))
    await phone.signIn('newcomer@example.com')
  },

  async newcomer() {
    await phone.page.unroute('**/api/sync')
    await phone.call('syncNow')
    await phone.call('updateProfile', { city: 'kazan' })
  },

  async household() {
    await phone.call('endLogin')
    await phone.signIn()
    await phone.call('syncNow')
  },

  async troubles() {
    const { recalled, suspended, expired } = packs
    await putInCabinet(phone, recalled, { id: 'heart', counted: 5, lowStockAt: 7 })
    await putInCabinet(phone, suspended, { counted: 0 })
    await putInCabinet(phone, expired)
    for (const id of ['painkiller', 'spare-painkiller']) {
      const plan = sampleSchedule({ id, itemId: id, times: ['10:00'], startDate: sampleDay(0) })
      await phone.call('saveRecord', 'schedules', plan)
    }
    // The sample export holds this item and its schedule too.
    const deleted = await phone.call('saveRecord', 'cabinet', sampleItem({ customName: 'Сироп от кашля' }))
    await phone.call('commitChanges', [
      { kind: 'schedules', save: sampleSchedule({ state: 'ended' }) },
      { kind: 'places', save: { id: 'office', name: 'На работе', kind: 'work', tint: 'slate' } },
      ...Object.entries({ cabinet: 'pack', schedules: 'plan', places: 'office' }).map(([kind, id]) => ({
        kind,
        delete: id,
      })),
      { kind: 'cabinet', edit: deleted, set: { note: 'Встряхнуть' } },
    ])
    await addTroubledOrders(phone, backend)
  },

  async longNames() {
    const id = 'long'
    const save = (kind: string, draft: object) => phone.call('saveRecord', kind, { ...draft, id })
    await save('people', { name: 'Двоюродная прабабушка по маминой линии из Петрозаводска', tint: 'pink' })
    await save('places', { name: 'Дорожная аптечка в багажнике старой машины на даче', kind: 'car', tint: 'brown' })
    await putInCabinet(phone, packs.bottle, { id, customName: LONG_NAME, placeId: id, counted: 3 })
    await save('schedules', sampleSchedule({ itemId: id, personId: id, times: ['13:00'], startDate: sampleDay(-2) }))
    await save('prescriptions', { title: LONG_NAME, personId: id, issuedOn: sampleDay(0), photoPaths: ['elsewhere'] })
    await save('purchases', { name: LONG_NAME, packs: 99, bought: false })
  },
})
