import type { InvitationRequest } from '@sklyanka/core'
import { joinHousehold } from '../../support/households'
import type { Backend } from './backend'
import { type Phone, TEST_LOGIN } from './phone'

export const SECOND_LOGIN = 'relative@example.com'

/** Puts a household that the account is in on show, with its records loaded. */
export async function showHousehold(phone: Phone, id: string) {
  await phone.page.evaluate(async householdId => {
    const account = await globalThis.sklyanka.currentAccount()
    await (await account.addHousehold(householdId)).syncNow()
    await account.showHousehold(householdId)
  }, id)
  await phone.page.getByRole('tablist', { includeHidden: true }).first().waitFor({ state: 'attached' })
}

/**
 * `phone` is signed in as TEST_LOGIN, who becomes Anna. Signs `secondPhone` in on another account, which joins her
 * household as Boris, or as the person `personId`. Gives his membership.
 */
export async function joinFamily(
  { backend, phone, secondPhone }: { backend: Backend; phone: Phone; secondPhone: Phone },
  invitation: Partial<InvitationRequest> = {},
) {
  const [anna, boris] = [await backend.signIn(TEST_LOGIN), await backend.signIn(SECOND_LOGIN)]
  await anna.put('/me', { displayName: 'Anna' })
  await phone.call('syncNow')
  const membership = await joinHousehold(anna, anna.user.id, boris, { name: 'Boris', ...invitation })
  await secondPhone.signIn(SECOND_LOGIN)
  await showHousehold(secondPhone, membership.id)
  await phone.call('syncNow')
  return membership
}
