import { readFileSync } from 'node:fs'
import { freePort } from '../../../dev/postgres'
import { startSmsGateway } from '../../../test/support/loopback'
import { UnconfirmedError } from './courier'
import { createSmsCourier } from './sms-gateway'

const sms = { to: '+79161234567', text: 'Код 123456 & $& {to}' }
const failureOf = (url: string, options = {}) =>
  createSmsCourier({ url, timeoutMs: 60_000, ...options })
    .send(sms)
    .catch(error => error)
const answering = (body: unknown) => response =>
  response.end(typeof body === 'string' ? body : JSON.stringify(body, null, 2))

it("posts JSON, with the address's login as Basic authorization", async () => {
  const { host, requests } = await startSmsGateway()
  expect(await failureOf(`http://shop:p%40ss@${host}/send`)).toBeUndefined()
  expect(requests).toMatchObject([{ body: JSON.stringify(sms), authorization: `Basic ${btoa('shop:p@ss')}` }])
})

const smsRuReply = ofNumber => ({ status: 'OK', status_code: 100, sms: { 79161234567: ofNumber }, balance: 4122.56 })

it.each([
  {
    name: 'SMS.ru',
    query: { to: '79161234567', msg: sms.text, json: '1' },
    sent: smsRuReply({ status: 'OK', status_code: 100, sms_id: '000000-10000000' }),
    refusals: [
      [{ status: 'ERROR', status_code: 200, status_text: 'Неправильный api_id' }, '200'],
      [smsRuReply({ status: 'ERROR', status_code: 207 }), '207'],
    ],
  },
  {
    name: 'SMSC',
    query: { phones: sms.to, mes: sms.text, charset: 'utf-8', fmt: '3' },
    sent: { id: 12, cnt: 1 },
    refusals: [[{ error: 'no money', error_code: 3 }, '3']],
  },
  {
    name: 'SMS Aero',
    query: { number: '79161234567', text: sms.text },
    sent: { success: true, data: { id: 12, status: 0, extendStatus: 'queue' }, message: null },
    refusals: [[{ success: false, data: null, message: 'Not enough money' }, undefined]],
  },
])(
  'speaks to $name by its documented address, and hears an error in a 200',
  async ({ name, query, sent, refusals }) => {
    const gateway = await startSmsGateway(answering(sent))
    const row = readFileSync('docs/server.md', 'utf8').split(`| ${name} | \``)[1]
    const url = `${gateway.url}/${/^https:\/\/[^/]+\/([^`]+)/.exec(row)[1]}`
    expect(await failureOf(url)).toBeUndefined()
    expect(gateway.requests[0].method).toBe('GET')
    expect(Object.fromEntries(gateway.requests[0].url.searchParams)).toMatchObject(query)

    for (const [body, code] of refusals) {
      gateway.answer = answering(body)
      expect(await failureOf(url)).toMatchObject({ responseCode: 200, code })
    }
  },
)

it.each([
  ['201', true],
  ['100\n207\nbalance=1', true],
  ['ERROR = 2 (authorise error)', true],
  ['<result><error>no money</error></result>', true],
  ['{"errors": [{"code": 5}]}', true],
  ['100\n202701-1000001\nbalance=250', false],
  ['OK - 1 SMS, ID - 404', false],
  ['{"error": null, "errors": [], "errorCode": 0}', false],
])('takes the body %j for an error: %s', async (body, isError) => {
  expect((await failureOf((await startSmsGateway(answering(body))).url)) instanceof Error).toBe(isError)
})

it("goes by the operator's own mark of success, where there is one", async () => {
  const gateway = await startSmsGateway(answering('200'))
  expect(await failureOf(gateway.url, { success: /^200$/ })).toBeUndefined()
  expect(await failureOf(gateway.url, { success: /accepted/ })).toBeInstanceOf(Error)
})

it.each([
  ['says nothing', () => {}, { timeoutMs: 100 }],
  ['hangs up', response => response.destroy(), {}],
  ['answers 504', response => response.writeHead(504).end(), {}],
])('leaves the message unconfirmed if the gateway %s', async (_, answer, options) => {
  expect(await failureOf((await startSmsGateway(answer)).url, options)).toBeInstanceOf(UnconfirmedError)
})

it('knows that a gateway which is down has sent nothing', async () => {
  expect(await failureOf(`http://127.0.0.1:${await freePort()}`)).toMatchObject({ cause: { code: 'ECONNREFUSED' } })
})
