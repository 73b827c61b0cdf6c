import { randomUUID } from 'node:crypto'
import { MAX_QUANTITY, type Order, type RequestedLine } from '@sklyanka/core'
import { range } from 'es-toolkit'
import { photoForm, smallJpeg } from '../support/pictures'
import { doseTakenAt, minutesLater, SAMPLE_RECORDS } from '../support/record-samples'
import { sampleItem } from '../support/schedule-samples'
import { type Server, signInWithRecords } from './cast'
import type { OrderBook } from './counter'
import type { Call, Network } from './network'

const BATCH_SIZE = 20

type Pulled = { id: string; status?: string; source?: string; batch?: string }

/** A phone that writes all the time, and remembers what the server acknowledged. */
export async function enrolCustomer(server: Server, network: Network, book: OrderBook, onSale: RequestedLine[]) {
  const { findings, random } = network
  const phone = await signInWithRecords(server)
  const pack = sampleItem({ counted: MAX_QUANTITY, countedAt: minutesLater(0.5) })
  await phone.put('/cabinet', { items: [pack] })
  const jpeg = await smallJpeg()

  let { accessToken, refreshToken } = phone
  const send = (call: Call, ...fairRefusals: string[]) => network.insist(accessToken, call, ...fairRefusals)
  const write = (call: Call) => send(call).then(() => findings.count('acknowledged writes'))

  const doses = new Map<string, string>([[SAMPLE_RECORDS.doses.id, 'taken']])
  const batches: { ids: string[]; isAcknowledged: boolean }[] = []
  const photoPaths: string[] = []
  const orders: Order[] = []
  const mirrorOf = (kind: string) => ({ kind, cursor: '0', records: new Map<string, Pulled>() })
  const mirrors = { doses: mirrorOf('doses'), cabinet: mirrorOf('cabinet'), purchases: mirrorOf('purchases') }

  async function takeDose() {
    const dose = doseTakenAt(doses.size, { amount: 1 })
    const undone = { ...dose, status: 'pending', updatedAt: minutesLater(doses.size + 1) }
    for (const version of random.chance(0.2) ? [dose, undone] : [dose]) {
      await write(client => client.put('/doses', { items: [version] }))
      doses.set(dose.id, version.status)
    }
  }

  /** It is not repeated, since a repeat would hide a batch that was half stored. */
  async function sendBatchOnce() {
    const items = range(BATCH_SIZE).map(() => ({ ...SAMPLE_RECORDS.purchases, id: randomUUID() }))
    const isAcknowledged = !!(await network.tryOnce(accessToken, client => client.put('/purchases', { items })))
    batches.push({ ids: items.map(({ id }) => id), isAcknowledged })
    if (isAcknowledged) findings.count('acknowledged writes')
  }

  async function photograph() {
    const prescription = { ...SAMPLE_RECORDS.prescriptions, id: randomUUID() }
    await write(client => client.put('/prescriptions', { items: [prescription] }))
    await write(client => client.post(`/prescriptions/${prescription.id}/photos`, photoForm('photo', jpeg)))
    photoPaths.push(`/prescriptions/${prescription.id}/photos/photo`)
    findings.count('photos')
  }

  async function reserve() {
    const lines = (random.chance(0.3) ? onSale : [random.pick(onSale)]).map(line => ({
      ...line,
      qty: random.between(1, 2),
    }))
    const basket = { id: randomUUID(), lines }
    const place = () => send(client => client.post('/orders', basket), '409 quote_changed')
    // An impatient second tap, which may reach the other server.
    const replies = await Promise.all(random.chance(0.3) ? [place(), place()] : [place()])
    const placed: Order[] = replies.find(({ status }) => status === 200)?.body.items ?? []
    if (placed.length === 0) return findings.count('baskets refused for stock')

    findings.requireSame('Orders of a basket', placed.length, lines.length)
    findings.count('acknowledged writes')
    findings.count('orders', placed.length)
    for (const order of placed) book.set(order.id, order)
    orders.push(...placed)
    if (random.chance(0.2)) await cancel(random.pick(placed))
  }

  async function cancel(order: Order) {
    if ((await send(client => client.delete(`/orders/${order.id}`), '409 wrong_step')).status !== 200) return
    order.state = 'cancelled'
    findings.count('acknowledged writes')
  }

  async function pull() {
    for (const mirror of Object.values(mirrors))
      for (let more = true; more;) {
        const { body } = await send(client => client.get(`/${mirror.kind}?since=${mirror.cursor}`))
        for (const record of body.items) mirror.records.set(record.id, record)
        mirror.cursor = body.cursor
        more = body.more
      }
  }

  async function renewLogin() {
    ;({ accessToken, refreshToken } = (await send(client => client.post('/auth/refresh', { refreshToken }))).body)
  }

  /** It judges what the pulls brought, so a write that a cursor skipped counts as lost too. */
  async function audit() {
    await pull()
    const statuses = new Map([...mirrors.doses.records].map(([id, { status }]) => [id, status]))
    findings.requireSameEntries('Dose', statuses, doses)

    const takenSinceCount = [...doses.values()].slice(1).filter(status => status === 'taken').length
    const [stored] = (await send(client => client.put('/cabinet', { items: [sampleItem()] }))).body.items
    findings.requireSame('Remaining stock', stored.remaining, pack.counted - takenSinceCount)

    for (const { ids, isAcknowledged } of batches) {
      const kept = ids.filter(id => mirrors.purchases.records.has(id)).length
      findings.require(
        kept === BATCH_SIZE || (kept === 0 && !isAcknowledged),
        `A batch kept ${kept} of ${BATCH_SIZE} records`,
      )
    }
    for (const path of photoPaths)
      findings.requireSame(path, (await send(client => client.get(path), '404 not_found')).status, 200)

    const bought = [...mirrors.cabinet.records.values()].filter(item => item.source === 'order').map(item => item.batch)
    const collected = orders.filter(order => order.state === 'collected').map(order => order.id)
    findings.requireSame('Collected packs', bought.sort(), collected.sort())
  }

  const habits = [takeDose, takeDose, takeDose, reserve, reserve, reserve, sendBatchOnce, photograph, pull, renewLogin]
  return { act: () => random.pick(habits)(), audit }
}
