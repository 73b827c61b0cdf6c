import { sql } from 'drizzle-orm'
import { startInbox } from '../../../dev/inbox'
import { outcomeOf } from '../../../test/support/http-client'
import { startTestServer } from '../../../test/support/server'

let inbox
let server

beforeAll(async () => {
  inbox = await startInbox()
  server = await startTestServer({ SMS_GATEWAY_URL: inbox.smsGatewayUrl })
})
afterAll(() => Promise.all([server.stop(), inbox.close()]))

async function submit(fields, language = 'en') {
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded', 'Accept-Language': language }
  const { status, bytes } = await server.guest.post('/delete-account', `${new URLSearchParams(fields)}`, { headers })
  return `${status} ${bytes}`
}

it('deletes an account only by the code sent to its own address', async () => {
  const [address, strangers] = ['8 916 123-45-67', '+79160000000']
  const phone = await server.signIn('+79161234567')
  await submit({ address: strangers })
  expect(await submit({ address, code: inbox.codeFor(strangers) })).toMatch(/^400 .*The code is wrong/s)
  expect(await submit({ address })).toContain('We sent a sign-in code to +79161234567')
  expect(outcomeOf(await phone.get('/me'))).toBe('ok')

  expect(await submit({ address, code: inbox.codeFor(address) })).toMatch(/^200 .*its data are deleted/s)
  expect(outcomeOf(await phone.get('/me'))).toBe('401 account_deleted')
  expect(await submit({ address: strangers, code: inbox.codeFor(strangers) })).toContain('There is no account')
})

it('takes the same code again after the deletion has failed', async () => {
  const address = '+79167654321'
  await server.signIn(address)
  const requestIdIn = page => /name="requestId" value="(.+)"/.exec(page)[1]
  const confirm = page => submit({ address, code: inbox.codeFor(address), requestId: requestIdIn(page) })

  await server.db.execute(sql`alter table deleted_accounts add constraint broken check (false) not valid`)
  const failed = await confirm(await submit({ address }))
  await server.db.execute(sql`alter table deleted_accounts drop constraint broken`)
  expect(failed).toContain('nothing was deleted')
  expect(await confirm(failed)).toContain('its data are deleted')
})

it('shows what was typed as text, beside its error', async () => {
  const page = await submit({ address: '"><b>Анна' }, 'de')
  expect(page).toMatch(/^400 .*value="&quot;&gt;&lt;b&gt;Анна".*Введите адрес почты/s)
})
