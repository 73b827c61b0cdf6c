import { sampleDay } from '../../dev/sample-data/packs'
import { addPrescription, button } from './support/photos'
import { expect, test } from './support/test'

test('Home tells of photos whose uploads have failed for a day, until they are sent', async ({ phone, page }) => {
  const uploads = '**/api/prescriptions/*/photos'
  const card = button(page, /1 photo is not sent yet/)
  await phone.setTime(`${sampleDay(1)}T12:00:00+03:00`)
  await phone.signIn()
  await page.route(uploads, route => route.fulfill({ status: 413, body: '<html>Too large</html>' }))
  await Promise.all([page.waitForResponse(uploads), addPrescription(phone, 'For the cough', ['red'])])
  await phone.restart()
  await expect(card).toBeHidden()

  await phone.setTime(`${sampleDay(2)}T12:30:00+03:00`)
  await expect(card).toContainText(/only on this phone since \d+ \w+, 12:0/)
  await page.unroute(uploads)
  await phone.returnToApp()
  await expect(card).toBeHidden()
})
