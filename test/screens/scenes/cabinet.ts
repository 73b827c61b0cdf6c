import { UNKNOWN_BARCODE } from '../../../dev/sample-data/packs'
import { CATALOGUE, firstLettersOf, labelOf } from '../catalogue'
import type { Scenes } from '../scene'

const { packs, batches } = CATALOGUE
const { approved, bottle, caution, expired, recalled, suspended, twoProducts, unknownBatch } = packs
const typeName = { type: firstLettersOf(approved.product.tradeName), into: 'cabinet.item.name' }

export const cabinetScenes: Scenes = {
  scanner: { screen: 'Scanner' },
  'scanner-refused': { screen: 'Scanner', refused: true },
  'pack-batch': { screen: 'PackEntry', params: {}, steps: [{ type: recalled.gtin, into: 'scan.entry.barcode' }] },
  'pack-errors': { screen: 'PackEntry', params: {}, steps: ['scan.entry.check'] },
  'pack-by-name': { screen: 'PackEntry', params: {}, steps: ['scan.entry.ways.name', 'scan.entry.check'] },

  'checks-empty': { chapter: 'guest', screen: 'RecentChecks' },
  'check-approved': { chapter: 'guest', screen: 'CheckResult', check: approved },
  'check-recalled': { screen: 'CheckResult', check: recalled },
  'check-suspended': { screen: 'CheckResult', check: suspended },
  'check-not-found': { screen: 'CheckResult', check: unknownBatch },
  'check-correction': { screen: 'CheckResult', check: unknownBatch, steps: ['scan.result.correctBatch'] },
  'check-expired': { screen: 'CheckResult', check: expired },
  'check-letter': { screen: 'CheckResult', check: caution },
  'check-fakes': { screen: 'CheckResult', check: batches.faked },
  'check-letter-recall': { screen: 'CheckResult', check: batches.recalledByLetter },
  'check-similar-batch': { screen: 'CheckResult', check: batches.mistyped },
  'check-unknown-barcode': { screen: 'CheckResult', check: { gtin: UNKNOWN_BARCODE, batch: 'L7070' } },
  'check-no-recall': { screen: 'CheckResult', check: batches.unlisted },
  'check-two-medicines': { screen: 'CheckResult', check: twoProducts },
  'check-loading': { screen: 'CheckResult', check: bottle, network: 'silent' },
  'check-offline': { screen: 'CheckResult', check: packs.combination, network: 'offline' },
  checks: { screen: 'RecentChecks' },

  'cabinet-guest': { chapter: 'guest', screen: 'Cabinet' },
  'cabinet-empty': { chapter: 'newcomer', screen: 'Cabinet' },
  cabinet: { screen: 'Cabinet' },
  'cabinet-none-expired': { screen: 'Cabinet', params: { filter: 'expired' } },
  'cabinet-troubles': { chapter: 'troubles', screen: 'Cabinet' },
  'cabinet-search': { chapter: 'troubles', screen: 'Cabinet', params: { query: recalled.batch } },
  'cabinet-long': { chapter: 'longNames', screen: 'Cabinet', params: { placeId: 'long' } },
  item: { screen: 'ItemEdit', params: { itemId: 'syrup' } },
  'item-errors': { screen: 'ItemEdit', steps: ['common.save'] },
  'item-suggestions': { screen: 'ItemEdit', steps: [typeName] },
  'item-discard': { screen: 'ItemEdit', steps: [typeName, { go: 'Home' }] },
  'item-form': { screen: 'ItemEdit', steps: ['cabinet.item.form'] },
  'item-face': { screen: 'ItemEdit', params: { itemId: 'heart' }, steps: ['face.title'] },
  'item-purposes': { screen: 'ItemEdit', params: { itemId: 'painkiller' }, steps: ['purposes.title'] },
  'item-delete': { screen: 'ItemEdit', params: { itemId: 'syrup' }, steps: ['cabinet.item.delete'] },
  'item-medicine-change': {
    screen: 'ItemEdit',
    params: { itemId: 'heart' },
    steps: ['cabinet.item.unlink', { type: '20 мг', into: 'cabinet.item.strength' }, 'common.save'],
  },
  'item-expired': { chapter: 'troubles', screen: 'Cabinet', params: { filter: 'expired' }, steps: [labelOf(expired)] },
  'item-recalled': { chapter: 'troubles', screen: 'ItemEdit', params: { itemId: 'heart' } },
  'item-long': { chapter: 'longNames', screen: 'ItemEdit', params: { itemId: 'long' } },
  places: { screen: 'Places' },
  'places-add': { screen: 'Places', steps: ['cabinet.places.add'] },
}
