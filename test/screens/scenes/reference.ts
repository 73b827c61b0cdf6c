import { CATALOGUE } from '../catalogue'
import type { Scenes } from '../scene'

const { approved, bottle, expired, twoProducts } = CATALOGUE.packs
const search = { screen: 'Reference', params: { query: approved.product.inn.toLowerCase() } }
// It is not in the cabinet, so no saved copy is pressed before the server's row comes.
const generic = {
  chapter: 'troubles' as const,
  screen: 'Reference',
  params: { query: 'парацетамол' },
  steps: [/^Парацетамол(?!-)/],
}
const entry = { screen: 'Monograph', params: { productId: bottle.product.id } }

export const referenceScenes: Scenes = {
  'reference-empty': { chapter: 'guest', screen: 'Reference' },
  'reference-loading': { chapter: 'guest', ...search, network: 'silent' },
  'reference-error': { chapter: 'guest', ...search, network: 'failing' },
  'reference-found': search,
  'reference-forms': generic,
  'reference-packs': { ...generic, steps: [...generic.steps, /^500\sмг\s· таблетки\s\d/] },
  'reference-nothing': { screen: 'Reference', params: { query: 'щщщщ' } },
  'reference-offline': { ...search, network: 'offline' },
  monograph: { screen: 'Monograph', params: { productId: approved.product.id } },
  'monograph-maker': {
    screen: 'Monograph',
    params: { productId: approved.product.id },
    steps: ['reference.entry.maker'],
  },
  'monograph-missing': { screen: 'Monograph', params: { productId: twoProducts.product.id } },
  'monograph-offline': { screen: 'Monograph', params: { productId: expired.product.id }, network: 'offline' },
  reference: { screen: 'Reference' },
  'monograph-table': { ...entry, steps: ['reference.entry.dosage'] },
  'monograph-contents': { ...entry, steps: ['reference.within.open'] },
  'monograph-search': { ...entry, steps: ['reference.within.open', { type: 'доза', into: 'reference.within.label' }] },
}
