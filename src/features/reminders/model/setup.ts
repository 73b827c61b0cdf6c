import { useMedicineNames } from '@/shared/notifications'
import { createPersistedStore } from '@/shared/storage'
import { useReminderStatus } from './status'

const usePhoneGuide = createPersistedStore('phone-guide', { seen: false })

export const setPhoneGuideSeen = (seen: boolean) => usePhoneGuide.save({ seen })

/** What is still to be put to the person, once this phone has a reminder to ring and is allowed to. */
export function useSetupStep() {
  const { permission, hasReminders } = useReminderStatus()
  const names = useMedicineNames()
  const { seen } = usePhoneGuide()
  if (!hasReminders || !permission?.notifications) return undefined
  if (!names) return 'names'
  const { maker, doNotDisturb, exactAlarms, battery } = permission
  return !seen && (maker || !doNotDisturb || !exactAlarms || !battery) ? 'phone' : undefined
}
