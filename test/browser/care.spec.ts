import { findPostgresBinaries } from '../../dev/postgres'
import { sampleItem, sampleSchedule } from '../support/schedule-samples'
import { doseCard, inJanuary, pressButton } from './support/doses'
import { armedNotifications, notificationsOn, waitForReminder } from './support/notifications'
import { createPhone } from './support/phone'
import { expect, test as base } from './support/test'
import { startTwoServers } from './support/two-servers'

const DAUGHTER = 'daughter@example.com'

const test = base.extend<{ installation: Awaited<ReturnType<typeof startTwoServers>> }>({
  installation: [
    async ({ camera }, provide) => {
      camera.clear()
      const installation = await startTwoServers()
      await provide(installation)
      await installation.stop()
    },
    { timeout: 180_000 },
  ],
})

test.skip(!findPostgresBinaries() && !process.env.CI, 'Two server processes need PostgreSQL, which is not installed')

test('a daughter looks after her mother from afar', async ({ installation, browser, page, camera }) => {
  test.slow()
  const { servers, fronts, inbox, clock, database } = installation
  const mothersBrowser = await browser.newContext()
  const daughter = createPhone(page, fronts[0])
  const mother = createPhone(await mothersBrowser.newPage(), fronts[1])
  const messages = () => inbox.messages.filter(({ code }) => !code)
  async function setTime(time: string) {
    for (const phone of [daughter, mother]) await phone.setTime(inJanuary(`07 ${time}`))
  }

  await setTime('07:00')
  for (const [phone, address] of [
    [daughter, DAUGHTER],
    [mother, 'mother@example.com'],
  ] as const) {
    await phone.open()
    await phone.call('requestSignInCode', address, 'en')
    await phone.call('signInWithCode', address, inbox.codeFor(address))
    await phone.call('giveConsent')
  }
  await daughter.call('saveRecord', 'cabinet', sampleItem({ id: 'own', customName: 'Privatin' }))

  await test.step('she sets up a household and invites her', async () => {
    await daughter.go('Sharing')
    await pressButton(daughter, /^Separate household/)
    await page.getByLabel('Household name').fill('At Mum’s')
    await page.getByLabel('Who takes the medicines').fill('Mum')
    await pressButton(daughter, 'Create')
    await expect(page.getByText('You are the owner')).toBeVisible()
    const [{ id: personId }] = await daughter.call('getRecords', 'people')
    await daughter.call('saveRecord', 'cabinet', sampleItem())
    await daughter.call('saveRecord', 'schedules', sampleSchedule({ personId, times: ['08:00', '14:00'] }))

    await pressButton(daughter, 'Invite')
    await expect(page.getByText('What they will see')).toBeVisible()
    await page.getByLabel('Your name').fill('Anna')
    await page.getByRole('radio', { name: /^Mum/ }).click()
    await pressButton(daughter, 'Get a code')
    await camera.show(await page.getByRole('img', { name: /QR code/ }).screenshot({ scale: 'css' }))

    await mothersBrowser.grantPermissions(['camera'])
    await mother.go('JoinHousehold')
    await pressButton(mother, 'Scan the QR code')
    await expect(mother.page.getByText('Anna')).toBeVisible()
    await pressButton(mother, 'Agree and join')
    await expect(page.getByText('Mum has joined')).toBeVisible()
    await expect(doseCard(mother, 'Testolin, today at 08:00')).toBeVisible()
  })

  await test.step('she asks to be told, and the mother sees that', async () => {
    await pressButton(daughter, 'Continue')
    await pressButton(daughter, /^Mum\s*Off/)
    await pressButton(daughter, 'Turn on')
    await expect(page.getByText(/After 30\smin/)).toBeVisible()
    await mother.go('Home')
    await expect(mother.page.getByText('Looking after you: Anna')).toBeVisible()
  })

  await test.step("the mother's phone has none of the daughter's own records", async () => {
    const names = await mother.page.evaluate(async () =>
      (await globalThis.sklyanka.currentAccount()).households.flatMap(household =>
        household.getRecords('cabinet').map(item => item.customName),
      ),
    )
    expect(names).toEqual(['Testolin'])
  })

  await test.step("her Taken shows on the daughter's open screen, through the other process", async () => {
    await daughter.go('Today')
    await waitForReminder(mother, inJanuary('07 08:00'))
    await daughter.setTime(inJanuary('07 08:01'))
    await daughter.call('syncNow')
    await expect.poll(() => armedNotifications(page)).toEqual([])
    // With her timers stopped, no routine sync can bring it.
    await page.clock.pauseAt(new Date(inJanuary('07 08:10')))
    await daughter.call('syncNow')
    await notificationsOn(mother.page).getByRole('button', { name: 'Taken', exact: true }).click()
    await expect(doseCard(daughter, 'Testolin, today at 08:00')).toContainText('Marked by Mum')
    await page.clock.resume()
  })

  await test.step('the next dose goes unanswered while one process is killed', async () => {
    await setTime('14:10')
    await servers[0].stop('SIGKILL')
    expect(messages()).toEqual([])
    await setTime('14:31')
    await expect.poll(messages, { timeout: 60_000 }).not.toEqual([])
    await daughter.go('Home')
    await expect(page.getByText('Mum: the dose at 14:00 is not confirmed')).toBeVisible()

    // A write has the server judge the household once more.
    await setTime('15:30')
    await mother.call('saveRecord', 'cabinet', sampleItem({ id: 'spare' }))
    expect(await mother.call('syncNow')).toBe(true)
    const due = () =>
      database.query(`select from households where judge_at < $1::timestamptz + '1 hour'`, [clock.now()])
    await expect.poll(async () => (await due()).rowCount, { timeout: 60_000 }).toBe(0)
    expect(messages()).toMatchObject([{ channel: 'email', to: DAUGHTER, subject: 'A dose is not confirmed' }])
    expect(messages()[0].text).toContain('Mum: the dose at 14:00 is not confirmed.')
    expect(messages()[0].text).not.toContain('Testolin')
  })
  await mothersBrowser.close()
})
