import { range } from 'es-toolkit'
import { outcomeOf } from '../../../test/support/http-client'
import { startSmsGateway } from '../../../test/support/loopback'
import { startTestServer } from '../../../test/support/server'

const PHONE = '+79161234567'

async function start(settings = {}) {
  const gateway = await startSmsGateway()
  const server = await startTestServer({ SMS_GATEWAY_URL: gateway.url, ...settings })
  onTestFinished(server.stop)
  return {
    gateway,
    server,
    ask: (address = PHONE) => server.guest.post('/auth/code', { address }),
    verify: async code => outcomeOf(await server.guest.post('/auth/verify', { address: PHONE, code })),
  }
}

it('sends only to Russian numbers by default, and no more than the daily total', async () => {
  const { gateway, ask } = await start({ SMS_PER_DAY: '2' })
  for (const abroad of ['+77011234567', '+375291234567', '+447911123456', '+12025550123'])
    expect(outcomeOf(await ask(abroad))).toBe('400 country_not_served')
  const replies = await Promise.all(range(3).map(index => ask(`+7916000000${index}`)))
  expect(replies.map(outcomeOf).sort()).toEqual(['429 sms_limit_reached', 'ok', 'ok'])
  expect(gateway.requests).toHaveLength(2)
})

it("logs an error in the gateway's 200, which costs no limit and leaves the earlier code working", async () => {
  const { gateway, server, ask, verify } = await start({ SMS_PER_DAY: '2', SMS_COUNTRIES: 'ru, kz' })
  await ask()
  const delivered = gateway.lastCode()
  gateway.answer = response => response.end(JSON.stringify({ error: `no money for ${PHONE}`, error_code: 3 }))
  for (let attempt = 0; attempt < 7; attempt++) expect(outcomeOf(await ask())).toBe('503 delivery_failed')

  const logged = server.logLines.map(line => JSON.parse(line)).filter(({ level }) => level === 50)
  expect(logged).toMatchObject(Array(7).fill({ channel: 'phone', outcome: 'failed', err: { code: '3' } }))
  expect(`${server.logLines}`).not.toContain(PHONE)
  expect(await verify(delivered)).toBe('ok')
  gateway.answer = response => response.end()
  expect(outcomeOf(await ask('+77011234567'))).toBe('ok')
})

it('takes a code that arrives before the gateway answers', async () => {
  const { gateway, ask, verify } = await start({ DELIVERY_TIMEOUT_SECONDS: '120' })
  let outcome
  gateway.answer = async response => response.end(void (outcome = await verify(gateway.lastCode())))
  await ask()
  expect(outcome).toBe('ok')
})

it('keeps and counts the codes that the gateway sent without answering in time', async () => {
  const { gateway, ask, verify } = await start({ DELIVERY_TIMEOUT_SECONDS: '2' })
  gateway.answer = () => {}
  const replies = await Promise.all(range(5).map(() => ask()))
  expect(replies.map(({ body }) => body)).toEqual(Array(5).fill({ expiresIn: 600, unconfirmed: true }))
  expect(outcomeOf(await ask())).toBe('429 too_many_requests')
  expect(await verify(gateway.lastCode())).toBe('ok')
})
