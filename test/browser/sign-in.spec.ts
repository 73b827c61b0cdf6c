import { sessions } from '../../server/src/accounts/tables'
import { TEST_LOGIN } from './support/phone'
import { expect, test } from './support/test'

test('signs in with a code sent by e-mail, after a wrong one', async ({ phone, page, backend }) => {
  await phone.open()
  await phone.go('SignIn')
  await page.getByLabel('E-mail address').fill('not an address')
  await page.getByRole('button', { name: 'Get a code' }).click()
  await expect(page.getByText('Enter an address such as')).toBeVisible()

  await page.getByLabel('E-mail address').fill(' Someone@Example.com ')
  await page.getByRole('button', { name: 'Get a code' }).click()
  await expect(page.getByText('We sent six digits to someone@example.com')).toBeVisible()
  const code = backend.inbox.codeFor('someone@example.com')

  await page.getByLabel('Code', { exact: true }).fill(code === '000000' ? '111111' : '000000')
  await expect(page.getByText('Wrong or expired code')).toBeVisible()
  await page.getByLabel('Code', { exact: true }).fill(`${code.slice(0, 3)} ${code.slice(3)}`)
  await page.getByRole('button', { name: 'I agree' }).click()
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()

  await phone.restart()
  expect(await phone.call('getUser')).toMatchObject({ authId: 'someone@example.com' })
})

test('signs in by phone, with a retry once the server is back and a resent code', async ({ phone, page, backend }) => {
  await phone.setTime('2027-01-07T12:00:00+03:00')
  await phone.open()
  await phone.go('SignIn')
  await page.getByRole('radio', { name: 'Phone' }).click()
  await page.getByLabel('Phone number').fill('8 (900) 000-00-01')
  await phone.goOffline()
  await page.getByRole('button', { name: 'Get a code' }).click()
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached')

  await phone.goOnline()
  await page.getByRole('alert').getByRole('button').click()
  await expect(page.getByText(/New code in/)).toBeVisible()
  await expect(page.getByRole('button', { name: /new code/i })).toHaveCount(0)
  await phone.setTime('2027-01-07T12:05:00+03:00')
  await page.getByRole('button', { name: 'Send a new code' }).click()
  await expect(page.getByText(/New code in/)).toBeVisible()

  await page.getByLabel('Code', { exact: true }).fill(backend.inbox.codeFor('+79000000001'))
  await page.getByRole('button', { name: 'I agree' }).click()
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
})

test('blames no address for an outage, and takes the code again when its reply was lost', async ({
  phone,
  page,
  backend,
}) => {
  const outage = { status: 503, json: { error: { code: 'delivery_failed', message: 'The mail service failed.' } } }
  await page.route('**/auth/code', route => route.fulfill(outage), { times: 1 })
  await page.route('**/auth/verify', route => route.fetch().then(() => route.abort()), { times: 1 })
  const retryAfter = (text: string) => page.getByRole('alert').filter({ hasText: text }).getByRole('button').click()
  await phone.open()
  await phone.go('SignIn')
  await page.getByLabel('E-mail address').fill(TEST_LOGIN)
  await page.getByRole('button', { name: 'Get a code' }).click()
  await retryAfter('The fault is ours')

  await expect(page.getByText('We sent six digits')).toBeVisible()
  await page.getByLabel('Code', { exact: true }).fill(backend.inbox.codeFor(TEST_LOGIN))
  await retryAfter('The server cannot be reached')
  await expect(page.getByRole('button', { name: 'I agree' })).toBeVisible()
})

test('a lapsed login keeps its queue, and warns before another account takes its place', async ({
  phone,
  page,
  backend,
}) => {
  await phone.signIn()
  await phone.call('syncNow')
  await backend.db.delete(sessions)
  await phone.call('saveRecord', 'people', { id: 'mum', name: 'Mum', tint: 'blue' })
  await expect(page.getByLabel('E-mail address')).toHaveValue(TEST_LOGIN)
  await phone.go('Home')
  await page.getByRole('button', { name: /Sign in again to carry on syncing/ }).click()
  await page.getByRole('button', { name: 'Sign in', exact: true }).click()

  await page.getByRole('radio', { name: 'Phone' }).click()
  await page.getByLabel('Phone number').fill('8 900 000-00-01')
  await page.getByRole('button', { name: 'Get a code' }).click()
  await expect(page.getByRole('alertdialog')).toContainText(`belong to ${TEST_LOGIN}`)
  await page.getByRole('button', { name: 'Switch account' }).click()
  await expect(page.getByText('We sent six digits')).toBeVisible()
  await page.getByLabel('Code', { exact: true }).fill(backend.inbox.codeFor('+79000000001'))
  await page.getByRole('button', { name: 'I agree' }).click()
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
  expect(await phone.call('getRecords', 'people')).toEqual([])

  await phone.call('endLogin')
  await phone.signIn()
  await phone.call('syncNow')
  expect((await (await backend.signIn(TEST_LOGIN)).get('/people')).body.items).toMatchObject([{ name: 'Mum' }])
})
