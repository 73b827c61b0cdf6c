import { batchCodeOf } from '../../dev/barcodes'
import { SAMPLE_PACKS, sampleDay, SPARE_BATCH } from '../../dev/sample-data/packs'
import { doseCard } from './support/doses'
import { armedNotifications, notificationsOn } from './support/notifications'
import { importLetter, screenOf } from './support/packs'
import { openPharmacies, pickupCodeOn } from './support/pharmacies'
import { expect, test } from './support/test'

const { approved } = SAMPLE_PACKS
const DAY = sampleDay(1)

test('a scheduled pack is recalled, replaced at a pharmacy, and its schedule goes on with the new one', async ({
  phone,
  page,
  backend,
  camera,
}) => {
  const { banner, button, field, text } = screenOf(page)
  const dose = doseCard(phone, 'Велоран 200 мг, today')
  const nextReminder = async () => (await armedNotifications(page))[0]?.text
  await phone.setTime(`${DAY}T07:00:00+03:00`)
  const chain = await openPharmacies(backend)
  await phone.signIn()

  await test.step('scan an approved pack and schedule it', async () => {
    await camera.show(batchCodeOf(approved))
    await phone.go('Scanner')
    await expect(banner('Approved')).toBeVisible()
    await button('Add to cabinet').click()
    await button('Save').click()
    await button(/Велоран.*20\stablets/).click()
    await button('Create schedule').click()
    await expect(page.getByRole('group', { name: 'Summary' })).toContainText('08:00')
    await button('Save').click()
    await expect.poll(nextReminder).toContain('Велоран')
    expect(await nextReminder()).not.toMatch(/recalled/i)
  })

  await test.step('a letter recalls it, and the warning is in all five places', async () => {
    await importLetter(backend, approved)
    await phone.returnToApp()
    await expect(notificationsOn(page)).toHaveText([/Batch recalled.*Велоран/])
    await expect.poll(nextReminder).toMatch(/recalled/i)
    await phone.go('Cabinet')
    await expect(button(/Велоран.*Recalled/)).toBeVisible()
    await phone.go('Today')
    await expect(dose).toContainText(/recalled/i)
    await phone.go('Home')
    await expect(text(`Велоран, batch ${approved.batch}`).first()).toBeVisible()
  })

  await test.step('reserve a replacement and collect it', async () => {
    await expect(page.getByRole('region', { name: 'What to take now' })).toContainText(/recalled/i)
    await expect(button('Replace it')).toHaveCount(1)
    await button('Replace it').click()
    await button('Moscow').click()
    await expect(text('Your pack at home is from a withdrawn batch')).toBeVisible()
    await button(/Confirm reservation · 100/).click()
    const code = await pickupCodeOn(page).innerText()
    for (const order of await chain.orders('pending')) {
      await chain.prepare(order.id)
      await chain.sell(order, code)
    }
    await phone.returnToApp()
    await expect(text('The packs were added to your cabinet')).toBeVisible()
  })

  await test.step('carry the schedule on with the new pack', async () => {
    await phone.go('Today')
    await button('Use the other pack').click()
    await expect(dose).not.toContainText(/recalled/i)
    await expect.poll(nextReminder).toMatch(/^(?!.*recalled).*Велоран/is)
    await phone.setTime(`${DAY}T07:55:00+03:00`)
    await dose.take()
    await expect(dose).toContainText('Taken at')

    await phone.go('Cabinet')
    await expect(button(/Велоран.*Recalled/)).toContainText(/20\stablets/)
    await button(/Велоран.*19\stablets/).click()
    await expect(field('Batch')).toHaveValue(SPARE_BATCH)
    await expect(text('Last checked')).toBeVisible()
  })
})
