import { CATALOGUE } from '../catalogue'
import type { Scenes } from '../scene'

const { approved, bottle } = CATALOGUE.packs
const { twenty } = CATALOGUE.generics
const offers = { screen: 'PharmacySearch', params: { productId: approved.product.id } }
const paracetamol = { screen: 'PharmacySearch', params: { productId: twenty.id } }
const typed = {
  chapter: 'troubles' as const,
  screen: 'PharmacySearch',
  params: { query: 'парацетамол' },
  steps: [/^Парацетамол(?!-)/],
}
const cart = {
  screen: 'Cart',
  params: { add: [approved, bottle].map(({ product }) => ({ productId: product.id, packs: 1 })) },
}

export const buyingScenes: Scenes = {
  'orders-guest': { chapter: 'guest', screen: 'Orders' },
  'city-question': { chapter: 'guest', ...offers, refused: true },
  'pharmacies-refused': { chapter: 'guest', screen: 'Pharmacies', refused: true, steps: ['pharmacy.views.list'] },
  'pharmacies-offline': { chapter: 'guest', screen: 'Pharmacies', network: 'offline', refused: true },
  'pharmacies-map': { screen: 'Pharmacies' },
  'pharmacy-search': { screen: 'PharmacySearch' },

  'offers-outside-moscow': { chapter: 'newcomer', ...offers },
  offers,
  'offers-pharmacy': { ...offers, steps: [/Тверская/] },
  'offers-origin': { ...offers, steps: ['pharmacy.origin.nearMe'] },
  'offers-variants': typed,
  'offers-makers': { chapter: 'troubles', ...paracetamol },
  'offers-other-packs': { chapter: 'troubles', ...paracetamol, steps: [/Зеленоград/] },
  'offers-maker-filter': { chapter: 'troubles', ...paracetamol, steps: ['pharmacy.filters.maker.title'] },
  'offers-error': { ...offers, network: 'failing' },

  'cart-empty': { screen: 'Cart' },
  cart,
  'cart-changed': { ...cart, spoiled: { price: 299 }, steps: ['orders.basket.reserve'] },
  'cart-cheaper': {
    chapter: 'troubles',
    screen: 'Cart',
    params: { add: [{ productId: twenty.id, packs: 1 }] },
    steps: ['orders.cheaper.from'],
  },
  'cart-any-maker': { ...typed, steps: [...typed.steps, /^500\sмг\s· таблетки.*₽/, 'pharmacy.offers.add'] },
  'cart-offline': { ...cart, network: 'offline' },

  'orders-empty': { chapter: 'newcomer', screen: 'Orders' },
  orders: { screen: 'Orders' },
  'orders-troubled': { chapter: 'troubles', screen: 'Orders' },
  'orders-offline': { screen: 'Orders', network: 'offline', steps: ['orders.cancel.action'] },

  'purchases-empty': { chapter: 'newcomer', screen: 'Purchases' },
  purchases: { screen: 'Purchases' },
  'purchases-line': { screen: 'Purchases', steps: ['shopping.editNamed'] },
  'sync-unsent': { screen: 'Purchases', network: 'offline', steps: [/^Пластырь/, { go: 'SyncStatus' }] },
  'sync-refused': {
    chapter: 'troubles',
    screen: 'Purchases',
    spoiled: { packs: 0 },
    steps: [/^Пластырь/, { go: 'SyncStatus' }, 'sync.syncNow'],
  },
  'purchases-ordered': { chapter: 'troubles', screen: 'Purchases' },
  'purchases-long': { chapter: 'longNames', screen: 'Purchases' },
}
