import { batchCodeOf } from '../../dev/barcodes'
import { SAMPLE_PACKS, sampleDay } from '../../dev/sample-data/packs'
import { loadReference } from '../support/reference-samples'
import { doseCard, pressButton } from './support/doses'
import { notificationsOn, waitForReminder } from './support/notifications'
import { screenOf } from './support/packs'
import { openPharmacies, pickupCodeOn } from './support/pharmacies'
import { TEST_LOGIN } from './support/phone'
import { pickFiles, pictureOf } from './support/photos'
import { expect, test } from './support/test'

const { approved } = SAMPLE_PACKS
const DAY = sampleDay(1)

test.use({ databaseKind: 'embedded' })

test('a new user reaches every part of the app by taps and typing alone', async ({ phone, page, backend, camera }) => {
  const { banner, button, field, text } = screenOf(page)
  const openTab = (name: string) => page.getByRole('tab', { name }).click()
  await phone.setTime(`${DAY}T07:00:00+03:00`)
  const chain = await openPharmacies(backend)
  await loadReference(backend, [approved.product], [approved.product])
  await camera.show(batchCodeOf(approved))

  await test.step('as a guest, check a pack and read about it', async () => {
    await page.goto(backend.appUrl)
    await pressButton(phone, 'Skip')
    await button(/^Scan/).click()
    await expect(banner('Approved')).toBeVisible()
    await button('Open reference').click()
    await expect(page.getByRole('tabpanel')).toContainText('Велоран показан')
  })

  await test.step('sign in, which leads to Home', async () => {
    await phone.restart()
    await openTab('More')
    await button(/^Sign in/).click()
    await field('E-mail address').fill(TEST_LOGIN)
    await button('Get a code').click()
    await expect(text('We sent six digits')).toBeVisible()
    await field('Code').fill(backend.inbox.codeFor(TEST_LOGIN))
    await button('I agree').click()
    await button(/^Cabinet Stock/).click()
    await expect(text('Your cabinet is empty — scan a pack to start')).toBeVisible()
  })

  await test.step('keep the pack, schedule it and answer its reminder', async () => {
    await button('Scan a pack').click()
    for (const name of ['Confirm and save', 'Done (1)', 'Done']) await button(name).click()
    await button(/Велоран.*20\stablets/).click()
    await button('Create schedule').click()
    await field('Dose').fill('2')
    await expect(text('Consult your doctor')).toBeVisible()
    await button('Save').click()
    await button(/^Show names/).click()
    await waitForReminder(phone, `${DAY}T08:00:00+03:00`)
    await notificationsOn(page).getByRole('button', { name: 'Taken' }).click()
    await expect(doseCard(phone, 'Велоран 200 мг, today')).toContainText('Taken at')
    await phone.go('Cabinet')
    await expect(button(/Велоран.*18\stablets/)).toBeVisible()
  })

  await test.step('store a prescription', async () => {
    await openTab('Home')
    await button(/^Prescriptions/).click()
    await pickFiles(button('Choose from gallery'), [pictureOf('red')])
    await field('Title').fill('For a cough')
    await button('Save').click()
    await expect(button(/For a cough/)).toBeVisible()
  })

  await test.step('reserve another pack, collect it and find it in the cabinet', async () => {
    await phone.restart()
    await page.getByRole('searchbox', { name: 'Find a medicine' }).fill('велоран')
    await button('Find in pharmacies').click()
    await button('Moscow').click()
    await button(/^Велоран.*Ясеньфарм/).click()
    await button('Add to cart').click()
    await button(/Confirm reservation/).click()
    const code = await pickupCodeOn(page).innerText()
    for (const order of await chain.orders('pending')) {
      await chain.prepare(order.id)
      await chain.sell(order, code)
    }
    await phone.returnToApp()
    await button('Open cabinet').click()
    await expect(button(/Велоран/)).toHaveCount(2)
  })
})
