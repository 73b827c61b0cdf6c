import AxeBuilder from '@axe-core/playwright'
import { CONSENT_VERSION } from '@sklyanka/core'
import { users } from '../../server/src/accounts/tables'
import { OPERATOR } from '../../dev/sample-data/operator'
import { TEST_LOGIN } from './support/phone'
import { expect, test } from './support/test'

const MUM = { id: 'mum', name: 'Mum', tint: 'blue' }
const agreeButton = page => page.getByRole('button', { name: 'I agree' })

/** As everyone is who signed in before the app asked. */
async function signInWithoutConsent(phone, backend) {
  await phone.open()
  await phone.call('requestSignInCode', TEST_LOGIN, 'en')
  await phone.call('signInWithCode', TEST_LOGIN, backend.inbox.codeFor(TEST_LOGIN))
  return backend.signIn(TEST_LOGIN)
}

test('no record leaves the phone before consent, which is asked once and loses nothing', async ({
  phone,
  page,
  backend,
}) => {
  const account = await signInWithoutConsent(phone, backend)
  await expect(page.getByText(OPERATOR.OPERATOR_NAME)).toBeVisible()
  await page.getByRole('button', { name: 'Not now' }).click()
  const sent = []
  page.on('request', request => sent.push(request.postData()))
  await phone.call('saveRecord', 'people', MUM)
  await phone.restart()
  expect(await phone.call('syncNow')).toBe(false)
  expect(sent.join()).not.toContain(MUM.name)
  await expect(agreeButton(page)).toBeHidden()

  await page.getByRole('button', { name: /wait for your consent/ }).click()
  await phone.goOffline()
  await agreeButton(page).click()
  await expect(page.getByText('The server cannot be reached')).toBeVisible()
  await phone.goOnline()
  await agreeButton(page).click()
  await expect.poll(async () => (await account.get('/people')).body.items).toMatchObject([MUM])
  expect((await account.get('/me')).body).toMatchObject({ consentVersion: CONSENT_VERSION })

  await page.getByRole('tab', { name: 'More' }).click()
  await page.getByRole('button', { name: /^About/ }).click()
  await expect(page.getByText(OPERATOR.OPERATOR_CONTACT)).toBeVisible()
  await page.getByRole('button', { name: /^Your data/ }).click()
  await expect(page.getByText('You agreed:')).toBeVisible()
  await expect(page.getByText(/^Это образец политики/)).toBeVisible()
})

test('a consent from another phone counts, and is sent again to a server that has lost it', async ({
  phone,
  page,
  backend,
}) => {
  const account = await signInWithoutConsent(phone, backend)
  await page.getByRole('button', { name: 'Not now' }).click()
  await account.put('/me/consent', { version: CONSENT_VERSION })
  await page.getByRole('button', { name: /wait for your consent/ }).click()
  await expect.poll(() => phone.call('syncNow')).toBe(true)
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()

  await backend.db.update(users).set({ consentVersion: null })
  await phone.call('requestSignInCode', TEST_LOGIN, 'en')
  await phone.call('signInWithCode', TEST_LOGIN, backend.inbox.codeFor(TEST_LOGIN))
  await expect.poll(async () => (await account.get('/me')).body.consentVersion).toBe(CONSENT_VERSION)
})

test('a web page deletes the account by its sign-in code, and the phone is cleared', async ({
  phone,
  context,
  backend,
}) => {
  await phone.signIn()
  const web = await context.newPage()
  await web.goto(`${backend.url}/delete-account`)
  await web.getByLabel('The e-mail address or phone number').fill(TEST_LOGIN)
  await web.getByRole('button', { name: 'Get a code' }).click()
  await web.getByLabel('Code from the message').waitFor()
  expect((await new AxeBuilder({ page: web }).analyze()).violations).toEqual([])
  await web.getByLabel('Code from the message').fill(backend.inbox.codeFor(TEST_LOGIN))
  await web.getByRole('button', { name: 'Delete the account for good' }).click()
  await expect(web.getByRole('status')).toContainText('are deleted')

  await phone.call('syncNow')
  await expect.poll(() => phone.call('getUser')).toBeUndefined()
})
