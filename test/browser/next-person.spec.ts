import { padGtin } from '@sklyanka/core'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { importSamplePacks, screenOf } from './support/packs'
import type { Phone } from './support/phone'
import { expect, test } from './support/test'

const { gtin, batch, product } = SAMPLE_PACKS.recalled
const searchOn = ({ page }: Phone) => page.getByLabel('Find a medicine', { exact: true })

const LEAVINGS: Record<string, (phone: Phone) => Promise<unknown>> = {
  'a sign-out': phone => phone.call('endLogin'),
  'a switch of account': phone => phone.signIn('next@example.com'),
}

for (const [leaving, leave] of Object.entries(LEAVINGS)) {
  test(`a guest keeps their checks on signing in, and after ${leaving} nobody sees them`, async ({
    phone,
    page,
    backend,
  }) => {
    const { text } = screenOf(page)
    await importSamplePacks(backend)
    await phone.open()
    await phone.go('CheckResult', { checkId: await phone.call('askForCheck', { gtin: padGtin(gtin), batch }) })
    await expect(text(product.tradeName).first()).toBeVisible()
    await phone.signIn()
    await phone.go('RecentChecks')
    await expect(page.getByRole('button', { name: product.tradeName })).toContainText('Recalled')
    await phone.go('Home')
    await searchOn(phone).fill('private')

    await leave(phone)
    await expect(searchOn(phone)).toHaveValue('')
    await phone.go('RecentChecks')
    await expect(text('No checks yet')).toBeVisible()
    await phone.call('endLogin')
    await phone.restart()
    await phone.go('RecentChecks')
    await expect(text('No checks yet')).toBeVisible()
  })
}
