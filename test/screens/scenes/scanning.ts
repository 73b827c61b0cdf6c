import { SPARE_BATCH } from '../../../dev/sample-data/packs'
import { CATALOGUE } from '../catalogue'
import type { Scenes } from '../scene'

const { approved, expired, recalled, twoProducts } = CATALOGUE.packs
const adding = { screen: 'Scanner', params: { intent: 'add' } }
const atHome = { ...recalled, batch: SPARE_BATCH }
const samePack = ['scan.same.same', 'scan.sheet.save']
const packs = ['heart', 'syrup'].map(itemId => ({ itemId, wasAtHome: itemId === 'syrup' }))

export const scanningScenes: Scenes = {
  'scan-consent': { screen: 'Scanner', flap: approved, firstFlap: true },
  'scan-typing': { screen: 'Scanner', flap: recalled, firstFlap: true, steps: ['scan.consent.refuse'] },
  'scan-read': { ...adding, flap: { ...approved, batch: '010325' } },
  'scan-recalled': { screen: 'Scanner', flap: { ...recalled, expiry: expired.expiry } },
  'scan-near-batch': { ...adding, flap: CATALOGUE.batches.misread, steps: ['scan.sheet.save'] },
  'scan-unread': { ...adding, flap: { ...twoProducts, batch: 'Д110010424' } },
  'scan-aiming': { ...adding, flap: approved, network: 'failing', steps: ['scan.print.aim'] },
  'scan-offline': { ...adding, flap: twoProducts, network: 'offline', steps: ['scan.sheet.save'] },
  'scan-same-pack': { ...adding, flap: atHome },
  'scan-saved': { ...adding, flap: atHome, steps: samePack },
  'scan-summary': { chapter: 'troubles', screen: 'ScanSummary', params: { packs } },
}
