import assert from 'node:assert/strict'
import { setImmediate as settle } from 'node:timers/promises'
import { type Dose, intakesOf, isListed, type Role, toInstant } from '@sklyanka/core'
import { range } from 'es-toolkit'
import { seededRandom } from '../../dev/sample-data/random'
import type { SyncRequest } from '../../src/shared/records/engine'
import type { Backend } from '../contract/backends'
import { joinHousehold } from '../support/households'
import { sampleItem, sampleSchedule } from '../support/schedule-samples'
import { comparable, expectedFailure, readServer, type Tally } from './history'
import { createNetwork } from './network'
import { createSimulatedPhone } from './phone'

const STEPS = 150
const COUNTED = 1000

/**
 * Accounts join one household, change roles, leave, are removed and are deleted, while their phones give doses over
 * a faulty network. What counts is only what reached the server while its sender could write.
 */
export async function runMembersHistory(seed: number, backend: Backend, tally: Tally) {
  const random = seededRandom(seed)
  const note = (event: string) => void (tally[event] = (tally[event] ?? 0) + 1)
  const giversOf = new Map<string, Set<string>>()
  const erasedIds = new Set<string>()
  const unexpected: unknown[] = []

  async function newAccount() {
    const client = await backend.signIn()
    async function handle({ method, url, body }: SyncRequest) {
      const path = `${url}?household=${householdId}`
      const reply = await (method === 'GET' ? client.get(path) : client.post(path, body))
      const sent: Dose[] = body?.changes?.doses ?? []
      assert.equal(reply.status === 200, !!account.role)
      if (sent.length > 0) note(`write of ${account.role ?? 'a former member'}`)
      if (!canEdit(account)) assert.equal(reply.body.answers, undefined)
      else for (const { id } of sent) giversOf.set(id, new Set(giversOf.get(id)).add(client.user.id))
      return reply
    }
    const network = createNetwork({ handle }, Date.now, random, note)
    const phone = createSimulatedPhone(Date.now, network.transport, note)
    const account = {
      client,
      handle,
      network,
      phone,
      role: undefined as Role | undefined,
      personIds: [] as string[],
      isDeleted: false,
    }
    return account
  }
  type Account = Awaited<ReturnType<typeof newAccount>>

  const accounts: Account[] = await Promise.all(range(4).map(newAccount))
  const canEdit = ({ role }: Account) => role === 'owner' || role === 'editor'
  const owner = () => accounts.find(({ role }) => role === 'owner')!
  const householdId = (await accounts[0].client.post('/households', {})).body.id
  const pathOf = ({ client }: Account) => `/households/${householdId}/members/${client.user.id}`
  const put = (kind: string, item: object) => owner().client.put(`/${kind}?household=${householdId}`, { items: [item] })
  Object.assign(accounts[0], { role: 'owner', personIds: [''] })
  await put('cabinet', sampleItem({ counted: COUNTED }))
  await put('schedules', sampleSchedule())

  const sync = ({ phone }: Account) =>
    phone
      .app()
      .sync()
      .catch(expectedFailure)
      .catch(error => unexpected.push(error))

  async function carryTraffic({ network }: Account, steps: number) {
    await settle()
    for (let left = steps; left > 0 && !network.isIdle(); left--) await network.step().then(() => settle())
  }

  async function giveDose({ phone }: Account, round: number) {
    const { household } = phone.app()
    const { id: scheduleId, personId } = random.pick(household.getRecords('schedules')) ?? {}
    const [id, now] = [`${scheduleId} ${round}`, toInstant(Date.now())]
    if (!scheduleId || !household.canEdit || household.getRecord('doses', id)) return
    const dose = { id, scheduleId, personId, itemId: 'pack', amount: 1, status: 'taken', dueAt: now, actedAt: now }
    await household.saveRecord('doses', dose).catch(expectedFailure)
  }

  async function join(account: Account) {
    const role = random.chance(0.8) ? 'editor' : 'viewer'
    const { personId } = await joinHousehold(owner().client, householdId, account.client, { role })
    Object.assign(account, { role, personIds: [...account.personIds, personId] })
    await put('schedules', sampleSchedule({ id: `plan-${random.between(0, 1e9)}`, personId }))
    note('joining')
  }

  async function deleteAccount(account: Account) {
    const { records } = await readServer(owner())
    for (const record of [...records.schedules, ...records.doses].filter(isListed))
      if (account.personIds.includes(record.personId ?? '')) erasedIds.add(record.id)
    for (const personId of account.personIds) erasedIds.add(personId)
    note(`deletion of ${account.role ?? 'a former member'}`)
    await account.client.delete('/me')
    Object.assign(account, { role: undefined, isDeleted: true })
    for (const editor of accounts.filter(canEdit))
      editor.role = (await editor.client.get('/households')).body.items[1].role
    assert.equal(accounts.filter(({ role }) => role === 'owner').length, 1)
    accounts.push(await newAccount())
  }

  async function changeMembership(account: Account) {
    const [former, roll] = [owner(), random.fraction()]
    if (roll < 0.3 && accounts.some(other => other !== account && canEdit(other))) return deleteAccount(account)
    if (account === former) return
    const role = roll < 0.65 ? random.pick<Role>(['owner', 'editor', 'viewer']) : undefined
    const remover = random.pick([account, former])
    await (role ? former.client.put(pathOf(account), { role }) : remover.client.delete(pathOf(account)))
    if (role === 'owner') former.role = 'editor'
    account.role = role
    if (!role) note(remover === account ? 'leaving' : 'removal')
  }

  for (const step of range(STEPS)) {
    const account = random.pick(accounts.filter(({ isDeleted }) => !isDeleted))
    const roll = random.fraction()
    if (!account.role && roll < 0.4) await join(account)
    else if (!account.role && account.personIds.length > 0 && roll < 0.5) await deleteAccount(account)
    else if (roll < 0.12) await changeMembership(account)
    else if (roll < 0.15) account.phone.kill()
    else await giveDose(account, Math.floor(step / 20))
    void sync(account)
    await carryTraffic(account, random.pick([0, 1, 2, 10]))
  }

  for (const account of accounts) {
    account.network.calmDown()
    await carryTraffic(account, Infinity)
    await sync(account)
  }
  for (const account of accounts) await sync(account)
  assert.deepEqual(unexpected, [])

  const { records, stock } = await readServer(owner())
  assert.equal(stock.get('pack'), COUNTED - giversOf.size)
  assert.deepEqual(records.doses.map(({ id }) => id).sort(), [...giversOf.keys()].sort())
  for (const record of Object.values(records).flat()) assert.equal(isListed(record), !erasedIds.has(record.id))
  const deletedIds = accounts.flatMap(({ isDeleted, client }) => (isDeleted ? client.user.id : []))
  for (const dose of records.doses.filter(isListed)) {
    const givers = [...giversOf.get(dose.id)!].filter(id => !deletedIds.includes(id))
    assert.deepEqual(
      intakesOf(dose)
        .map(({ by }) => by)
        .sort(),
      givers.sort(),
    )
    if (givers.length > 1) note('dose given twice')
  }
  for (const { phone } of accounts.filter(({ role }) => role)) {
    const { household } = phone.app()
    assert.deepEqual(comparable(await household.readAllRecords()), comparable(records))
    assert.equal(household.getStock().get('pack'), stock.get('pack'))
  }
}
