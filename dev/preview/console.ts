import { getWarningList } from '@/entities/verdict'
import { askForCheck } from '@/features/check-pack'
import { finishFirstRun } from '@/features/first-run'
import { setPhoneGuideSeen } from '@/features/reminders'
import { printConsentOf } from '@/features/scan-pack'
import { setSimpleMode } from '@/features/simple-mode'
import * as i18n from '@/shared/i18n'
import * as navigation from '@/shared/navigation'
import { chooseMedicineNames } from '@/shared/notifications'
import { Household } from '@/shared/records'
import * as session from '@/shared/session'
import { hideToast } from '@/shared/ui/overlays/toast'

const ofShownHousehold = Object.getOwnPropertyNames(Household.prototype).map(name => [
  name,
  async (...values: unknown[]) => {
    const { shownHousehold } = await session.currentAccount()
    return Reflect.apply(Reflect.get(shownHousehold, name), shownHousehold, values)
  },
])

// In the browser's console, or in a test: `sklyanka.navigate('Cabinet')`, or `await sklyanka.getRecords('cabinet')`.
Object.assign(globalThis, {
  sklyanka: {
    ...i18n,
    ...navigation,
    ...session,
    ...Object.fromEntries(ofShownHousehold),
    askForCheck: async (pack: Parameters<typeof askForCheck>[1]) => askForCheck(await session.currentAccount(), pack),
    remainingOf: async (id: string) => (await session.currentAccount()).shownHousehold.getStock().get(id),
    setPrintConsent: async (isGiven?: boolean) => printConsentOf(await session.currentAccount()).save({ isGiven }),
    hasWarningList: async () => !!(await getWarningList()),
    forgetReplies: async () => (await session.currentAccount()).queryClient.clear(),
    finishFirstRun,
    setRemindersSetUp: (isDone: boolean) =>
      Promise.all([chooseMedicineNames(isDone ? 'shown' : undefined), setPhoneGuideSeen(isDone)]),
    leaveSimpleMode: async () => setSimpleMode(await session.currentAccount(), null),
    hideToast,
  },
})
