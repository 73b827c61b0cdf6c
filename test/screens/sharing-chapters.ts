import { doseIdOf, medicineOfProduct } from '@sklyanka/core'
import { eq } from 'drizzle-orm'
import { sampleDay } from '../../dev/sample-data/packs'
import { invitations } from '../../server/src/invitations/tables'
import { keyedHash } from '../../server/src/keyed-hash'
import type { Backend } from '../browser/support/backend'
import { SECOND_LOGIN, showHousehold } from '../browser/support/family'
import { type Phone, TEST_LOGIN } from '../browser/support/phone'
import { joinHousehold } from '../support/households'
import { sampleItem, sampleSchedule } from '../support/schedule-samples'
import { CATALOGUE } from './catalogue'
import { INVITATION_CODE } from './scenes/sharing'

/** The sample household's mother gets a login and joins it. Then the tester joins hers. */
export function sharingOpenings(phone: Phone, backend: Backend) {
  const signInBoth = () => Promise.all([TEST_LOGIN, SECOND_LOGIN].map(address => backend.signIn(address)))
  return {
    async shared() {
      const [anna, mother] = await signInBoth()
      await anna.put('/me', { displayName: 'Анна' })
      await mother.put('/me', { displayName: 'Валентина Петровна' })
      const { id } = await joinHousehold(anna, anna.user.id, mother, { personId: 'mother' })
      await anna.put(`/households/${id}/alerts`, { personId: 'mother', delayMinutes: 30 })
      await mother.put(`/households/${id}/alerts`, { personId: '', delayMinutes: 60 })

      const plan = { id: 'drops', itemId: 'painkiller', personId: 'mother', times: ['11:00', '12:00'] }
      await anna.put('/schedules', { items: [sampleSchedule({ ...plan, startDate: sampleDay(0) })] })
      const dose = {
        ...plan,
        id: doseIdOf(plan.id, sampleDay(0), '11:00'),
        scheduleId: plan.id,
        name: CATALOGUE.packs.approved.product.tradeName,
      }
      const items = [{ ...dose, dueAt: `${sampleDay(0)}T11:00:00+03:00`, status: 'taken', amount: 1 }]
      for (const client of [anna, mother]) await client.put(`/doses?household=${id}`, { items })

      await mother.post(`/households/${mother.user.id}/invitations`, { role: 'editor' })
      const codeHash = keyedHash(backend.context.secret, 'invitation', INVITATION_CODE)
      await backend.db.update(invitations).set({ codeHash }).where(eq(invitations.householdId, mother.user.id))
      await phone.call('syncNow')
    },

    async member() {
      const [anna, mother] = await signInBoth()
      const { product, batch, expiry } = CATALOGUE.packs.approved
      const pack = sampleItem({ customName: undefined, ...medicineOfProduct(product), batch, expiry })
      await mother.put('/cabinet', { items: [pack] })
      await mother.put('/schedules', {
        items: [sampleSchedule({ times: ['08:00', '13:00'], startDate: sampleDay(0) })],
      })
      await anna.post('/invitations/accept', { code: INVITATION_CODE })
      await showHousehold(phone, mother.user.id)
    },

    async viewer() {
      const [anna, mother] = await signInBoth()
      await mother.put(`/households/${mother.user.id}/members/${anna.user.id}`, { role: 'viewer' })
      await phone.call('syncNow')
    },
  }
}
